import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { listPhaseEnds } from '../../domain/pomodoro';
import {
  useScheduledTriggers,
  type WatchTriggers,
} from '../../hooks/useScheduledTriggers';
import { usePomodoro, usePreferences, useWorkspace } from '../../store';

/** Keeps one alarm at each coming phase end of the shared timer. */
export function FocusBackground() {
  const { t } = useTranslation('focus');
  const { clock } = useWorkspace();
  const timer = usePomodoro();
  const watchTriggers = useCallback<WatchTriggers>(
    () => ({
      listTriggers: () =>
        listPhaseEnds(timer, clock.getNow()).map(({ phase, timestamp }) => ({
          id: `pomodoro-${phase}`,
          channel: 'pomodoro',
          title: t(`alarms.${phase}.title`),
          body: t(`alarms.${phase}.body`),
          url: 'daymark://focus',
          timestamp: timestamp - clock.getOffsetMs(),
        })),
    }),
    [clock, t, timer],
  );
  useScheduledTriggers({
    channel: 'pomodoro',
    watchTriggers,
    isEnabled: usePreferences().notifyPomodoro,
    failureMessage: t('alarmFailed'),
  });
  return null;
}
