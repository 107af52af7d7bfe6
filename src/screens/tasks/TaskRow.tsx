import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowPressable, SwipeRow, Text } from '../../components';
import { useIsLargeText } from '../../hooks/useFontScale';
import { usePushScreen } from '../../navigation';
import { createStyleHook } from '../../theme';
import { TaskMetadata, type TaskMetadataProps } from './TaskMetadata';
import { TaskRing } from './TaskRing';
import { useTaskSheets } from './TaskSheetsProvider';
import { useTaskToggle } from './useTaskToggle';

type Props = TaskMetadataProps & {
  /** Pushes Task Detail when absent. */
  onOpen?: (taskId: string) => void;
  isSelected?: boolean;
};

export const TaskRow = memo(function TaskRowView({
  onOpen,
  isSelected,
  ...metadata
}: Props) {
  const { task } = metadata;
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const pushScreen = usePushScreen();
  const { openReschedule } = useTaskSheets();
  const { isDone, toggleTask } = useTaskToggle(task);
  const isLargeText = useIsLargeText();
  const isOpen = task.status === 'open';
  const reschedule = () => openReschedule(task);

  return (
    <SwipeRow
      testID="task-row"
      rightSwipe={{
        icon: isOpen ? 'check' : 'undo',
        label: t(isOpen ? 'swipeDone' : 'reopen'),
        color: isOpen ? 'success' : 'secondary',
        onPress: toggleTask,
      }}
      leftSwipe={{
        icon: 'calendar-arrow-right',
        label: t('swipeMove'),
        color: 'link',
        onPress: reschedule,
      }}
    >
      {isSwiping => (
        <View style={styles.row}>
          <RowPressable
            disabled={isSwiping}
            isSelected={isSelected}
            accessibilityActions={[
              { name: 'toggle', label: t(isOpen ? 'complete' : 'reopen') },
              { name: 'reschedule', label: t('reschedule') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'toggle' ? toggleTask() : reschedule()
            }
            onPress={() =>
              onOpen
                ? onOpen(task.id)
                : pushScreen('TaskDetail', { taskId: task.id })
            }
            style={styles.body}
          >
            <Text
              numberOfLines={isLargeText ? 4 : 2}
              color={isDone ? 'muted' : 'text'}
              style={isDone && styles.doneTitle}
            >
              {task.title}
            </Text>
            <TaskMetadata {...metadata} />
          </RowPressable>
          <View style={styles.ring}>
            <TaskRing
              title={task.title}
              urgency={task.urgency}
              isDone={isDone}
              onPress={toggleTask}
            />
          </View>
        </View>
      )}
    </SwipeRow>
  );
});

const useStyles = createStyleHook(({ radii, sizes, spacing, typography }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
  },
  body: {
    flex: 1,
    gap: spacing.xxs,
    paddingLeft: sizes.touchTarget + spacing.xxs,
    paddingRight: sizes.rowPaddingHorizontal - spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
  },
  // Centred on the title's first line.
  ring: {
    position: 'absolute',
    top: spacing.md + (typography.row.lineHeight - sizes.touchTarget) / 2,
    left: 0,
  },
  doneTitle: { textDecorationLine: 'line-through' },
}));
