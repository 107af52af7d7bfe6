import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage, SecureStore } from '../storage';
import { readValue } from './storage';

/**
 * iOS keeps keychain items after an uninstall. Each secret therefore has a
 * marker in `deviceStorage`, which an uninstall removes, and is ignored without it.
 */
export function createSecureStore(deviceStorage: KeyValueStorage): SecureStore {
  const getMarkerKey = (key: string) => `secret:${key}`;

  return {
    async getItem(key) {
      if (!(await readValue(deviceStorage, getMarkerKey(key)))) {
        return null;
      }
      const credentials = await Keychain.getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const result = await Keychain.setGenericPassword(key, value, {
        service: key,
        // Uploads continue while the device is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store key ${key}`);
      }
      await deviceStorage.setMany({ [getMarkerKey(key)]: 'true' });
    },
    async removeItem(key) {
      await deviceStorage.removeMany([getMarkerKey(key)]);
      await Keychain.resetGenericPassword({ service: key });
    },
  };
}
