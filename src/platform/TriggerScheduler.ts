import { createTaskQueue } from '../domain/taskQueue';
import type {
  NotificationChannel,
  Notifications,
  ScheduledNotification,
} from './notifications';
import type { Permissions } from './permissions';

/** Makes one channel's scheduled triggers match a list, with one native call for each difference. The first trigger asks for the permission to notify. */
export class TriggerScheduler {
  /** Empty at launch, so everything is scheduled again: Android drops alarms when an app is force-stopped. */
  private readonly signaturesById = new Map<string, string>();
  private readonly enqueue = createTaskQueue();
  private hasRequestedPermission = false;

  constructor(
    private readonly notifications: Notifications,
    private readonly permissions: Permissions,
    private readonly channel: NotificationChannel,
  ) {}

  /** Runs after earlier calls have finished, and calls `listTriggers` only then. Past triggers are skipped. */
  reconcile(listTriggers: () => ScheduledNotification[]): Promise<void> {
    return this.enqueue(() => this.applyTriggers(listTriggers));
  }

  private async requestPermissionOnce() {
    if (
      !this.hasRequestedPermission &&
      (await this.permissions.getStatus('notifications')) === 'undetermined'
    ) {
      this.hasRequestedPermission = true;
      await this.permissions.request('notifications');
    }
  }

  private async applyTriggers(listTriggers: () => ScheduledNotification[]) {
    if (listTriggers().length > 0) {
      await this.requestPermissionOnce();
    }
    const { notifications, signaturesById } = this;
    const [scheduled, isExact] = await Promise.all([
      notifications.listScheduled(),
      notifications.canScheduleExactAlarms(),
    ]);
    const triggers = listTriggers();
    const expectedIds = new Set(triggers.map(trigger => trigger.id));
    const scheduledIds = new Set(scheduled.map(trigger => trigger.id));

    for (const { id, channel, timestamp } of scheduled) {
      // An inexact trigger can still be pending after its time, and is left to ring.
      if (
        channel === this.channel &&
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
