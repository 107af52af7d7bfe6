import type {
  AppleCredential,
  UnlockMethod,
  UnlockResult,
} from '../../src/platform/authentication';
import type { PurchaseResult, Receipt } from '../../src/platform/billing';
import type { CalendarEvent } from '../../src/platform/calendar';
import type { Shortcut } from '../../src/platform/links';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../../src/platform/notifications';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/permissions';
import type { SharedItem } from '../../src/platform/sharing';
import type { WidgetSnapshot } from '../../src/platform/widget';

/** What a simulated device's operating system holds. It is plain JSON. */
export interface DeviceState {
  /** A permission that is not listed is granted. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** The user's answer to the prompt for an undetermined permission. */
  permissionAnswer: 'granted' | 'denied';
  canScheduleExactAlarms: boolean;
  calendarEvents: CalendarEvent[];
  /** Makes each calendar read reject. */
  isCalendarFailing: boolean;
  unlockMethod: UnlockMethod;
  unlockResult: UnlockResult;
  /** Null simulates a cancelled Apple prompt. */
  appleCredential: AppleCredential | null;
  purchaseOutcome: PurchaseResult['status'] | 'failed';
  isStoreReachable: boolean;
  ownedReceipts: Receipt[];
  unfinishedReceipts: Receipt[];
  /** Makes each key-value write reject, as on a full disk. */
  isStorageFailing: boolean;
  secrets: Record<string, string>;
  receivedItems: SharedItem[];
  scheduledNotifications: ScheduledNotification[];
  displayedNotifications: LocalNotification[];
  openedUrls: string[];
  openedSettings: ('app' | 'exactAlarms' | 'subscriptions')[];
  sharedTexts: { title: string; text: string }[];
  shortcuts: Shortcut[];
  widgetSnapshot: WidgetSnapshot | null;
  isPrivacyScreenEnabled: boolean;
}

const DEFAULT_STATE: DeviceState = {
  permissions: {},
  permissionAnswer: 'granted',
  canScheduleExactAlarms: true,
  calendarEvents: [],
  isCalendarFailing: false,
  unlockMethod: 'faceId',
  unlockResult: 'success',
  appleCredential: {
    identityToken: 'test-apple-user',
    authorizationCode: 'test-authorization-code',
    nonce: 'test-nonce-0123456789',
  },
  purchaseOutcome: 'purchased',
  isStoreReachable: true,
  ownedReceipts: [],
  unfinishedReceipts: [],
  isStorageFailing: false,
  secrets: {},
  receivedItems: [],
  scheduledNotifications: [],
  displayedNotifications: [],
  openedUrls: [],
  openedSettings: [],
  sharedTexts: [],
  shortcuts: [],
  widgetSnapshot: null,
  isPrivacyScreenEnabled: false,
};

type ListKey = {
  [Key in keyof DeviceState]: DeviceState[Key] extends unknown[] ? Key : never;
}[keyof DeviceState];

export function createDeviceStore(
  initialState: Partial<DeviceState>,
  onChange?: (state: DeviceState) => void,
) {
  let state = { ...DEFAULT_STATE, ...initialState };

  function setState(changes: Partial<DeviceState>) {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  return {
    getState: () => state,
    setState,
    append<Key extends ListKey>(key: Key, item: DeviceState[Key][number]) {
      setState({ [key]: [...state[key], item] });
    },
    remove<Key extends ListKey>(
      key: Key,
      isMatch: (item: DeviceState[Key][number]) => boolean,
    ) {
      setState({ [key]: state[key].filter(item => !isMatch(item)) });
    },
  };
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
