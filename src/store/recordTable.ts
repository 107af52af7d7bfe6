import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../platform/subscription';
import { createRecordIndex, type GetIndexKeys } from './recordIndex';

interface RecordChange<Value> {
  id: string;
  previous: Value | undefined;
  current: Value | undefined;
}

/**
 * The visible records of one type. They live in a mutable Map, and the zustand
 * store holds only a revision, so that a write copies nothing.
 */
export function createRecordTable<Value, Index extends string = never>(
  indexKeys: Record<Index, GetIndexKeys<Value>>,
) {
  const records = new Map<string, Value>();
  const indexes = new Map(
    Object.entries<GetIndexKeys<Value>>(indexKeys).map(([name, getKeys]) => [
      name,
      createRecordIndex(getKeys),
    ]),
  );
  const store = createStore(() => ({ revision: 0, isHydrated: false }));
  const changeEvents = createEmitter<RecordChange<Value>[]>();
  let unpublishedChanges: RecordChange<Value>[] = [];
  let allRecords: readonly Value[] | null = null;
  let resolveHydration = () => {};
  const hydration = new Promise<void>(resolve => {
    resolveHydration = resolve;
  });

  return {
    store,
    get: (id: string) => records.get(id),
    getAll: (): readonly Value[] => (allRecords ??= [...records.values()]),
    list: (index: Index, key: string): readonly Value[] =>
      indexes.get(index)?.list(key) ?? [],
    subscribe: changeEvents.subscribe,
    /** True once every stored record of this type has been read. */
    isHydrated: () => store.getState().isHydrated,
    whenHydrated: () => hydration,

    /** Subscribers learn of the change at the next `publish`. */
    set(id: string, current: Value | undefined) {
      const previous = records.get(id);
      if (previous === current) {
        return;
      }
      if (current) {
        records.set(id, current);
      } else {
        records.delete(id);
      }
      allRecords = null;
      indexes.forEach(index => index.update(id, previous, current));
      unpublishedChanges.push({ id, previous, current });
    },

    publish() {
      const changes = unpublishedChanges;
      unpublishedChanges = [];
      if (changes.length > 0) {
        changeEvents.emit(changes);
      }
      store.setState(({ revision }) => ({ revision: revision + 1 }));
    },

    markHydrated() {
      store.setState({ isHydrated: true });
      resolveHydration();
    },
  };
}

export type RecordTable<Value, Index extends string = never> = ReturnType<
  typeof createRecordTable<Value, Index>
>;
