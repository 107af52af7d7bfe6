import { v4 as createUuid } from 'uuid';
import type {
  NewDigest,
  Pomodoro,
  ServerClock,
  StrokeChange,
  Task,
  UserPatch,
} from '../../api';
import type { CalendarDate } from '../../domain/calendarDate';
import type { LocalFile } from '../../platform/files';
import type { HtmlChange } from '../../sync/outbox';
import type { SyncEngine } from '../../sync/syncEngine';
import { resolveEntity, type Tables } from '../tables';
import { listCheckboxEffects } from './checkboxes';
import * as mutations from './mutations';

interface Options {
  tables: Tables;
  clock: ServerClock;
  sync: SyncEngine;
  getNoteId: (date: CalendarDate) => string;
}

/** Every write of the workspace. Each one shows at once and is queued for the server. */
export function createActions({ tables, clock, sync, getNoteId }: Options) {
  const { outbox, uploads } = sync;
  const { enqueue } = outbox;
  const { createTimestamp } = clock;
  const listMentions = (id: string) => tables.mentions.list('sourceId', id);
  const listTasks = (id: string) => tables.tasks.list('sourceId', id);

  return {
    saveNote(date: CalendarDate, change: HtmlChange) {
      const id = getNoteId(date);
      mutations.enqueueNoteEdit(outbox, { id, date }, change, listTasks(id));
    },
    processNote(date: CalendarDate) {
      const id = getNoteId(date);
      if (tables.notes.get(id)) {
        enqueue(mutations.processNote(id));
      }
    },

    createTask(fields: mutations.NewTaskFields, id = createUuid()) {
      enqueue(mutations.createTask(id, fields, createTimestamp()));
      return id;
    },
    updateTask(id: string, fields: mutations.TaskFields) {
      const mutation = mutations.updateTask(id, fields, createTimestamp());
      mutation.effects.push(
        ...listCheckboxEffects(tables.tasks, id, fields.status),
      );
      enqueue(mutation);
    },
    deleteTask: (id: string) => enqueue(mutations.deleteTask(id)),
    restoreTask: (task: Task) => enqueue(mutations.restoreTask(task)),

    createEntity(fields: mutations.NewEntityFields, id = createUuid()) {
      enqueue(mutations.createEntity(id, fields, createTimestamp()));
      return id;
    },
    updateEntity: (id: string, fields: mutations.EntityFields) =>
      enqueue(mutations.updateEntity(id, fields, createTimestamp())),
    deleteEntity: (id: string) =>
      enqueue(mutations.deleteEntity(id, tables.mentions.list('entityId', id))),
    mergeEntity(id: string, targetId: string) {
      const merged = resolveEntity(tables.entities, id);
      const survivor = resolveEntity(tables.entities, targetId);
      if (merged && survivor && merged !== survivor) {
        enqueue(mutations.mergeEntity(merged, survivor));
      }
    },

    createMeeting(fields: mutations.NewMeetingFields, id = createUuid()) {
      enqueue(mutations.createMeeting(id, fields, createTimestamp()));
      return id;
    },
    updateMeeting: (id: string, fields: mutations.MeetingFields) =>
      enqueue(mutations.updateMeeting(id, fields, createTimestamp())),
    saveMeetingNotes: (id: string, change: HtmlChange) =>
      mutations.enqueueMeetingNotesEdit(outbox, id, change, listTasks(id)),
    uploadMeetingAudio: (id: string, file: LocalFile) =>
      uploads.add('meetings', id, file),
    processMeeting: (id: string) => enqueue(mutations.processMeeting(id)),
    deleteMeeting(id: string) {
      enqueue(mutations.deleteMeeting(id, listMentions(id)));
      uploads.remove(id);
    },

    createDocument(fields: mutations.NewDocumentFields, id = createUuid()) {
      enqueue(mutations.createDocument(id, fields, createTimestamp()));
      return id;
    },
    updateDocument: (id: string, fields: mutations.DocumentFields) =>
      enqueue(mutations.updateDocument(id, fields, createTimestamp())),
    uploadDocumentFile: (id: string, file: LocalFile) =>
      uploads.add('documents', id, file),
    processDocument: (id: string) => enqueue(mutations.processDocument(id)),
    deleteDocument(id: string) {
      enqueue(mutations.deleteDocument(id, listMentions(id)));
      uploads.remove(id);
    },
    changeStrokes: (documentId: string, change: StrokeChange) =>
      mutations.changeStrokes(documentId, change).forEach(enqueue),

    createDigest({ from, to }: Omit<NewDigest, 'id'>, id = createUuid()) {
      enqueue(mutations.createDigest({ id, from, to }, createTimestamp()));
      return id;
    },
    deleteDigest: (id: string) => enqueue(mutations.deleteDigest(id)),

    setPomodoro(state: Omit<Pomodoro, 'updatedAt'>) {
      const pomodoro = { ...state, updatedAt: createTimestamp() };
      enqueue(mutations.setPomodoro(pomodoro));
      sync.sendPomodoro(pomodoro);
    },
    updateUser: (fields: UserPatch) => enqueue(mutations.updateUser(fields)),

    importNotes(file: LocalFile) {
      const id = createUuid();
      uploads.add('imports', id, file);
      return id;
    },
    retryUpload: uploads.retry,
    cancelUpload: uploads.remove,
  };
}

export type Actions = ReturnType<typeof createActions>;
