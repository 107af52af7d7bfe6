import type { DayEvents, EventSegment } from '../../domain/calendarEvents';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import type { CalendarEvent } from '../../platform';

export interface EventDescription {
  id: string;
  title: string;
  color: string | null;
  location: string | null;
  /** The start time, "All day" or "Until 06:00". */
  shortTime: string;
  /** As `shortTime`, with the end time when there is a start time. */
  time: string;
  accessibilityLabel: string;
}

function createDescription(
  event: CalendarEvent,
  shortTime: string,
  time = shortTime,
): EventDescription {
  const title = event.title.trim() || i18n.t('calendar:untitledEvent');
  const { id, color, location } = event;
  const accessibilityLabel = i18n.t('calendar:eventLabel', { title, time });
  return { id, title, color, location, shortTime, time, accessibilityLabel };
}

export function describeAllDayEvent(event: CalendarEvent): EventDescription {
  return createDescription(event, i18n.t('calendar:allDay'));
}

export function describeSegment({
  event,
  startsEarlier,
  endsLater,
}: EventSegment): EventDescription {
  const start = formatDate(event.startsAt, 'time');
  const end = formatDate(event.endsAt, 'time');
  if (!startsEarlier) {
    return createDescription(
      event,
      start,
      i18n.t('calendar:timeRange', { start, end }),
    );
  }
  return endsLater
    ? describeAllDayEvent(event)
    : createDescription(event, i18n.t('calendar:until', { time: end }));
}

export function describeDayEvents({
  allDay,
  timed,
}: DayEvents): EventDescription[] {
  return [...allDay.map(describeAllDayEvent), ...timed.map(describeSegment)];
}
