import type { Entity } from '../api';
import { createRecordTable, type RecordTable } from './recordTable';
import type { RecordOf, TableName } from './recordTypes';

interface IndexNames {
  tasks: 'status' | 'sourceId' | 'dueDate' | 'entityId';
  entities: 'mergedId';
  mentions: 'entityId' | 'sourceId';
  strokes: 'documentId';
}

export type IndexOf<Type extends TableName> = Type extends keyof IndexNames
  ? IndexNames[Type]
  : never;

export type Tables = {
  [Type in TableName]: RecordTable<RecordOf<Type>, IndexOf<Type>>;
};

export function createTables(): Tables {
  return {
    tasks: createRecordTable({
      status: task => [task.status],
      sourceId: task => [task.sourceId],
      dueDate: task => [task.dueDate],
      entityId: task => [task.projectId, ...task.personIds],
    }),
    entities: createRecordTable({
      mergedId: entity => entity.mergedIds,
    }),
    mentions: createRecordTable({
      entityId: mention => [mention.entityId],
      sourceId: mention => [mention.sourceId],
    }),
    meetings: createRecordTable({}),
    strokes: createRecordTable({ documentId: stroke => [stroke.documentId] }),
    notes: createRecordTable({}),
    transcripts: createRecordTable({}),
    documents: createRecordTable({}),
    digests: createRecordTable({}),
    imports: createRecordTable({}),
    user: createRecordTable({}),
    usage: createRecordTable({}),
    pomodoro: createRecordTable({}),
  };
}

/** The entity that `id` means now: itself, or the survivor of its merge. */
export function resolveEntity(
  entities: Tables['entities'],
  id: string,
): Entity | undefined {
  return entities.list('mergedId', id)[0] ?? entities.get(id);
}
