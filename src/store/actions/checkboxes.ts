import type { RichTextEdit, Task, TaskStatus } from '../../api';
import { getCheckboxState } from '../../domain/noteCheckbox';
import type { Effect } from '../recordTypes';
import type { Tables } from '../tables';

// The server keeps a checkbox and its task in step. These effects only show
// the expected result until it is pulled; they add nothing to a request.

export function getStatusFields(status: TaskStatus, updatedAt: string) {
  return { status, completedAt: status === 'done' ? updatedAt : null };
}

/** Gives each of `tasks` the state of its checkbox, if `edit` toggled it. */
export function listTaskEffects(
  tasks: readonly Task[],
  { baseHtml, contentHtml, updatedAt }: RichTextEdit,
): Effect[] {
  return tasks.flatMap(({ id, sourceBlockId }): Effect[] => {
    if (!sourceBlockId) {
      return [];
    }
    const isChecked = getCheckboxState(contentHtml, sourceBlockId);
    if (
      isChecked === null ||
      getCheckboxState(baseHtml, sourceBlockId) !== !isChecked
    ) {
      return [];
    }
    const fields = getStatusFields(isChecked ? 'done' : 'open', updatedAt);
    return [{ type: 'tasks', id, kind: 'patch', fields }];
  });
}

/** Gives the task's checkbox `status`. Only the server knows which of a block's several tasks owns it. */
export function listCheckboxEffects(
  tasks: Tables['tasks'],
  taskId: string,
  status: TaskStatus | undefined,
): Effect[] {
  const {
    sourceType,
    sourceId,
    sourceBlockId: blockId,
  } = tasks.get(taskId) ?? {};
  if (!status || !sourceId || !blockId || sourceType === 'document') {
    return [];
  }
  const isBlockShared = tasks
    .list('sourceId', sourceId)
    .some(other => other.id !== taskId && other.sourceBlockId === blockId);
  const type = sourceType === 'meeting' ? 'meetings' : 'notes';
  return isBlockShared
    ? []
    : [
        {
          type,
          id: sourceId,
          kind: 'checkbox',
          blockId,
          isChecked: status === 'done',
        },
      ];
}
