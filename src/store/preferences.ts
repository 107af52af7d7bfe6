import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';
import { createStoredValue } from './storedValue';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  notifyReminders: boolean;
  notifyPomodoro: boolean;
  notifyDigests: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  notifyReminders: true,
  notifyPomodoro: true,
  notifyDigests: true,
};

/** Settings of this device. They are not synced. */
export function createPreferences(storage: KeyValueStorage) {
  const storedValue = createStoredValue<Preferences>(storage, 'preferences');
  const store = createStore(() => DEFAULT_PREFERENCES);
  return {
    store,
    async load() {
      store.setState((await storedValue.read()) ?? {});
    },
    /** Applies `changes` at once; rejects when they cannot be stored. */
    async update(changes: Partial<Preferences>) {
      store.setState(changes);
      await storedValue.write(store.getState());
    },
  };
}
