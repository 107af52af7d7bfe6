import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../api';
import { Button, SectionHeader } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { compareOpenTasks } from '../../domain/taskGroups';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { TaskRow } from '../tasks/TaskRow';
import { EmptyDayHint } from './EmptyDayHint';

const COLLAPSED_TASK_COUNT = 4;

/** The first few of `tasks`, with a button for the rest. */
export function TaskRows({ tasks }: { tasks: readonly Task[] }) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTasks = [...tasks]
    .sort(compareOpenTasks)
    .slice(0, isExpanded ? undefined : COLLAPSED_TASK_COUNT);
  const hiddenCount = tasks.length - visibleTasks.length;
  return (
    <View>
      {visibleTasks.map(task => (
        <TaskRow key={task.id} task={task} isDateHidden />
      ))}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="plain"
          label={t('moreTasks', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
          style={styles.more}
        />
      )}
    </View>
  );
}

type Props = {
  date: CalendarDate;
  /** Omits the tasks of a note whose tasks are listed nearby. */
  excludedSourceId?: string;
};

export function DueTasks({ date, excludedSourceId }: Props) {
  const { t } = useTranslation('calendar');
  const dueTasks = useIndexedRecords('tasks', 'dueDate', date);
  const tasks = dueTasks.filter(task => task.sourceId !== excludedSourceId);
  return (
    <View role="region" aria-label={t('tasksDue')}>
      <SectionHeader
        title={t('tasksDue')}
        detail={tasks.length > 0 ? String(tasks.length) : undefined}
      />
      <TaskRows key={date} tasks={tasks} />
      {tasks.length === 0 && (
        <EmptyDayHint
          text={t(dueTasks.length > 0 ? 'noOtherTasks' : 'noTasks')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  more: { alignSelf: 'flex-start', marginLeft: spacing.xxxl + spacing.xs },
}));
