import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api';
import { showToast } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { listCarryOverTasks } from '../../domain/carryOver';
import { useActions, useIndexedRecords } from '../../store';

/** The tasks to offer on the note of `date`, which has some only when it is `today`. */
export function useCarryOver(date: CalendarDate, today: CalendarDate) {
  const { t } = useTranslation(['note', 'common']);
  const actions = useActions();
  const openTasks = useIndexedRecords(
    'tasks',
    'status',
    date === today ? 'open' : null,
  );
  const tasks = useMemo(
    () => listCarryOverTasks(openTasks, today),
    [openTasks, today],
  );

  function moveTasks(movedTasks: Task[]) {
    movedTasks.forEach(({ id }) => actions.updateTask(id, { dueDate: today }));
    showToast({
      message: t('carryOver.moved', { count: movedTasks.length }),
      action: {
        label: t('common:undo'),
        onPress: () =>
          movedTasks.forEach(({ id, dueDate }) =>
            actions.updateTask(id, { dueDate }),
          ),
      },
    });
  }

  return { tasks, moveTasks };
}
