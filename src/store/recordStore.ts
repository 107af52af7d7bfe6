import { setCheckboxState } from '../domain/noteCheckbox';
import type { AccountStorage } from './accountStorage';
import type { RecordTable } from './recordTable';
import {
  getRecordKey,
  type CheckboxEffect,
  type Effect,
  type RecordKey,
  type RecordUpdate,
  type TableName,
} from './recordTypes';
import { createTables } from './tables';

function applyCheckbox(
  record: { contentHtml?: string; notesHtml?: string },
  { type, blockId, isChecked }: CheckboxEffect,
) {
  const field = type === 'notes' ? 'contentHtml' : 'notesHtml';
  const html = setCheckboxState(record[field] ?? '', blockId, isChecked);
  return { ...record, [field]: html };
}

function applyEffect(record: object | undefined, effect: Effect) {
  switch (effect.kind) {
    case 'create':
      return record ?? effect.record;
    case 'patch':
      return record && { ...record, ...effect.fields };
    case 'checkbox':
      return record && applyCheckbox(record, effect);
    case 'remove':
      return undefined;
  }
}

/**
 * A visible record is the server's last known state with the outbox's effects
 * applied in order. Only the server's state is stored, one key per record.
 */
export function createRecordStore(storage: AccountStorage) {
  const tables = createTables();
  /** Null: known not to exist. No entry: not read from storage yet. */
  const confirmedRecords = new Map<string, object | null>();
  const effectsByKey = new Map<string, Effect[]>();

  function refreshRecords(keys: RecordKey[]) {
    const changedTypes = new Set<TableName>();
    for (const { type, id } of keys) {
      const key = getRecordKey({ type, id });
      const record = (effectsByKey.get(key) ?? []).reduce(
        applyEffect,
        confirmedRecords.get(key) ?? undefined,
      );
      (tables[type] as RecordTable<object>).set(id, record);
      changedTypes.add(type);
    }
    changedTypes.forEach(type => tables[type].publish());
  }

  function isLoaded(key: RecordKey) {
    return (
      tables[key.type].isHydrated() || confirmedRecords.has(getRecordKey(key))
    );
  }

  return {
    tables,
    isLoaded,

    async load(keys: RecordKey[]) {
      const missingKeys = keys.filter(key => !isLoaded(key));
      if (missingKeys.length === 0) {
        return;
      }
      const records = await storage.read<object>(missingKeys.map(getRecordKey));
      missingKeys.forEach((key, index) => {
        // A pull that finished during the read has the newer state.
        if (!isLoaded(key)) {
          confirmedRecords.set(getRecordKey(key), records[index] ?? null);
        }
      });
      refreshRecords(missingKeys);
    },

    /** Stores the server's state and drops `settledEffects`, as one visible change. */
    confirm(updates: RecordUpdate[], settledEffects: Effect[] = []) {
      const changedUpdates = updates.filter(update => {
        const previous = confirmedRecords.get(getRecordKey(update));
        return (
          !previous ||
          JSON.stringify(previous) !== JSON.stringify(update.record)
        );
      });
      for (const update of changedUpdates) {
        const key = getRecordKey(update);
        confirmedRecords.set(key, update.record);
        if (update.record) {
          storage.write(key, update.record);
        } else {
          storage.remove(key);
        }
      }
      detachEffects(settledEffects);
      refreshRecords([...changedUpdates, ...settledEffects]);
    },

    changeEffects(added: Effect[], removed: Effect[]) {
      detachEffects(removed);
      for (const effect of added) {
        const key = getRecordKey(effect);
        effectsByKey.set(key, [...(effectsByKey.get(key) ?? []), effect]);
      }
      refreshRecords([...removed, ...added]);
    },
  };

  function detachEffects(effects: Effect[]) {
    for (const effect of effects) {
      const key = getRecordKey(effect);
      const remaining = effectsByKey.get(key)?.filter(item => item !== effect);
      if (remaining?.length) {
        effectsByKey.set(key, remaining);
      } else {
        effectsByKey.delete(key);
      }
    }
  }
}

export type RecordStore = ReturnType<typeof createRecordStore>;
