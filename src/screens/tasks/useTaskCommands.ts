import { useMemo } from 'react';
import type { Task, TaskStatus } from '../../api';
import { showToast } from '../../components';
import { getToday, type CalendarDate } from '../../domain/calendarDate';
import { i18n } from '../../i18n';
import { formatRelativeDay } from '../../i18n/formatDate';
import { useActions } from '../../store';

const t = i18n.getFixedT(null, 'tasks');

function offerUndo(message: string, undo: () => void): void {
  showToast({ message, action: { label: i18n.t('undo'), onPress: undo } });
}

/** The task changes that can move a task out of view. Each offers Undo. */
export function useTaskCommands() {
  const actions = useActions();
  return useMemo(
    () => ({
      setTaskStatus(task: Task, status: TaskStatus) {
        actions.updateTask(task.id, { status });
        offerUndo(
          t(status === 'done' ? 'toasts.completed' : 'toasts.reopened'),
          () => actions.updateTask(task.id, { status: task.status }),
        );
      },
      rescheduleTasks(tasks: readonly Task[], dueDate: CalendarDate | null) {
        tasks.forEach(task => actions.updateTask(task.id, { dueDate }));
        const date = dueDate
          ? formatRelativeDay(dueDate, getToday())
          : t('headings.noDate');
        offerUndo(t('toasts.moved', { count: tasks.length, date }), () =>
          tasks.forEach(task =>
            actions.updateTask(task.id, { dueDate: task.dueDate }),
          ),
        );
      },
      deleteTask(task: Task) {
        actions.deleteTask(task.id);
        offerUndo(t('toasts.deleted'), () => actions.restoreTask(task));
      },
    }),
    [actions],
  );
}
