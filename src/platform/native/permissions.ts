import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../permissions';
import type { KeyValueStorage } from '../storage';
import { createEmitter } from '../subscription';
import { readValue } from './storage';

function getSystemPermission(name: Exclude<PermissionName, 'notifications'>) {
  const { IOS, ANDROID } = PERMISSIONS;
  const isIos = Platform.OS === 'ios';
  return {
    microphone: isIos ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO,
    camera: isIos ? IOS.CAMERA : ANDROID.CAMERA,
    calendar: isIos ? IOS.CALENDARS : ANDROID.READ_CALENDAR,
  }[name];
}

async function checkSystemStatus(name: PermissionName): Promise<SystemStatus> {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(getSystemPermission(name));
}

async function requestSystemStatus(
  name: PermissionName,
): Promise<SystemStatus> {
  return name === 'notifications'
    ? (await requestNotifications(['alert', 'sound'])).status
    : request(getSystemPermission(name));
}

const isGranted = (status: SystemStatus) =>
  status === 'granted' || status === 'limited';

/**
 * The library's `denied` means "can be requested". Android reports `blocked`
 * only from a request, so that answer is kept in `deviceStorage`.
 */
export function createPermissions(deviceStorage: KeyValueStorage): Permissions {
  const getBlockedKey = (name: PermissionName) => `blocked:${name}`;
  const answers = createEmitter();

  return {
    async getStatus(name) {
      const status = await checkSystemStatus(name);
      if (isGranted(status)) {
        await deviceStorage.removeMany([getBlockedKey(name)]);
        return 'granted';
      }
      const isBlocked = await readValue(deviceStorage, getBlockedKey(name));
      return status === 'denied' && !isBlocked ? 'undetermined' : 'denied';
    },
    async request(name) {
      const status = await requestSystemStatus(name);
      if (status === 'blocked' && Platform.OS === 'android') {
        await deviceStorage.setMany({ [getBlockedKey(name)]: 'true' });
      }
      answers.emit();
      return isGranted(status) ? 'granted' : 'denied';
    },
    subscribe: answers.subscribe,
    openSettings: () => openSettings('application'),
  };
}
