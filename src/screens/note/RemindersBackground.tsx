import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useToday } from '../../hooks/useToday';
import { usePlatform } from '../../platform';
import { TriggerScheduler } from '../../platform/TriggerScheduler';
import {
  useAppStore,
  useIsHydrated,
  usePreferences,
  useWorkspace,
} from '../../store';
import { watchReminders } from './watchReminders';

/** Keeps the device's triggers equal to the notes' nearest reminders. */
export function RemindersBackground() {
  const { t } = useTranslation('note');
  const { lifecycle, notifications, permissions } = usePlatform();
  const { session } = useAppStore();
  const { notes } = useWorkspace().tables;
  const { notifyReminders } = usePreferences();
  const isHydrated = useIsHydrated('notes');
  const today = useToday();
  const [scheduler] = useState(
    () => new TriggerScheduler(notifications, 'reminder'),
  );
  const hasAskedPermissionRef = useRef(false);

  useEffect(() => {
    // Before hydration, a note that is still on disk would have its triggers cancelled.
    if (!isHydrated) {
      return undefined;
    }
    const watcher = watchReminders(notes, reconcileTriggers);

    async function requestPermissionOnce() {
      if (
        !hasAskedPermissionRef.current &&
        (await permissions.getStatus('notifications')) === 'undetermined'
      ) {
        hasAskedPermissionRef.current = true;
        await permissions.request('notifications');
      }
    }

    async function reconcileTriggers() {
      const triggers = notifyReminders ? watcher.listTriggers() : [];
      try {
        if (triggers.length > 0) {
          await requestPermissionOnce();
        }
        // After sign-out, a call that was still queued must not schedule the account's reminders again.
        await scheduler.reconcile(() =>
          session.store.getState().status === 'signedIn' && notifyReminders
            ? watcher.listTriggers()
            : [],
        );
      } catch {
        showToast({ message: t('reminder.scheduleFailed'), isError: true });
      }
    }

    reconcileTriggers();
    // The time zone and the alarm permission change while the app is in the background.
    const unsubscribe = lifecycle.subscribe(
      status => status === 'active' && reconcileTriggers(),
    );
    return () => {
      unsubscribe();
      watcher.unsubscribe();
    };
  }, [
    isHydrated,
    lifecycle,
    notes,
    notifyReminders,
    permissions,
    scheduler,
    session,
    t,
    today,
  ]);

  return null;
}
