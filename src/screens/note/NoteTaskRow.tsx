import { useTranslation } from 'react-i18next';
import type { Task } from '../../api';
import { IconButton } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { foldText } from '../../domain/foldText';
import { usePlatform } from '../../platform';
import { useActions } from '../../store';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { CompactTaskRow } from './CompactTaskRow';

type Props = { task: Task; today: CalendarDate; isDense?: boolean };

/** A task of the open note, with the sentence that it came from and a way to dismiss it. */
export function NoteTaskRow({ task, today, isDense }: Props) {
  const { t } = useTranslation('note');
  const { haptics } = usePlatform();
  const actions = useActions();
  const { deleteTask } = useTaskCommands();
  const sentence = task.sourceText ?? '';
  const isRedundant =
    sentence === '' || foldText(sentence) === foldText(task.title);

  // The task stays in view, so it needs no Undo toast, which would cover the strip.
  const toggleTask = () => {
    haptics.trigger('light');
    actions.updateTask(task.id, {
      status: task.status === 'done' ? 'open' : 'done',
    });
  };

  return (
    <CompactTaskRow
      task={task}
      today={today}
      onToggle={toggleTask}
      isDense={isDense}
      excerpt={isRedundant ? undefined : t('tasks.source', { sentence })}
      trailing={
        <IconButton
          icon="close"
          color="muted"
          label={t('tasks.dismiss', { title: task.title })}
          onPress={() => deleteTask(task)}
        />
      }
    />
  );
}
