import { useSyncExternalStore } from 'react';
import { useClockSubscription } from './useClockSubscription';

const MINUTE_MS = 60_000;

function getMinuteStart(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Epoch milliseconds of the start of the current minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(useClockSubscription('minute'), getMinuteStart);
}
