import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Task } from '../../api';
import { Icon, RowPressable, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyleHook, spacing as spacingTokens } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';
import { NoteTaskRow } from './NoteTaskRow';

type Props = {
  tasks: Task[];
  today: CalendarDate;
  isExpanded: boolean;
  onToggle: () => void;
};

/** "From this note" on a phone: cards in a row that can be collapsed to its heading. */
export function NoteTaskStrip({ tasks, today, isExpanded, onToggle }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const maxWidth = useWindowDimensions().width - 2 * spacingTokens.gutter;
  const scaledWidth = noteSizes.taskCardWidth * useFontScale();
  // The edge of the next card stays in view.
  const cardWidth =
    tasks.length === 1
      ? maxWidth
      : Math.min(scaledWidth, maxWidth - spacingTokens.md);
  return (
    <View role="region" aria-label={t('tasks.fromNote')}>
      <RowPressable
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <Text variant="section" color="heading" isFixedSize>
          {t('tasks.fromNote')}
        </Text>
        <Text variant="metadata" color="muted" isFixedSize style={styles.count}>
          {tasks.length}
        </Text>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="muted" />
      </RowPressable>
      {isExpanded && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + spacingTokens.sm}
          decelerationRate="fast"
          contentContainerStyle={styles.cards}
        >
          {tasks.map(task => (
            <View key={task.id} style={[styles.card, { width: cardWidth }]}>
              <NoteTaskRow task={task} today={today} isDense />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xl,
    },
    count: { flex: 1 },
    cards: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.md,
    },
    card: {
      paddingLeft: spacing.xxs,
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  }),
);
