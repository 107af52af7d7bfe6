import dayjs from 'dayjs';
import { addDays, type CalendarDate } from './calendarDate';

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

const MINUTES_PER_DAY = 1440;
const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_END_HOUR = 19;
/** A shorter event is laid out with this length, so that its title fits and it can be read. */
const MIN_EVENT_MINUTES = 30;

/** The part of a timed event that falls on one day, in wall-clock minutes. */
export interface EventSegment {
  event: TimedEvent;
  startMinute: number;
  endMinute: number;
  startsEarlier: boolean;
  endsLater: boolean;
}

export interface PositionedSegment extends EventSegment {
  columnIndex: number;
  columnCount: number;
}

export interface DayEvents {
  allDay: AllDayEvent[];
  /** By start time, longer first. */
  timed: EventSegment[];
}

export function getMinuteOfDay(instant: string | number): number {
  const time = dayjs(instant);
  return time.hour() * 60 + time.minute();
}

function clipEvent(event: TimedEvent, date: CalendarDate): EventSegment | null {
  const dayStart = dayjs(date).valueOf();
  const dayEnd = dayjs(addDays(date, 1)).valueOf();
  const start = Date.parse(event.startsAt);
  const end = Date.parse(event.endsAt);
  if (start >= dayEnd || (start < dayStart && end <= dayStart)) {
    return null;
  }
  return {
    event,
    startMinute: start < dayStart ? 0 : getMinuteOfDay(start),
    endMinute: end >= dayEnd ? MINUTES_PER_DAY : getMinuteOfDay(end),
    startsEarlier: start < dayStart,
    endsLater: end > dayEnd,
  };
}

export function getDayEvents(
  events: CalendarEvent[],
  date: CalendarDate,
): DayEvents {
  return {
    allDay: events.flatMap(event =>
      event.isAllDay && event.startDate <= date && date <= event.endDate
        ? event
        : [],
    ),
    timed: events
      .flatMap(event => (event.isAllDay ? [] : clipEvent(event, date) ?? []))
      .sort(
        (left, right) =>
          left.startMinute - right.startMinute ||
          right.endMinute - left.endMinute,
      ),
  };
}

/** Puts overlapping `segments`, sorted by start, side by side in as few columns as each group needs. */
export function positionSegments(
  segments: EventSegment[],
): PositionedSegment[] {
  const groups: {
    columnEnds: number[];
    members: Omit<PositionedSegment, 'columnCount'>[];
  }[] = [];
  for (const segment of segments) {
    const startMinute = Math.min(
      segment.startMinute,
      MINUTES_PER_DAY - MIN_EVENT_MINUTES,
    );
    const endMinute = Math.max(
      segment.endMinute,
      startMinute + MIN_EVENT_MINUTES,
    );
    const isFree = (columnEnd: number) => columnEnd <= startMinute;
    if (groups[groups.length - 1]?.columnEnds.every(isFree) ?? true) {
      groups.push({ columnEnds: [], members: [] });
    }
    const { columnEnds, members } = groups[groups.length - 1];
    const freeIndex = columnEnds.findIndex(isFree);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = endMinute;
    members.push({ ...segment, startMinute, endMinute, columnIndex });
  }
  return groups.flatMap(({ columnEnds, members }) =>
    members.map(member => ({ ...member, columnCount: columnEnds.length })),
  );
}

/** Returns the working hours, widened to every start and end. The night of an overnight event is left out. */
export function listVisibleHours(segments: EventSegment[]): number[] {
  let firstHour = DEFAULT_FIRST_HOUR;
  let endHour = DEFAULT_END_HOUR;
  for (const { startMinute, endMinute, startsEarlier, endsLater } of segments) {
    const firstMinute = startsEarlier
      ? Math.max(0, endMinute - 60)
      : startMinute;
    const lastMinute = endsLater
      ? Math.min(MINUTES_PER_DAY, startMinute + 60)
      : endMinute;
    firstHour = Math.min(firstHour, Math.floor(firstMinute / 60));
    endHour = Math.max(endHour, Math.ceil(lastMinute / 60));
  }
  return Array.from(
    { length: endHour - firstHour },
    (_, index) => firstHour + index,
  );
}
