import { useTranslation } from 'react-i18next';
import { Icon, SpringPressable, Text, type IconName } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { compareOpenTasks } from '../../domain/taskGroups';
import { formatDate } from '../../i18n/formatDate';
import { usePushScreen } from '../../navigation';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';

const MAX_TASK_COUNT = 3;

type EntryProps = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
};

function SummaryEntry({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: EntryProps) {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.entry}
    >
      <Icon name={icon} size="xs" color="muted" />
      <Text
        variant="metadata"
        numberOfLines={2}
        isFixedSize
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

type Props = { date: CalendarDate; hasNote: boolean; onOpenDay: () => void };

/** A day's note and tasks, narrow enough for a column of the week grid. */
export function DaySummary({ date, hasNote, onOpenDay }: Props) {
  const { t } = useTranslation('calendar');
  const pushScreen = usePushScreen();
  const tasks = useIndexedRecords('tasks', 'dueDate', date);
  const visibleTasks = [...tasks]
    .sort(compareOpenTasks)
    .slice(
      0,
      tasks.length > MAX_TASK_COUNT ? MAX_TASK_COUNT - 1 : MAX_TASK_COUNT,
    );
  const hiddenCount = tasks.length - visibleTasks.length;
  return (
    <>
      {hasNote && (
        <SummaryEntry
          icon="notebook-outline"
          label={t('note')}
          accessibilityLabel={t('openNote', { date: formatDate(date, 'long') })}
          onPress={() => pushScreen('Note', { date })}
        />
      )}
      {visibleTasks.map(({ id, status, title }) => (
        <SummaryEntry
          key={id}
          icon={status === 'done' ? 'check-circle' : 'circle-outline'}
          label={title}
          onPress={() => pushScreen('TaskDetail', { taskId: id })}
        />
      ))}
      {hiddenCount > 0 && (
        <SummaryEntry
          icon="dots-horizontal"
          label={t('moreTasks', { count: hiddenCount })}
          onPress={onOpenDay}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    margin: sizes.border,
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
