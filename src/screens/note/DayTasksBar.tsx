import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Icon, SpringPressable, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { listCarryOverTasks } from '../../domain/carryOver';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { DayTasksSheet } from './DayTasksSheet';

type Props = {
  date: CalendarDate;
  today: CalendarDate;
  /** Omits the tasks due on `date`, for a layout that lists them nearby. */
  isDueHidden?: boolean;
};

/** Counts the day's open tasks and, on today's note, the earlier ones, which one press moves to today. */
export function DayTasksBar({ date, today, isDueHidden }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const { rescheduleTasks } = useTaskCommands();
  const dueTasks = useIndexedRecords(
    'tasks',
    'dueDate',
    isDueHidden ? null : date,
  ).filter(task => task.status === 'open');
  const openTasks = useIndexedRecords(
    'tasks',
    'status',
    date === today ? 'open' : null,
  );
  const earlierTasks = useMemo(
    () => listCarryOverTasks(openTasks, today),
    [openTasks, today],
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasDueTasks = dueTasks.length > 0;
  const hasEarlierTasks = earlierTasks.length > 0;
  const hasTasks = hasDueTasks || hasEarlierTasks;
  const isUrgent = dueTasks.some(task => task.urgency === 'high');
  if (isSheetOpen && !hasTasks) {
    setIsSheetOpen(false);
  }

  const getSummary = () => {
    if (hasDueTasks && hasEarlierTasks) {
      return t('dayTasks.dueAndEarlier', {
        dueCount: dueTasks.length,
        earlierCount: earlierTasks.length,
      });
    }
    return hasDueTasks
      ? t(date === today ? 'dayTasks.dueToday' : 'dayTasks.due', {
          count: dueTasks.length,
        })
      : t('dayTasks.earlier', { count: earlierTasks.length });
  };

  return (
    <>
      {hasTasks && (
        <View style={styles.bar}>
          <SpringPressable
            aria-label={getSummary()}
            onPress={() => setIsSheetOpen(true)}
            style={styles.summary}
          >
            {isUrgent ? (
              <Icon name="alert-circle-outline" size="sm" color="danger" />
            ) : (
              <Icon
                name={
                  hasDueTasks ? 'checkbox-marked-circle-outline' : 'history'
                }
                size="sm"
                color="muted"
              />
            )}
            <Text
              variant="metadataStrong"
              color="secondary"
              numberOfLines={2}
              isFixedSize
              style={styles.label}
            >
              {getSummary()}
            </Text>
            {!hasEarlierTasks && (
              <Icon name="chevron-right" size="sm" color="muted" />
            )}
          </SpringPressable>
          {hasEarlierTasks && (
            <Chip
              isFixedSize
              tone="info"
              label={t('dayTasks.carryOver')}
              onPress={() => rescheduleTasks(earlierTasks, today)}
            />
          )}
        </View>
      )}
      <DayTasksSheet
        isOpen={isSheetOpen}
        date={date}
        today={today}
        dueTasks={dueTasks}
        earlierTasks={earlierTasks}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.gutter,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
}));
