import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CalendarDate } from '../domain/calendarDate';
import type { RecordOf, TableName } from './recordTypes';
import { useWorkspace } from './StoreProvider';
import { resolveEntity, type IndexOf, type Tables } from './tables';

const NO_RECORDS: readonly never[] = [];

/** Re-renders when the result of `select` changes by shallow comparison. */
export function useTableSelector<Type extends TableName, Result>(
  type: Type,
  select: (table: Tables[Type]) => Result,
): Result {
  const table = useWorkspace().tables[type];
  return useStore(
    table.store,
    useShallow(() => select(table)),
  );
}

export function useIsHydrated(type: TableName): boolean {
  return useTableSelector(type, table => table.isHydrated());
}

/** False until the record has been read from storage, or is known to be absent. */
export function useIsRecordLoaded(type: TableName, id: string): boolean {
  const { records } = useWorkspace();
  return useTableSelector(type, () => records.isLoaded({ type, id }));
}

/** Reads the record by key when hydration has not reached it yet. */
export function useRecord<Type extends TableName>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  const { records, status } = useWorkspace();
  useEffect(() => {
    if (id) {
      records
        .load([{ type, id }])
        .catch(() => status.setState({ hasStorageFailure: true }));
    }
  }, [id, records, status, type]);
  return useTableSelector(type, table => (id ? table.get(id) : undefined));
}

export function useRecords<Type extends TableName>(
  type: Type,
): readonly RecordOf<Type>[] {
  const table = useWorkspace().tables[type];
  return useStore(table.store, () => table.getAll());
}

export function useIndexedRecords<Type extends TableName>(
  type: Type,
  index: IndexOf<Type>,
  key: string | null | undefined,
): readonly RecordOf<Type>[] {
  const table = useWorkspace().tables[type];
  return useStore(table.store, () =>
    key ? table.list(index, key) : NO_RECORDS,
  );
}

export function useNote(date: CalendarDate) {
  const { getNoteId } = useWorkspace();
  const id = useMemo(() => getNoteId(date), [date, getNoteId]);
  const note = useRecord('notes', id);
  return { id, note, isLoaded: useIsRecordLoaded('notes', id) };
}

/** Follows merges: `id` may be one that the entity absorbed. */
export function useEntity(id: string | null | undefined) {
  return useTableSelector('entities', entities =>
    id ? resolveEntity(entities, id) : undefined,
  );
}

/** Follows merges, and omits deleted and repeated entities. */
export function useEntities(ids: readonly string[]) {
  return useTableSelector('entities', entities => [
    ...new Set(ids.flatMap(id => resolveEntity(entities, id) ?? [])),
  ]);
}

function useEntityIds(id: string): string[] {
  const entity = useEntity(id);
  return entity ? [entity.id, ...entity.mergedIds] : [];
}

export function useEntityTasks(entityId: string) {
  const ids = useEntityIds(entityId);
  return useTableSelector('tasks', tasks => [
    ...new Set(ids.flatMap(id => tasks.list('entityId', id))),
  ]);
}

export function useEntityMentions(entityId: string) {
  const ids = useEntityIds(entityId);
  return useTableSelector('mentions', mentions =>
    ids.flatMap(id => mentions.list('entityId', id)),
  );
}
