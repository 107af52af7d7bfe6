import dayjs from 'dayjs';
import { useCallback } from 'react';
import { usePlatform } from '../platform';

/** A `subscribe` for useSyncExternalStore, which reports the start of each minute or day. */
export function useClockSubscription(unit: 'minute' | 'day') {
  const { lifecycle } = usePlatform();
  return useCallback(
    (onChange: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      const scheduleTick = () => {
        clearTimeout(timeout);
        timeout = setTimeout(scheduleTick, dayjs().endOf(unit).diff() + 1);
        onChange();
      };
      scheduleTick();
      // Timers do not run while the app is suspended, and the time zone can change meanwhile.
      const unsubscribe = lifecycle.subscribe(scheduleTick);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [lifecycle, unit],
  );
}
