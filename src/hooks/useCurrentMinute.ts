import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from '../platform';

const MINUTE_MS = 60_000;

function getMinuteStart(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Epoch milliseconds of the start of the current minute. */
export function useCurrentMinute(): number {
  const { lifecycle } = usePlatform();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      const scheduleTick = () => {
        clearTimeout(timeout);
        timeout = setTimeout(
          scheduleTick,
          getMinuteStart() + MINUTE_MS - Date.now(),
        );
        onChange();
      };
      scheduleTick();
      // Timers do not run while the app is suspended.
      const unsubscribe = lifecycle.subscribe(scheduleTick);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, getMinuteStart);
}
