import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import {
  popInitialAction,
  setShortcutItems,
  type ShortcutItem,
} from 'react-native-quick-actions';
import type { Links, ShortcutKind, Shortcuts } from '../links';
import { createBufferedEmitter } from '../subscription';

/** Notifee reports the press that launches the app both as an event and as the initial notification. */
const REPEATED_PRESS_INTERVAL_MS = 10_000;

export function createLinks() {
  const urls = createBufferedEmitter<string>();
  let lastPress: { id?: string; time: number } = { time: 0 };

  function deliverUrl(url: unknown) {
    if (typeof url === 'string') {
      urls.emit(url);
    }
  }

  function deliverPress(notification?: Notification) {
    const isRepeated =
      notification?.id === lastPress.id &&
      Date.now() - lastPress.time < REPEATED_PRESS_INTERVAL_MS;
    if (notification && !isRepeated) {
      lastPress = { id: notification.id, time: Date.now() };
      deliverUrl(notification.data?.url);
    }
  }

  async function handleNotificationEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  function deliverShortcut(shortcut: ShortcutItem | null) {
    deliverUrl(shortcut?.userInfo.url);
  }

  Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  DeviceEventEmitter.addListener('quickActionShortcut', deliverShortcut);
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  /**
   * Call each time the root view mounts: on Android the JavaScript runtime can
   * start before an activity, for a widget, and can outlive one.
   */
  async function deliverLaunchUrls() {
    deliverUrl(await Linking.getInitialURL());
    deliverShortcut(await popInitialAction());
    // On Android, a press that reached a running app stays the initial notification until it is read.
    const notification = (await notifee.getInitialNotification())?.notification;
    if (notification?.id !== lastPress.id) {
      deliverPress(notification);
    }
  }

  const links: Links = {
    subscribe: urls.subscribe,
    openUrl: url => Linking.openURL(url),
  };
  return { links, deliverLaunchUrls };
}

/** UIApplicationShortcutIconType names, and drawable resource names. */
const SHORTCUT_ICONS: Record<ShortcutKind, { ios: string; android: string }> = {
  capture: { ios: 'CapturePhoto', android: 'ic_shortcut_capture' },
  record: { ios: 'Audio', android: 'ic_shortcut_record' },
  newTask: { ios: 'Add', android: 'ic_shortcut_new_task' },
};

export const shortcuts: Shortcuts = {
  setItems: items =>
    setShortcutItems(
      items.map(({ kind, title, url }) => ({
        type: kind,
        title,
        icon: SHORTCUT_ICONS[kind][Platform.OS === 'ios' ? 'ios' : 'android'],
        userInfo: { url },
      })),
    ),
};
