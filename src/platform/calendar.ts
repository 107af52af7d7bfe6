import dayjs from 'dayjs';
import type { CalendarEvent } from '../domain/calendarEvents';

export type {
  AllDayEvent,
  CalendarEvent,
  TimedEvent,
} from '../domain/calendarEvents';

export interface DeviceCalendar {
  /**
   * Events that overlap the local dates `from` to `to` (YYYY-MM-DD, both
   * inclusive). Rejects without the `calendar` permission.
   */
  listEvents(from: string, to: string): Promise<CalendarEvent[]>;
}

export function isEventInRange(event: CalendarEvent, from: string, to: string) {
  if (event.isAllDay) {
    return event.startDate <= to && event.endDate >= from;
  }
  const start = dayjs(from);
  return (
    dayjs(event.startsAt).isBefore(dayjs(to).add(1, 'day')) &&
    (dayjs(event.endsAt).isAfter(start) || start.isSame(event.startsAt))
  );
}
