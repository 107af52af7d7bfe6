import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, SpringPressable, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { convertNoteToText } from '../../domain/noteHtml';
import { useFirstLineOffset } from '../../hooks/useFontScale';
import { usePushScreen } from '../../navigation';
import { useNote } from '../../store';
import { createStyleHook } from '../../theme';

/** Enough HTML for the visible lines; the parser accepts a truncated document. */
const PREVIEW_HTML_LENGTH = 4000;

type Props = { date: CalendarDate; lineCount: number };

/** The start of a day's note, which opens it. */
export function NotePreview({ date, lineCount }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const pushScreen = usePushScreen();
  const iconOffset = useFirstLineOffset('callout');
  const html = useNote(date).note?.contentHtml ?? '';
  const text = useMemo(
    () =>
      convertNoteToText(html.slice(0, PREVIEW_HTML_LENGTH)).replace(
        /\t/g,
        ' · ',
      ),
    [html],
  );
  const [firstLine, ...otherLines] = text.split('\n');
  return (
    <SpringPressable
      onPress={() => pushScreen('Note', { date })}
      style={styles.card}
    >
      <View style={{ marginTop: iconOffset }}>
        <Icon
          name={text ? 'notebook-outline' : 'pencil-outline'}
          color="muted"
        />
      </View>
      <Text
        variant="callout"
        color={text ? 'secondary' : 'muted'}
        numberOfLines={lineCount}
        style={styles.text}
      >
        {otherLines.length > 0 ? (
          <>
            <Text variant="calloutStrong">{firstLine}</Text>
            {text.slice(firstLine.length)}
          </>
        ) : (
          text || t('writeNote')
        )}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: { flex: 1 },
}));
