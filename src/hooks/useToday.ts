import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday, type CalendarDate } from '../domain/calendarDate';

function subscribeToDayChange(onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  const scheduleMidnightCheck = () => {
    timeout = setTimeout(handleChange, dayjs().endOf('day').diff() + 1);
  };
  const handleChange = () => {
    clearTimeout(timeout);
    scheduleMidnightCheck();
    onChange();
  };
  scheduleMidnightCheck();
  // Timers do not run while the app is suspended, and the time zone can change meanwhile.
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** The local date; changes at midnight. Call it once for a list, not once for each row. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDayChange, getToday);
}
