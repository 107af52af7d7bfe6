import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  subscribeToForeground,
  usePlatform,
  type CalendarEvent,
  type Platform,
} from '../../platform';

type Result = {
  status: 'loading' | 'ready' | 'failed' | 'undetermined' | 'denied';
  events: CalendarEvent[];
};

export type CalendarEvents = Result & {
  /** Asks for access, opens the system settings or reads again, as `status` requires. */
  resolveStatus: () => void;
};

async function readEvents(
  { calendar, permissions }: Platform,
  from: CalendarDate,
  to: CalendarDate,
): Promise<Result> {
  try {
    const permission = await permissions.getStatus('calendar');
    return permission === 'granted'
      ? { status: 'ready', events: await calendar.listEvents(from, to) }
      : { status: permission, events: [] };
  } catch {
    return { status: 'failed', events: [] };
  }
}

/** The device's events from `from` to `to`, read again when the screen or the app comes to the front. */
export function useCalendarEvents(
  from: CalendarDate,
  to: CalendarDate,
): CalendarEvents {
  const platform = usePlatform();
  const [result, setResult] = useState<Result>({
    status: 'loading',
    events: [],
  });

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      const refreshEvents = () =>
        readEvents(platform, from, to).then(
          next => isCurrent && setResult(next),
        );
      refreshEvents();
      const unsubscribe = subscribeToForeground(
        platform.lifecycle,
        refreshEvents,
      );
      return () => {
        isCurrent = false;
        unsubscribe();
      };
    }, [from, platform, to]),
  );

  const resolveStatus = async () => {
    if (result.status === 'denied') {
      await platform.permissions.openSettings();
    } else if (result.status === 'undetermined') {
      await platform.permissions.request('calendar');
    }
    setResult(await readEvents(platform, from, to));
  };

  return { ...result, resolveStatus };
}
