import { v4 as createUuid } from 'uuid';
import type {
  Document,
  Entity,
  Meeting,
  Mention,
  Note,
  Task,
} from '../src/api/schema.gen';

const DATE = '2027-01-11';
const INSTANT = `${DATE}T09:00:00.000Z`;

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: createUuid(),
    date: DATE,
    contentHtml: '',
    updatedAt: INSTANT,
    processedAt: null,
    processState: 'idle',
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: createUuid(),
    title: 'Send the budget',
    dueDate: null,
    urgency: 'normal',
    projectId: null,
    personIds: [],
    status: 'open',
    completedAt: null,
    sourceType: 'manual',
    sourceId: null,
    sourceDate: null,
    sourceBlockId: null,
    sourceOffsetMs: null,
    sourceText: null,
    createdAt: INSTANT,
    ...fields,
  };
}

export function buildEntity(fields: Partial<Entity> = {}): Entity {
  return {
    id: createUuid(),
    kind: 'person',
    name: 'Ana Ruiz',
    aliases: [],
    mergedIds: [],
    distinctIds: [],
    createdAt: INSTANT,
    ...fields,
  };
}

export function buildMention(fields: Partial<Mention> = {}): Mention {
  return {
    id: createUuid(),
    entityId: createUuid(),
    sourceType: 'note',
    sourceId: createUuid(),
    sourceDate: DATE,
    sourceBlockId: 'a',
    sourceOffsetMs: null,
    matchedText: 'Ana Ruiz',
    snippet: 'Met Ana Ruiz.',
    occurredAt: INSTANT,
    ...fields,
  };
}

export function buildMeeting(fields: Partial<Meeting> = {}): Meeting {
  return {
    id: createUuid(),
    title: 'Weekly review',
    startedAt: INSTANT,
    durationSec: 600,
    status: 'ready',
    progress: 1,
    hasAudio: true,
    hasSpeech: true,
    summary: [],
    agreements: [],
    notesHtml: '',
    ...fields,
  };
}

export function buildDocument(fields: Partial<Document> = {}): Document {
  return {
    id: createUuid(),
    title: 'Lease',
    kind: 'shared',
    text: '',
    processState: 'done',
    createdAt: INSTANT,
    ...fields,
  };
}
