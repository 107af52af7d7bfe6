import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  Icon,
  IconButton,
  Sheet,
  SpringPressable,
  Text,
} from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { listCarryOverTasks } from '../../domain/carryOver';
import { compareOpenTasks } from '../../domain/taskGroups';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { CompactTaskRow } from './CompactTaskRow';

const MAX_LISTED_TASK_COUNT = 30;

/** On today's note, moves every earlier task to today with one press, or lists them to move one at a time. */
export function CarryOverBar({
  date,
  today,
}: {
  date: CalendarDate;
  today: CalendarDate;
}) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const { rescheduleTasks } = useTaskCommands();
  const openTasks = useIndexedRecords(
    'tasks',
    'status',
    date === today ? 'open' : null,
  );
  const tasks = useMemo(
    () => listCarryOverTasks(openTasks, today),
    [openTasks, today],
  );
  const [isListOpen, setIsListOpen] = useState(false);
  const hiddenCount = tasks.length - MAX_LISTED_TASK_COUNT;
  const closeList = () => setIsListOpen(false);
  if (isListOpen && tasks.length === 0) {
    closeList();
  }

  return (
    <>
      {tasks.length > 0 && (
        <View style={styles.bar}>
          <SpringPressable
            onPress={() => setIsListOpen(true)}
            style={styles.summary}
          >
            <Icon name="history" size="sm" color="muted" />
            <Text
              variant="metadataStrong"
              color="secondary"
              numberOfLines={2}
              isFixedSize
              style={styles.label}
            >
              {t('carryOver.summary', { count: tasks.length })}
            </Text>
          </SpringPressable>
          <Chip
            isFixedSize
            tone="info"
            label={t('carryOver.action')}
            onPress={() => rescheduleTasks(tasks, today)}
          />
        </View>
      )}
      <Sheet
        isOpen={isListOpen}
        onClose={closeList}
        title={t('carryOver.title')}
      >
        <View style={styles.list}>
          {[...tasks]
            .sort(compareOpenTasks)
            .slice(0, MAX_LISTED_TASK_COUNT)
            .map(task => (
              <CompactTaskRow
                key={task.id}
                task={task}
                today={today}
                onOpen={closeList}
                trailing={
                  <IconButton
                    icon="calendar-arrow-right"
                    label={t('carryOver.moveOne', { title: task.title })}
                    onPress={() => rescheduleTasks([task], today)}
                  />
                }
              />
            ))}
        </View>
        {hiddenCount > 0 && (
          <Text variant="metadata" color="muted" align="center">
            {t('carryOver.more', { count: hiddenCount })}
          </Text>
        )}
      </Sheet>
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
  list: { marginHorizontal: -spacing.sm },
}));
