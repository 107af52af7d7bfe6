import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../../api';
import { IconButton, RowPressable, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatRelativeDay } from '../../i18n/formatDate';
import { usePushScreen } from '../../navigation';
import { useActions } from '../../store';
import { createStyleHook } from '../../theme';

type Props = {
  task: Task;
  /** Shows the due date relative to this day. */
  today?: CalendarDate;
  excerpt?: string;
  /** Limits the title and the excerpt to one line each. */
  isDense?: boolean;
  trailing?: ReactNode;
  /** Called before the task's screen opens. */
  onOpen?: () => void;
};

/** A task that stays in its list when completed, with an optional excerpt and action. */
export function CompactTaskRow({
  task,
  today,
  excerpt,
  isDense,
  trailing,
  onOpen,
}: Props) {
  const styles = useStyles();
  const actions = useActions();
  const pushScreen = usePushScreen();
  const isDone = task.status === 'done';
  const lineCount = isDense ? 1 : 2;

  const openTask = () => {
    onOpen?.();
    pushScreen('TaskDetail', { taskId: task.id });
  };

  return (
    <View style={styles.row}>
      <IconButton
        icon={isDone ? 'check-circle' : 'circle-outline'}
        label={task.title}
        onPress={() =>
          actions.updateTask(task.id, { status: isDone ? 'open' : 'done' })
        }
      />
      <RowPressable onPress={openTask} style={styles.body}>
        <Text
          variant="callout"
          color={isDone ? 'muted' : 'text'}
          numberOfLines={lineCount}
          style={isDone && styles.done}
        >
          {task.title}
        </Text>
        {(excerpt || (today && task.dueDate)) && (
          <Text variant="metadata" color="muted" numberOfLines={2}>
            {today && task.dueDate && (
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
