import dayjs from 'dayjs';

interface CalendarEventBase {
  /** Unique per occurrence of a recurring event. */
  id: string;
  title: string;
  location: string | null;
  /** The calendar's colour, as #rrggbb. */
  color: string | null;
}

export interface TimedEvent extends CalendarEventBase {
  isAllDay: false;
  /** ISO 8601 instants. */
  startsAt: string;
  endsAt: string;
}

export interface AllDayEvent extends CalendarEventBase {
  isAllDay: true;
  /** Calendar dates (YYYY-MM-DD), both inclusive. */
  startDate: string;
  endDate: string;
}

export type CalendarEvent = TimedEvent | AllDayEvent;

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
