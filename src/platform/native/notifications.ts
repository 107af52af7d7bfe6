import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { subscribeToForeground, type AppLifecycle } from '../lifecycle';
import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from '../notifications';

/** Each trigger carries its own description, because the platforms return triggers in different shapes. */
const triggerSchema = z.object({
  id: z.string(),
  data: z.object({
    title: z.string(),
    body: z.string(),
    url: z.string(),
    channel: z.enum(['reminder', 'pomodoro', 'digest']),
    timestamp: z.coerce.number(),
    precision: z.enum(['exact', 'inexact']),
  }),
});

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function toNotifeeNotification(
  { id, channel, title, body, url }: LocalNotification,
  data: Record<string, string> = {},
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...data, title, body, url, channel },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: {
      sound: 'default',
      interruptionLevel: channel === 'digest' ? 'active' : 'timeSensitive',
    },
  };
}

async function canScheduleExactAlarms() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

const getPrecision = async () =>
  (await canScheduleExactAlarms()) ? 'exact' : 'inexact';

async function schedule(notification: ScheduledNotification) {
  const { timestamp } = notification;
  const precision = await getPrecision();
  // Without the permission, Notifee drops an exact alarm and reports no error.
  const type =
    precision === 'exact'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    toNotifeeNotification(notification, {
      timestamp: String(timestamp),
      precision,
    }),
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } },
  );
}

async function listTriggers() {
  return (await notifee.getTriggerNotifications())
    .map(trigger => {
      const { id, data } = triggerSchema.parse(trigger.notification);
      const { precision, ...details } = data;
      return { precision, notification: { id, ...details } };
    })
    .filter(({ notification }) => notification.timestamp > Date.now());
}

/** Android cancels exact alarms when the permission is revoked, and upgrades none when it is granted. */
async function updateTriggerPrecision() {
  const currentPrecision = await getPrecision();
  for (const { precision, notification } of await listTriggers()) {
    if (precision !== currentPrecision) {
      await schedule(notification);
    }
  }
}

export function createNotifications(lifecycle: AppLifecycle): Notifications {
  subscribeToForeground(lifecycle, () =>
    updateTriggerPrecision().catch(console.warn),
  );

  return {
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule,
    listScheduled: async () =>
      (await listTriggers()).map(trigger => trigger.notification),
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    async display(notification) {
      await notifee.displayNotification(toNotifeeNotification(notification));
    },
  };
}
