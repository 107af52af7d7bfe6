import type { Meeting, TranscriptSegment } from '../api/schema.gen';
import { toCalendarDate, type CalendarDate } from './calendarDate';

/** The server refuses longer audio. */
export const MAX_AUDIO_HOURS = 6;
export const MAX_AUDIO_BYTE_COUNT = 1024 ** 3;
export const MAX_MEETING_TITLE_LENGTH = 500;

/** People start recording a little before the hour. */
const EVENT_LEAD_MS = 5 * 60_000;

interface ScheduledEvent {
  title: string;
  startsAt: string;
  endsAt: string;
}

/** The title of the event under way at `now` that started last, if any. */
export function findCurrentEventTitle(
  events: ScheduledEvent[],
  now: number,
): string | undefined {
  return events
    .filter(
      event =>
        event.title.trim() !== '' &&
        Date.parse(event.startsAt) - EVENT_LEAD_MS <= now &&
        now < Date.parse(event.endsAt),
    )
    .sort(
      (left, right) => Date.parse(right.startsAt) - Date.parse(left.startsAt),
    )[0]
    ?.title.trim();
}

/** The index of the last segment that starts at or before `positionMs`, or -1. */
export function findSegmentIndex(
  segments: TranscriptSegment[],
  positionMs: number,
): number {
  let low = 0;
  let high = segments.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (segments[middle].startMs <= positionMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

/** Meetings from the newest, each day's preceded by its date. */
export function listMeetingsByDay(
  meetings: readonly Meeting[],
): (Meeting | CalendarDate)[] {
  const items: (Meeting | CalendarDate)[] = [];
  let previousDate: CalendarDate | undefined;
  const sorted = meetings
    .map(meeting => ({ meeting, time: Date.parse(meeting.startedAt) }))
    .sort((left, right) => right.time - left.time);
  for (const { meeting, time } of sorted) {
    const date = toCalendarDate(time);
    if (date !== previousDate) {
      items.push(date);
      previousDate = date;
    }
    items.push(meeting);
  }
  return items;
}
