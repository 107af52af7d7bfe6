import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { IDLE_TIMER, listPhaseEnds } from '../../domain/pomodoro';
import { usePlatform } from '../../platform';
import { TriggerScheduler } from '../../platform/TriggerScheduler';
import {
  useAppStore,
  usePomodoro,
  usePreferences,
  useWorkspace,
} from '../../store';

/** Keeps one alarm at each coming phase end of the shared timer. */
export function FocusBackground() {
  const { t } = useTranslation('focus');
  const { lifecycle, notifications } = usePlatform();
  const { session } = useAppStore();
  const { clock } = useWorkspace();
  const sharedTimer = usePomodoro();
  const timer = usePreferences().notifyPomodoro ? sharedTimer : IDLE_TIMER;
  const [scheduler] = useState(
    () => new TriggerScheduler(notifications, 'pomodoro'),
  );

  useEffect(() => {
    const isSignedIn = () => session.store.getState().status === 'signedIn';
    const listTriggers = () =>
      listPhaseEnds(isSignedIn() ? timer : IDLE_TIMER, clock.getNow()).map(
        ({ phase, timestamp }) => ({
          id: `pomodoro-${phase}`,
          channel: 'pomodoro' as const,
          title: t(`alarms.${phase}.title`),
          body: t(`alarms.${phase}.body`),
          url: 'daymark://focus',
          timestamp: timestamp - clock.getOffsetMs(),
        }),
      );
    const reconcileTriggers = () =>
      scheduler
        .reconcile(listTriggers)
        .catch(() => showToast({ message: t('alarmFailed'), isError: true }));

    reconcileTriggers();
    // The exact alarm permission changes while the app is in the background.
    return lifecycle.subscribe(
      status => status === 'active' && reconcileTriggers(),
    );
  }, [clock, lifecycle, scheduler, session, t, timer]);
  return null;
}
