import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../../api';
import { RowPressable, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFirstLineOffset } from '../../hooks/useFontScale';
import { formatRelativeDay } from '../../i18n/formatDate';
import { usePushScreen } from '../../navigation';
import { createStyleHook } from '../../theme';
import { TaskRing } from '../tasks/TaskRing';
import { useTaskToggle } from '../tasks/useTaskToggle';

type Props = {
  task: Task;
  today: CalendarDate;
  excerpt?: string;
  /** Limits the excerpt to one line. */
  isDense?: boolean;
  isDateHidden?: boolean;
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
  isDateHidden,
  trailing,
  onToggle,
  onOpen,
}: Props) {
  const styles = useStyles();
  const pushScreen = usePushScreen();
  const { isDone, toggleTask } = useTaskToggle(task);
  const firstLineStyle = { marginTop: useFirstLineOffset('callout') };
  const dueDate = isDateHidden ? null : task.dueDate;

  const openTask = () => {
    onOpen?.();
    pushScreen('TaskDetail', { taskId: task.id });
  };

  return (
    <View style={styles.row}>
      <TaskRing
        textVariant="callout"
        title={task.title}
        urgency={task.urgency}
        isDone={isDone}
        onPress={onToggle ?? toggleTask}
      />
      <RowPressable onPress={openTask} style={styles.body}>
        <Text
          variant="callout"
          color={isDone ? 'muted' : 'text'}
          numberOfLines={2}
          style={isDone && styles.done}
        >
          {task.title}
        </Text>
        {(excerpt || dueDate) && (
          <Text
            variant="metadata"
            color="muted"
            numberOfLines={isDense ? 1 : 2}
          >
            {dueDate && (
              <Text
                variant="metadataStrong"
                color={!isDone && dueDate < today ? 'danger' : 'secondary'}
              >
                {formatRelativeDay(dueDate, today)}
                {excerpt ? ' · ' : ''}
              </Text>
            )}
            {excerpt}
          </Text>
        )}
      </RowPressable>
      <View style={firstLineStyle}>{trailing}</View>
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
