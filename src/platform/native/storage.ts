import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

export function createWorkspaceStorage(): KeyValueStorage {
  return createAsyncStorage('daymark');
}

/** The adapters' own state, which outlives a sign-out. */
export function createDeviceStorage(): KeyValueStorage {
  return createAsyncStorage('daymark-device');
}

export async function readValue(storage: KeyValueStorage, key: string) {
  return (await storage.getMany([key]))[key];
}
