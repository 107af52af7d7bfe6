import { useSyncExternalStore } from 'react';
import { getToday, type CalendarDate } from '../domain/calendarDate';
import { useClockSubscription } from './useClockSubscription';

/** The local date; changes at midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(useClockSubscription('day'), getToday);
}
