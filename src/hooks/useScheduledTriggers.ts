import { useEffect, useState } from 'react';
import { showToast } from '../components/Toast';
import {
  subscribeToForeground,
  usePlatform,
  type NotificationChannel,
  type ScheduledNotification,
} from '../platform';
import { TriggerScheduler } from '../platform/TriggerScheduler';
import { useAppStore } from '../store';

/** Starts to watch a source of triggers, and calls `onChange` when its list changes. */
export type WatchTriggers = (onChange: () => void) => {
  listTriggers: () => ScheduledNotification[];
  unsubscribe?: () => void;
};

type Options = {
  channel: NotificationChannel;
  /** Must be memoised. Null leaves the device's triggers as they are. */
  watchTriggers: WatchTriggers | null;
  /** False cancels the channel's triggers. */
  isEnabled: boolean;
  failureMessage: string;
};

/** Keeps the device's triggers of `channel` equal to a source's list. */
export function useScheduledTriggers({
  channel,
  watchTriggers,
  isEnabled,
  failureMessage,
}: Options): void {
  const { lifecycle, notifications, permissions } = usePlatform();
  const { session } = useAppStore();
  const [scheduler] = useState(
    () => new TriggerScheduler(notifications, permissions, channel),
  );

  useEffect(() => {
    if (!watchTriggers) {
      return undefined;
    }
    const watcher = watchTriggers(reconcileTriggers);

    // After sign-out, a call that was still queued must not schedule the account's triggers again.
    const listTriggers = () =>
      isEnabled && session.store.getState().status === 'signedIn'
        ? watcher.listTriggers()
        : [];

    function reconcileTriggers() {
      scheduler
        .reconcile(listTriggers)
        .catch(() => showToast({ message: failureMessage, isError: true }));
    }

    reconcileTriggers();
    // The time zone and the alarm permission change while the app is in the background.
    const unsubscribe = subscribeToForeground(lifecycle, reconcileTriggers);
    return () => {
      unsubscribe();
      watcher.unsubscribe?.();
    };
  }, [failureMessage, isEnabled, lifecycle, scheduler, session, watchTriggers]);
}
