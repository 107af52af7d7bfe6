import type { Document, Entity, Meeting, Note, Task } from '../api';
import * as mutations from '../store/actions/mutations';
import {
  getRecordKey,
  type RecordOf,
  type RecordUpdate,
  type TableName,
} from '../store/recordTypes';
import type { Tables } from '../store/tables';
import type { NewMutation } from './mutation';
import type { Outbox } from './outbox';

type Step = (outbox: Outbox) => void;

function toSteps(...list: (NewMutation | NewMutation[] | false)[]): Step[] {
  return list
    .flatMap(item => item || [])
    .map(mutation => outbox => outbox.enqueue(mutation));
}

/** The `names` fields of `local` that differ in `remote`; null when none does. */
function pickChanged<Value, Name extends keyof Value>(
  local: Value,
  remote: Value | undefined,
  names: Name[],
) {
  const changed: Partial<Pick<Value, Name>> = {};
  for (const name of names) {
    if (JSON.stringify(local[name]) !== JSON.stringify(remote?.[name])) {
      changed[name] = local[name];
    }
  }
  return Object.keys(changed).length > 0 ? changed : null;
}

function planEntity(local: Entity, remote: Entity | undefined, time: string) {
  const fields = pickChanged(local, remote, ['name', 'kind', 'aliases']);
  return toSteps(
    !remote && mutations.createEntity(local.id, local, time),
    !!fields && mutations.updateEntity(local.id, fields, time),
  );
}

function planNote(local: Note, remote: Note | undefined): Step[] {
  if (local.contentHtml === remote?.contentHtml) {
    return [];
  }
  // Against an empty base the merge keeps the blocks of both sides.
  const isRemoteOlder =
    remote && Date.parse(remote.updatedAt) < Date.parse(local.updatedAt);
  const change = {
    ...local,
    baseHtml: isRemoteOlder ? remote.contentHtml : '',
  };
  return [
    outbox => mutations.enqueueNoteEdit(outbox, local, change),
    ...toSteps(!!local.processedAt && mutations.processNote(local.id)),
  ];
}

function planTask(local: Task, remote: Task | undefined, time: string) {
  if (!remote && local.sourceType === 'note') {
    // Processing the re-sent note extracts it again.
    return [];
  }
  const fields = pickChanged(local, remote, [
    'title',
    'dueDate',
    'urgency',
    'projectId',
    'personIds',
    'status',
  ]);
  return toSteps(
    !remote && mutations.createTask(local.id, local, local.createdAt),
    !!fields && mutations.updateTask(local.id, fields, time),
  );
}

function planMeeting(
  local: Meeting,
  remote: Meeting | undefined,
  time: string,
): Step[] {
  const fields = pickChanged(local, remote, ['title', 'durationSec']);
  const steps = toSteps(
    !remote && mutations.createMeeting(local.id, local, local.startedAt),
    !!fields &&
      local.status !== 'recording' &&
      mutations.updateMeeting(local.id, fields, time),
  );
  if (local.notesHtml !== (remote?.notesHtml ?? '')) {
    const change = { contentHtml: local.notesHtml, baseHtml: '' };
    steps.push(outbox =>
      mutations.enqueueMeetingNotesEdit(outbox, local.id, {
        ...change,
        updatedAt: time,
      }),
    );
  }
  return steps;
}

function planDocument(
  local: Document,
  remote: Document | undefined,
  time: string,
) {
  const fields = pickChanged(local, remote, ['title', 'text']);
  return toSteps(
    remote
      ? !!fields && mutations.updateDocument(local.id, fields, time)
      : mutations.createDocument(local.id, local, local.createdAt),
  );
}

/**
 * The writes that bring a restored server up to the device's records. Fields
 * carry `pulledAt` as their time, so that any later edit still wins.
 */
export function planResend(
  tables: Tables,
  snapshot: Map<string, RecordUpdate>,
  pulledAt: string,
): Step[] {
  function planType<Type extends Exclude<TableName, 'usage' | 'pomodoro'>>(
    type: Type,
    localRecords: readonly (RecordOf<Type> & { id: string })[],
    plan: (
      local: RecordOf<Type>,
      remote: RecordOf<Type> | undefined,
      time: string,
    ) => Step[],
  ) {
    return localRecords.flatMap(local => {
      const remote = snapshot.get(getRecordKey({ type, id: local.id }))?.record;
      return remote === null
        ? []
        : plan(local, remote as RecordOf<Type> | undefined, pulledAt);
    });
  }

  function planStrokes({ id }: Document) {
    const added = tables.strokes
      .list('documentId', id)
      .filter(
        stroke =>
          !snapshot.has(getRecordKey({ type: 'strokes', id: stroke.id })),
      );
    return toSteps(mutations.changeStrokes(id, { added, removedIds: [] }));
  }

  return [
    ...planType('entities', tables.entities.getAll(), planEntity),
    ...planType('notes', tables.notes.getAll(), planNote),
    ...planType('tasks', tables.tasks.getAll(), planTask),
    ...planType('meetings', tables.meetings.getAll(), planMeeting),
    ...planType('documents', tables.documents.getAll(), planDocument),
    ...planType('documents', tables.documents.getAll(), planStrokes),
  ];
}
