import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../api';
import {
  EmptyState,
  Screen,
  ScrollContent,
  useScreenFrame,
} from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import { useActions, useRecord } from '../../store';
import { createStyleHook } from '../../theme';
import { EntityChips } from '../atlas/EntityChips';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { TaskFieldsCard } from './TaskFieldsCard';
import { TaskOrigin } from './TaskOrigin';
import { TaskRing } from './TaskRing';
import { TaskTitleInput } from './TaskTitleInput';
import { useTaskCommands } from './useTaskCommands';
import { useTaskToggle } from './useTaskToggle';

export function TaskDetail({ taskId }: { taskId: string }) {
  const { t } = useTranslation('tasks');
  const task = useRecord('tasks', taskId);
  if (task) {
    return <TaskEditor key={task.id} task={task} />;
  }
  return (
    <Screen title={t('detailTitle')} isInset>
      <MissingRecordsState type="tasks" skeletonLeading="ring">
        <EmptyState
          icon="trash-can-outline"
          title={t('empty.missingTitle')}
          help={t('empty.missingHelp')}
        />
      </MissingRecordsState>
    </Screen>
  );
}

function TaskEditor({ task }: { task: Task }) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const today = useToday();
  const actions = useActions();
  const { close } = useScreenFrame();
  const { deleteTask } = useTaskCommands();
  const { isDone, toggleTask } = useTaskToggle(task);

  const handleDelete = () => {
    close();
    deleteTask(task);
  };

  return (
    <Screen
      title={t('detailTitle')}
      subtitle={
        task.completedAt
          ? t('completedOn', {
              date: formatRelativeDay(toCalendarDate(task.completedAt), today),
            })
          : undefined
      }
      actions={[
        {
          icon: 'trash-can-outline',
          label: t('deleteTask'),
          onPress: handleDelete,
        },
      ]}
    >
      <ScrollContent>
        <View style={styles.titleRow}>
          <TaskRing
            textVariant="heading"
            title={t('completed')}
            urgency={task.urgency}
            isDone={isDone}
            onPress={toggleTask}
          />
          <TaskTitleInput task={task} />
        </View>
        <TaskFieldsCard
          fields={task}
          isDone={isDone}
          onChange={changes => actions.updateTask(task.id, changes)}
        />
        <TaskOrigin task={task} />
        <EntityChips
          caption={t('inAtlas')}
          entityIds={
            task.projectId
              ? [task.projectId, ...task.personIds]
              : task.personIds
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
}));
