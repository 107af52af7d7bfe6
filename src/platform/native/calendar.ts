import dayjs from 'dayjs';
import { Platform } from 'react-native';
import CalendarEvents, {
  type CalendarEventReadable,
} from 'react-native-calendar-events';
import {
  isEventInRange,
  type CalendarEvent,
  type DeviceCalendar,
} from '../calendar';

/** An all-day event's bounds are midnights in UTC on Android, and local on iOS. */
function getAllDayDate(time: number) {
  return Platform.OS === 'android'
    ? new Date(time).toISOString().slice(0, 10)
    : dayjs(time).format('YYYY-MM-DD');
}

function toCalendarEvent(event: CalendarEventReadable): CalendarEvent {
  const startsAt = event.startDate;
  const endsAt = event.endDate || startsAt;
  const details = {
    id: `${event.id}:${startsAt}`,
    title: event.title ?? '',
    location: event.location || null,
    color: event.calendar?.color ?? null,
  };
  if (!event.allDay) {
    return { ...details, isAllDay: false, startsAt, endsAt };
  }
  const startTime = Date.parse(startsAt);
  return {
    ...details,
    isAllDay: true,
    startDate: getAllDayDate(startTime),
    endDate: getAllDayDate(Math.max(startTime, Date.parse(endsAt) - 1)),
  };
}

export const calendar: DeviceCalendar = {
  async listEvents(from, to) {
    // A day's margin on each side covers any offset between UTC and local midnight.
    const events = await CalendarEvents.fetchAllEvents(
      dayjs(from).subtract(1, 'day').toISOString(),
      dayjs(to).add(2, 'day').toISOString(),
    );
    return events
      .map(toCalendarEvent)
      .filter(event => isEventInRange(event, from, to));
  },
};
