import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../api';
import { CardSection, DetailCard, SettingsRow, Text } from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import { sourceIcons, useOpenSource } from '../../navigation';
import { createStyleHook } from '../../theme';
import { useSourceLabel } from '../shared/useSourceLabel';

/** Quotes the sentence that the task came from, and opens its source there. */
export function TaskOrigin({ task }: { task: Task }) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const today = useToday();
  const openSource = useOpenSource();
  const { label, canOpen } = useSourceLabel(task);
  return (
    <DetailCard caption={t('origin.caption')}>
      {task.sourceText ? (
        <CardSection>
          <View style={styles.quote}>
            <Text variant="callout" color="secondary" selectable>
              {task.sourceText}
            </Text>
          </View>
        </CardSection>
      ) : null}
      <SettingsRow
        icon={sourceIcons[task.sourceType]}
        label={label}
        value={formatRelativeDay(
          task.sourceDate ?? toCalendarDate(task.createdAt),
          today,
        )}
        onPress={canOpen ? () => openSource(task) : undefined}
      />
    </DetailCard>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  quote: {
    margin: spacing.xxs,
    paddingLeft: spacing.md,
    borderLeftWidth: sizes.borderThick,
    borderLeftColor: colors.border,
  },
}));
