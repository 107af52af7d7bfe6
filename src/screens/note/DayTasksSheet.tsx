import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../api';
import { IconButton, Sheet, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { compareOpenTasks } from '../../domain/taskGroups';
import { formatRelativeDay } from '../../i18n/formatDate';
import { createStyleHook } from '../../theme';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { CompactTaskRow } from './CompactTaskRow';

const MAX_LISTED_TASK_COUNT = 30;

type SectionProps = {
  title: string;
  tasks: Task[];
  today: CalendarDate;
  /** Shows each task's date, and a button that moves it to today. */
  isMovable?: boolean;
  onOpenTask: () => void;
};

function TaskSection({
  title,
  tasks,
  today,
  isMovable,
  onOpenTask,
}: SectionProps) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const { rescheduleTasks } = useTaskCommands();
  const hiddenCount = tasks.length - MAX_LISTED_TASK_COUNT;
  if (tasks.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant="metadataStrong"
        color="muted"
        style={styles.title}
      >
        {title}
      </Text>
      {[...tasks]
        .sort(compareOpenTasks)
        .slice(0, MAX_LISTED_TASK_COUNT)
        .map(task => (
          <CompactTaskRow
            key={task.id}
            task={task}
            today={today}
            isDateHidden={!isMovable}
            onOpen={onOpenTask}
            trailing={
              isMovable && (
                <IconButton
                  icon="calendar-arrow-right"
                  color="link"
                  label={t('dayTasks.moveOne', { title: task.title })}
                  onPress={() => rescheduleTasks([task], today)}
                />
              )
            }
          />
        ))}
      {hiddenCount > 0 && (
        <Text variant="metadata" color="muted" align="center">
          {t('dayTasks.more', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

type Props = {
  isOpen: boolean;
  date: CalendarDate;
  today: CalendarDate;
  dueTasks: Task[];
  earlierTasks: Task[];
  onClose: () => void;
};

export function DayTasksSheet({
  isOpen,
  date,
  today,
  dueTasks,
  earlierTasks,
  onClose,
}: Props) {
  const { t } = useTranslation(['note', 'tasks']);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('tasks:title')}>
      <TaskSection
        title={formatRelativeDay(date, today)}
        tasks={dueTasks}
        today={today}
        onOpenTask={onClose}
      />
      <TaskSection
        isMovable
        title={t('dayTasks.earlierTitle')}
        tasks={earlierTasks}
        today={today}
        onOpenTask={onClose}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { marginHorizontal: -spacing.sm },
  title: { paddingHorizontal: spacing.md },
}));
