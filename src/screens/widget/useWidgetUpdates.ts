import { useEffect } from 'react';
import { usePlatform, type WidgetSnapshot } from '../../platform';
import { useAppStore, useUser, useWorkspace } from '../../store';
import { buildSignedOutSnapshot, buildWidgetSnapshot } from './widgetSnapshot';

const UPDATE_DELAY_MS = 1000;

/** Keeps the home-screen widgets current, and clears them on sign-out. */
export function useWidgetUpdates() {
  const { widgets, lifecycle } = usePlatform();
  const { session } = useAppStore();
  const { tasks, digests } = useWorkspace().tables;
  const isLockEnabled = useUser().biometricLock;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isActive = true;
    let publishedJson = '';

    // The systems ration widget reloads, so an unchanged snapshot is not sent.
    function publish(snapshot: WidgetSnapshot) {
      const json = JSON.stringify(snapshot);
      if (json !== publishedJson) {
        publishedJson = json;
        widgets.update(snapshot).catch(console.warn);
      }
    }

    function update() {
      clearTimeout(timer);
      if (isActive && tasks.isHydrated() && digests.isHydrated()) {
        const data = {
          openTasks: tasks.list('status', 'open'),
          digests: digests.getAll(),
          isLockEnabled,
        };
        publish(buildWidgetSnapshot(data, Date.now()));
      }
    }

    function scheduleUpdate() {
      clearTimeout(timer);
      timer = setTimeout(update, UPDATE_DELAY_MS);
    }

    Promise.all([tasks.whenHydrated(), digests.whenHydrated()]).then(update);
    const unsubscribers = [
      tasks.subscribe(scheduleUpdate),
      digests.subscribe(scheduleUpdate),
      lifecycle.subscribe(update),
    ];
    return () => {
      isActive = false;
      clearTimeout(timer);
      unsubscribers.forEach(unsubscribe => unsubscribe());
      // Android also unmounts the app when it destroys the activity.
      if (session.store.getState().status === 'signedOut') {
        publish(buildSignedOutSnapshot());
      }
    };
  }, [digests, isLockEnabled, lifecycle, session, tasks, widgets]);
}
