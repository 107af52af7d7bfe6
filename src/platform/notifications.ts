/** iOS keeps 64 pending triggers and Android 50. */
export const MAX_SCHEDULED_NOTIFICATIONS = 45;

export type NotificationChannel = 'reminder' | 'pomodoro' | 'digest';

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** Delivered through `Links` when the notification is pressed. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds on the device's clock. */
  timestamp: number;
}

/** The permission to notify is `notifications` in `Permissions`. */
export interface Notifications {
  /** False on Android 12+ while "Alarms & reminders" is off. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Replaces the trigger with the same id. Rejects when `timestamp` is not in
   * the future. Without exact alarms the trigger is inexact and may be late.
   */
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Cancels a pending trigger; an unknown id is ignored. */
  cancel(id: string): Promise<void>;
  /** Cancels every trigger and removes every displayed notification. */
  cancelAll(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
}
