import {
  createContext,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api';
import { Sheet, showToast } from '../../components';
import { usePushScreen } from '../../navigation';
import { useActions } from '../../store';
import type { NewTaskFields } from '../../store/actions/taskMutations';
import { DueDateSheet } from './DueDateSheet';
import { NewTaskForm, type TaskDraft } from './NewTaskForm';
import type { TaskFields } from './TaskFieldsCard';
import { useTaskCommands } from './useTaskCommands';

type TaskSheets = {
  openNewTask: (initialFields?: Partial<TaskFields>) => void;
  openReschedule: (task: Task) => void;
};

const TaskSheetsContext = createContext<TaskSheets | null>(null);

export function useTaskSheets(): TaskSheets {
  const sheets = useContext(TaskSheetsContext);
  if (!sheets) {
    throw new Error('useTaskSheets requires a TaskSheetsProvider ancestor');
  }
  return sheets;
}

/** Hosts the sheets that any screen can open, so that they outlive a recycled or removed row. */
export function TaskSheetsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation('tasks');
  const actions = useActions();
  const pushScreen = usePushScreen();
  const { rescheduleTasks } = useTaskCommands();
  const [openSheet, setOpenSheet] = useState<'newTask' | 'reschedule' | null>(
    null,
  );
  const [rescheduledTask, setRescheduledTask] = useState<Task | null>(null);
  const draftRef = useRef<TaskDraft | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const sheets = useMemo<TaskSheets>(
    () => ({
      openNewTask(initialFields) {
        const retainedDraft = draftRef.current?.title
          ? draftRef.current
          : { title: '' };
        draftRef.current = { ...retainedDraft, ...initialFields };
        setOpenSheet('newTask');
      },
      openReschedule(task) {
        setRescheduledTask(task);
        setOpenSheet('reschedule');
      },
    }),
    [],
  );

  const createTask = (fields: NewTaskFields) => {
    // The form stays pressable while the sheet closes.
    if (!draftRef.current) {
      return;
    }
    draftRef.current = null;
    closeSheet();
    const taskId = actions.createTask(fields);
    showToast({
      message: t('toasts.added'),
      action: {
        label: t('toasts.view'),
        onPress: () => pushScreen('TaskDetail', { taskId }),
      },
    });
  };

  return (
    <TaskSheetsContext value={sheets}>
      {children}
      <Sheet isOpen={openSheet === 'newTask'} onClose={closeSheet}>
        <NewTaskForm draftRef={draftRef} onSubmit={createTask} />
      </Sheet>
      {rescheduledTask && (
        <DueDateSheet
          isOpen={openSheet === 'reschedule'}
          title={t('moveTask', { title: rescheduledTask.title })}
          dueDate={rescheduledTask.dueDate}
          onSelect={dueDate => rescheduleTasks([rescheduledTask], dueDate)}
          onClose={closeSheet}
        />
      )}
    </TaskSheetsContext>
  );
}
