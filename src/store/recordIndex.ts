export type GetIndexKeys<Value> = (record: Value) => (string | null)[];

const NO_RECORDS: readonly never[] = [];

/** Groups records by key. A key's list keeps its identity until one of its records changes. */
export function createRecordIndex<Value>(getKeys: GetIndexKeys<Value>) {
  const groups = new Map<string | null, Map<string, Value>>();
  const lists = new Map<string | null, readonly Value[]>();

  return {
    update(id: string, previous?: Value, current?: Value) {
      const currentKeys = current ? getKeys(current) : [];
      for (const key of previous ? getKeys(previous) : []) {
        if (!currentKeys.includes(key)) {
          groups.get(key)?.delete(id);
          lists.delete(key);
        }
      }
      if (!current) {
        return;
      }
      for (const key of currentKeys) {
        groups.set(key, (groups.get(key) ?? new Map()).set(id, current));
        lists.delete(key);
      }
    },

    list(key: string): readonly Value[] {
      const group = groups.get(key);
      if (!group?.size) {
        return NO_RECORDS;
      }
      const list = lists.get(key) ?? [...group.values()];
      lists.set(key, list);
      return list;
    },
  };
}
