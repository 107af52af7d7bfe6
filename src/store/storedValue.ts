import type { KeyValueStorage } from '../platform/storage';

/** A JSON value that belongs to the device, not to an account. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
) {
  return {
    async read(): Promise<Value | null> {
      const { [key]: text } = await storage.getMany([key]);
      return text ? JSON.parse(text) : null;
    },
    write: (value: Value) => storage.setMany({ [key]: JSON.stringify(value) }),
    remove: () => storage.removeMany([key]),
  };
}
