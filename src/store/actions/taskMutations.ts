import type { NewTask, Task, TaskPatch } from '../../api';
import type { NewMutation } from '../../sync/mutation';
import { getStatusFields } from './checkboxes';

export type NewTaskFields = Omit<NewTask, 'updatedAt'>;
export type TaskFields = Omit<TaskPatch, 'updatedAt'>;

const getTarget = (id: string) => ({ type: 'tasks', id } as const);

export function createTask(
  id: string,
  input: NewTaskFields,
  updatedAt: string,
): NewMutation {
  const fields = {
    title: input.title,
    dueDate: input.dueDate ?? null,
    urgency: input.urgency ?? 'normal',
    projectId: input.projectId ?? null,
    personIds: input.personIds ?? [],
  };
  const record: Task = {
    ...fields,
    id,
    status: 'open',
    completedAt: null,
    sourceType: 'manual',
    sourceId: null,
    sourceDate: null,
    sourceBlockId: null,
    sourceOffsetMs: null,
    sourceText: null,
    createdAt: updatedAt,
  };
  const { readDateFromTitleOn } = input;
  const body = { ...fields, readDateFromTitleOn, updatedAt };
  return {
    request: { route: 'PUT /tasks/{id}', id, body },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'create', record }],
  };
}

export function updateTask(
  id: string,
  fields: TaskFields,
  updatedAt: string,
): NewMutation {
  const completion = fields.status && getStatusFields(fields.status, updatedAt);
  return {
    request: { route: 'PATCH /tasks/{id}', id, body: { ...fields, updatedAt } },
    target: getTarget(id),
    effects: [
      { ...getTarget(id), kind: 'patch', fields: { ...fields, ...completion } },
    ],
  };
}

export function deleteTask(id: string): NewMutation {
  return {
    request: { route: 'DELETE /tasks/{id}', id },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'remove' }],
  };
}

export function restoreTask(record: Task): NewMutation {
  const { id } = record;
  return {
    request: { route: 'POST /tasks/{id}/restore', id },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'create', record }],
  };
}
