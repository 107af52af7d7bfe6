import { useTranslation } from 'react-i18next';
import type { Task } from '../../api';
import { IconButton, showToast } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { foldText } from '../../domain/foldText';
import { useActions } from '../../store';
import { CompactTaskRow } from './CompactTaskRow';

type Props = { task: Task; today: CalendarDate; isDense?: boolean };

/** A task of the open note, with the sentence that it came from and a way to dismiss it. */
export function NoteTaskRow({ task, today, isDense }: Props) {
  const { t } = useTranslation(['note', 'common']);
  const actions = useActions();
  const sentence = task.sourceText ?? '';
  const isRedundant =
    sentence === '' || foldText(sentence) === foldText(task.title);

  const dismissTask = () => {
    actions.deleteTask(task.id);
    showToast({
      message: t('tasks.dismissed'),
      action: {
        label: t('common:undo'),
        onPress: () => actions.restoreTask(task),
      },
    });
  };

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
          onPress={dismissTask}
        />
      }
    />
  );
}
