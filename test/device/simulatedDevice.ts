import { isEventInRange } from '../../src/platform/calendar';
import type { AppLifecycle, AppStatus } from '../../src/platform/lifecycle';
import type { PermissionName } from '../../src/platform/permissions';
import type { Platform } from '../../src/platform/Platform';
import type { SharedItem } from '../../src/platform/sharing';
import type { KeyValueStorage } from '../../src/platform/storage';
import {
  createBufferedEmitter,
  createEmitter,
} from '../../src/platform/subscription';
import type { DeviceStore } from './deviceState';
import { createSimulatedBilling } from './simulatedBilling';
import { createSimulatedNotifications } from './simulatedNotifications';
import { createSimulatedRecorder, type AudioInput } from './simulatedRecorder';

/** The capabilities that the jest fake and the browser preview simulate alike. */
export function createSimulatedDevice(
  device: DeviceStore,
  storage: KeyValueStorage,
  audioInput: AudioInput,
) {
  const { getState, setState, append, remove } = device;
  const links = createBufferedEmitter<string>();
  const shares = createEmitter();
  const appStatuses = createEmitter<AppStatus>();
  const permissionAnswers = createEmitter();
  const connections = createEmitter<boolean>();
  let appStatus: AppStatus = 'active';
  let isOnline = true;

  const lifecycle: AppLifecycle = {
    getStatus: () => appStatus,
    subscribe: appStatuses.subscribe,
  };
  const { billing, approvePendingPurchase } = createSimulatedBilling(device);
  const { recorder, interruptRecording } = createSimulatedRecorder(
    audioInput,
    lifecycle,
  );
  const getPermission = (name: PermissionName) =>
    getState().permissions[name] ?? 'granted';

  const capabilities = {
    lifecycle,
    billing,
    recorder,
    notifications: createSimulatedNotifications(device),
    connectivity: {
      isOnline: () => isOnline,
      subscribe: connections.subscribe,
    },
    storage: {
      getMany: keys => storage.getMany(keys),
      getAllKeys: () => storage.getAllKeys(),
      removeMany: keys => storage.removeMany(keys),
      async setMany(entries) {
        if (getState().isStorageFailing) {
          throw new Error('The simulated disk is full');
        }
        await storage.setMany(entries);
      },
    },
    secureStore: {
      getItem: async key => getState().secrets[key] ?? null,
      setItem: async (key, value) =>
        setState({ secrets: { ...getState().secrets, [key]: value } }),
      async removeItem(key) {
        const secrets = { ...getState().secrets };
        delete secrets[key];
        setState({ secrets });
      },
    },
    links: {
      subscribe: links.subscribe,
      openUrl: async url => append('openedUrls', url),
    },
    shortcuts: { setItems: shortcuts => setState({ shortcuts }) },
    permissions: {
      getStatus: async name => getPermission(name),
      async request(name) {
        const { permissions, permissionAnswer } = getState();
        if (getPermission(name) === 'undetermined') {
          setState({
            permissions: { ...permissions, [name]: permissionAnswer },
          });
        }
        permissionAnswers.emit();
        return getPermission(name);
      },
      subscribe: permissionAnswers.subscribe,
      openSettings: async () => append('openedSettings', 'app'),
    },
    calendar: {
      async listEvents(from, to) {
        if (getPermission('calendar') !== 'granted') {
          throw new Error('The calendar permission is not granted');
        }
        if (getState().isCalendarFailing) {
          throw new Error('isCalendarFailing is set');
        }
        return getState().calendarEvents.filter(event =>
          isEventInRange(event, from, to),
        );
      },
    },
    sharing: {
      shareText: async content => append('sharedTexts', content),
      listReceived: async () => getState().receivedItems,
      acknowledge: async id => remove('receivedItems', item => item.id === id),
      subscribe: shares.subscribe,
    },
    widgets: { update: async widgetSnapshot => setState({ widgetSnapshot }) },
    biometrics: {
      getMethod: async () => getState().unlockMethod,
      authenticate: async () =>
        getState().unlockMethod === 'none'
          ? 'unavailable'
          : getState().unlockResult,
      setPrivacyScreenEnabled: isPrivacyScreenEnabled =>
        setState({ isPrivacyScreenEnabled }),
    },
    haptics: { trigger() {} },
  } satisfies Partial<Platform>;

  const controls = {
    getState,
    setState,
    approvePendingPurchase,
    interruptRecording,
    /** Simulates a deep link, or a press on a notification, shortcut or widget. */
    sendLink: links.emit,
    setAppStatus(status: AppStatus) {
      appStatus = status;
      appStatuses.emit(status);
    },
    setOnline(value: boolean) {
      isOnline = value;
      connections.emit(value);
    },
    receiveItem(item: SharedItem) {
      append('receivedItems', item);
      shares.emit();
    },
  };

  return { capabilities, controls };
}

export type SimulatedControls = ReturnType<
  typeof createSimulatedDevice
>['controls'];
