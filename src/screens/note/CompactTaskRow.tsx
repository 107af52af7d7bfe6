import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../../api';
import { RowPressable, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatRelativeDay } from '../../i18n/formatDate';
import { usePushScreen } from '../../navigation';
import { createStyleHook } from '../../theme';
import { TaskRing } from '../tasks/TaskRing';
import { useTaskToggle } from '../tasks/useTaskToggle';

type Props = {
  task: Task;
  today: CalendarDate;
  excerpt?: string;
  /** Limits the title to one line. */
  isDense?: boolean;
  trailing?: ReactNode;
  /** Replaces the usual completion, which offers Undo. */
  onToggle?: () => void;
  /** Called before the task's screen opens. */
  onOpen?: () => void;
};

/** A task row without swipes, for a card or a sheet that has gestures of its own. */
export function CompactTaskRow({
  task,
  today,
  excerpt,
  isDense,
  trailing,
  onToggle,
  onOpen,
}: Props) {
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const { isDone, toggleTask } = useTaskToggle(task);

  const openTask = () => {
    onOpen?.();
    pushScreen('TaskDetail', { taskId: task.id });
  };

  return (
    <View style={styles.row}>
      <TaskRing
        title={task.title}
        urgency={task.urgency}
        isDone={isDone}
        onPress={onToggle ?? toggleTask}
      />
      <RowPressable onPress={openTask} style={styles.body}>
        <Text
          variant="callout"
          color={isDone ? 'muted' : 'text'}
          numberOfLines={isDense ? 1 : 2}
          style={isDone && styles.done}
        >
          {task.title}
        </Text>
        {(excerpt || task.dueDate) && (
          <Text variant="metadata" color="muted" numberOfLines={2}>
            {task.dueDate && (
              <Text
                variant="metadataStrong"
                color={!isDone && task.dueDate < today ? 'danger' : 'secondary'}
              >
                {formatRelativeDay(task.dueDate, today)}
                {excerpt ? ' · ' : ''}
              </Text>
            )}
            {excerpt}
          </Text>
        )}
      </RowPressable>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  body: {
    flex: 1,
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md - sizes.border,
    borderRadius: radii.input,
  },
  done: { textDecorationLine: 'line-through' },
}));
