import type { KeyValueStorage } from '../platform/storage';
import { createRetryLoop } from '../sync/retryLoop';
import { createSegmentedStorage } from './segmentedStorage';

export const ACCOUNT_KEY_PREFIX = 'account/';

/** Written in the same transaction as the other entries, then removed. */
const TOMBSTONE = '';

interface Options {
  storage: KeyValueStorage;
  userId: string;
  onFailureChange: (hasFailure: boolean) => void;
}

/**
 * One account's JSON values. Writes made in the same tick commit in one
 * transaction; a failed transaction stays in memory and is retried.
 */
export function createAccountStorage(options: Options) {
  const { userId, onFailureChange } = options;
  const storage = createSegmentedStorage(options.storage);
  const prefix = `${ACCOUNT_KEY_PREFIX}${userId}/`;
  const unsavedValues = new Map<string, string>();
  let isClosed = false;

  const writer = createRetryLoop({
    async run() {
      const entries = [...unsavedValues];
      if (entries.length === 0) {
        return;
      }
      await storage.setMany(Object.fromEntries(entries));
      const removedKeys = entries
        .filter(([, value]) => value === TOMBSTONE)
        .map(([key]) => key);
      if (removedKeys.length > 0) {
        await storage.removeMany(removedKeys);
      }
      entries
        .filter(([key, value]) => unsavedValues.get(key) === value)
        .forEach(([key]) => unsavedValues.delete(key));
      onFailureChange(false);
    },
    onError: () => onFailureChange(true),
  });

  function enqueueWrite(key: string, value: string) {
    if (!isClosed) {
      unsavedValues.set(prefix + key, value);
      writer.request();
    }
  }

  async function listKeys() {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  return {
    listKeys,
    write: (key: string, value: unknown) =>
      enqueueWrite(key, JSON.stringify(value)),
    remove: (key: string) => enqueueWrite(key, TOMBSTONE),

    /** The values in the order of `keys`; undefined for a missing key. */
    async read<Value>(keys: string[]): Promise<(Value | undefined)[]> {
      const values = await storage.getMany(keys.map(key => prefix + key));
      return keys.map(key => {
        const value = values[prefix + key];
        return value ? JSON.parse(value) : undefined;
      });
    },

    /** Rejects when the earlier writes could not be stored. */
    async flush() {
      if (!(await writer.runNow())) {
        throw new Error(`Writing ${unsavedValues.size} storage keys failed`);
      }
    },

    /** Ignores all later writes. */
    async close() {
      isClosed = true;
      await writer.runNow();
      await writer.stop();
    },

    async removeAll() {
      const keys = await options.storage.getAllKeys();
      await options.storage.removeMany(
        keys.filter(key => key.startsWith(prefix)),
      );
    },
  };
}

export type AccountStorage = ReturnType<typeof createAccountStorage>;
