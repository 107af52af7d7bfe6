import type { UpcomingReminder } from '../../domain/reminders';
import { formatMinuteOfDay } from '../../domain/reminderSyntax';
import { i18n } from '../../i18n';
import type { Notifications, ScheduledNotification } from '../../platform';

function createTrigger(reminder: UpcomingReminder): ScheduledNotification {
  return {
    id: reminder.id,
    channel: 'reminder',
    title: reminder.text || i18n.t('note:reminder.untitled'),
    body: i18n.t('note:reminder.body', {
      time: formatMinuteOfDay(reminder.minuteOfDay),
    }),
    url: `daymark://note/${reminder.date}`,
    timestamp: reminder.timestamp,
  };
}

/** Makes the device's reminder triggers match a list, with one native call for each difference. */
export class ReminderScheduler {
  /** Empty at launch, so everything is scheduled again: Android drops alarms when an app is force-stopped. */
  private readonly signaturesById = new Map<string, string>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly notifications: Notifications) {}

  /** Runs after earlier calls have finished, and calls `listReminders` only then. */
  reconcile(listReminders: () => UpcomingReminder[]): Promise<void> {
    const result = this.queue.then(() => this.applyReminders(listReminders));
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async applyReminders(listReminders: () => UpcomingReminder[]) {
    const { notifications, signaturesById } = this;
    const [scheduled, isExact] = await Promise.all([
      notifications.listScheduled(),
      notifications.canScheduleExactAlarms(),
    ]);
    const triggers = listReminders().map(createTrigger);
    const expectedIds = new Set(triggers.map(trigger => trigger.id));
    const scheduledIds = new Set(scheduled.map(trigger => trigger.id));

    for (const { id, channel, timestamp } of scheduled) {
      // An inexact trigger can still be pending after its time, and must be left to ring.
      if (
        channel === 'reminder' &&
        !expectedIds.has(id) &&
        timestamp > Date.now()
      ) {
        await notifications.cancel(id);
        signaturesById.delete(id);
      }
    }
    for (const trigger of triggers) {
      const signature = JSON.stringify({ trigger, isExact });
      const isCurrent =
        scheduledIds.has(trigger.id) &&
        signaturesById.get(trigger.id) === signature;
      if (!isCurrent && trigger.timestamp > Date.now()) {
        await notifications.schedule(trigger);
        signaturesById.set(trigger.id, signature);
      }
    }
  }
}
