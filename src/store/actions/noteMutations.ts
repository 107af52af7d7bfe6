import type { Note, Task } from '../../api';
import type { NewMutation } from '../../sync/mutation';
import type { HtmlChange, Outbox } from '../../sync/outbox';
import { listTaskEffects } from './checkboxes';

export function enqueueNoteEdit(
  outbox: Outbox,
  { id, date }: Pick<Note, 'id' | 'date'>,
  change: HtmlChange,
  tasks: readonly Task[] = [],
) {
  const target = { type: 'notes', id } as const;
  outbox.enqueueRichText(target, change, edit => {
    const { contentHtml, updatedAt } = edit;
    const record: Note = {
      id,
      date,
      contentHtml: '',
      updatedAt,
      processedAt: null,
      processState: 'idle',
    };
    return {
      request: { route: 'PUT /notes/{id}', id, body: { ...edit, date } },
      effects: [
        { ...target, kind: 'create', record },
        { ...target, kind: 'patch', fields: { contentHtml, updatedAt } },
        ...listTaskEffects(tasks, edit),
      ],
    };
  });
}

export function processNote(id: string): NewMutation {
  const target = { type: 'notes', id } as const;
  return {
    request: { route: 'POST /notes/{id}/process', id },
    target,
    effects: [
      { ...target, kind: 'patch', fields: { processState: 'pending' } },
    ],
  };
}
