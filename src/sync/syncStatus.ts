import { createStore } from 'zustand/vanilla';

export interface SyncStatus {
  /** False while the device is offline or the last request failed. */
  isConnected: boolean;
  /** Mutations and uploads that the server has not accepted, rejected ones included. */
  unsentCount: number;
  /** From 0 to 1; null once the whole history has arrived. */
  firstSyncProgress: number | null;
  hasStorageFailure: boolean;
}

export function createSyncStatusStore(isConnected: boolean) {
  return createStore<SyncStatus>(() => ({
    isConnected,
    unsentCount: 0,
    firstSyncProgress: null,
    hasStorageFailure: false,
  }));
}

export type SyncStatusStore = ReturnType<typeof createSyncStatusStore>;
