import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TaskStatus } from '../../api';
import {
  Chip,
  ChipGroup,
  EmptyState,
  Screen,
  SegmentedControl,
  SplitView,
  type IconAction,
} from '../../components';
import { TASK_VIEWS, type TaskView } from '../../domain/taskGroups';
import { useSelection } from '../../hooks/useSelection';
import {
  usePushScreen,
  useRouteAction,
  useSearchAction,
  useTabAction,
} from '../../navigation';
import { useTableSelector } from '../../store';
import { createStyleHook } from '../../theme';
import { MissingRecordsState } from '../shared/MissingRecordsState';
import { TaskDetail } from './TaskDetail';
import { TaskList } from './TaskList';
import { useTaskSheets } from './TaskSheetsProvider';
import { TaskTimeline } from './TaskTimeline';

export function TasksScreen() {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const pushScreen = usePushScreen();
  const { openNewTask } = useTaskSheets();
  const selection = useSelection(taskId =>
    pushScreen('TaskDetail', { taskId }),
  );
  const [view, setView] = useState<TaskView>('day');
  const [status, setStatus] = useState<TaskStatus>('open');
  const hasTasks = useTableSelector(
    'tasks',
    tasks => tasks.getAll().length > 0,
  );
  const searchAction = useSearchAction();

  const newTaskAction: IconAction = {
    icon: 'plus',
    label: t('newTask'),
    onPress: () => openNewTask(),
  };
  useTabAction({ ...newTaskAction, isFullWidth: !hasTasks });
  useRouteAction('newTask', newTaskAction.onPress);
  useRouteAction('showOpen', () => setStatus('open'));

  const statusAction: IconAction =
    status === 'open'
      ? {
          icon: 'check-all',
          label: t('showCompleted'),
          onPress: () => setStatus('done'),
        }
      : {
          icon: 'format-list-checks',
          label: t('showOpen'),
          onPress: () => setStatus('open'),
        };

  return (
    <SplitView
      selection={selection}
      renderDetail={taskId => <TaskDetail taskId={taskId} />}
      placeholder={hasTasks && <TaskTimeline onOpenTask={selection.open} />}
    >
      <Screen title={t('title')} actions={[statusAction, searchAction]}>
        <TaskList
          key={status}
          view={view}
          status={status}
          selection={selection}
          header={
            <View style={styles.controls}>
              <SegmentedControl
                options={TASK_VIEWS.map(value => ({
                  value,
                  label: t(`views.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
              {status === 'done' && (
                <ChipGroup>
                  <Chip
                    tone="success"
                    icon="check"
                    trailingIcon="close"
                    label={t('completed')}
                    onPress={statusAction.onPress}
                  />
                </ChipGroup>
              )}
            </View>
          }
          emptyState={
            <MissingRecordsState type="tasks" skeletonLeading="ring">
              <NoTasks status={status} onAdd={newTaskAction.onPress} />
            </MissingRecordsState>
          }
        />
      </Screen>
    </SplitView>
  );
}

function NoTasks({ status, onAdd }: { status: TaskStatus; onAdd: () => void }) {
  const { t } = useTranslation('tasks');
  const hasDoneTasks = useTableSelector(
    'tasks',
    tasks => tasks.list('status', 'done').length > 0,
  );
  if (status === 'done') {
    return (
      <EmptyState
        icon="check-all"
        title={t('empty.completedTitle')}
        help={t('empty.completedHelp')}
      />
    );
  }
  const action = { label: t('empty.action'), onPress: onAdd };
  return hasDoneTasks ? (
    <EmptyState
      icon="check"
      tone="success"
      title={t('empty.doneTitle')}
      help={t('empty.doneHelp')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="checkbox-marked-circle-outline"
      title={t('empty.title')}
      help={t('empty.help')}
      action={action}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
}));
