import { useTranslation } from 'react-i18next';
import type { Task } from '../../api';
import { IconButton } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { foldText } from '../../domain/foldText';
import { useTaskCommands } from '../tasks/useTaskCommands';
import { CompactTaskRow } from './CompactTaskRow';

type Props = { task: Task; today: CalendarDate; isDense?: boolean };

/** A task of the open note, with the sentence that it came from and a way to dismiss it. */
export function NoteTaskRow({ task, today, isDense }: Props) {
  const { t } = useTranslation('note');
  const { deleteTask } = useTaskCommands();
  const sentence = task.sourceText ?? '';
  const isRedundant =
    sentence === '' || foldText(sentence) === foldText(task.title);

  return (
    <CompactTaskRow
      task={task}
      today={today}
      isDense={isDense && !isRedundant}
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
