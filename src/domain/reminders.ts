import type { CalendarDate } from './calendarDate';
import { collapseWhitespace } from './collapseWhitespace';
import { parseNoteBlocks } from './noteHtml';
import { parseReminderLines, REMINDER_MARKER } from './reminderSyntax';

export interface Reminder {
  /** Stable while the line stays in its block, so that an edit replaces the trigger. */
  id: string;
  date: CalendarDate;
  minuteOfDay: number;
  text: string;
}

export interface UpcomingReminder extends Reminder {
  /** Epoch milliseconds. */
  timestamp: number;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Returns the valid reminder lines of a note. Code and checked checkboxes have none. */
export function findReminders(date: CalendarDate, html: string): Reminder[] {
  if (!html.includes(REMINDER_MARKER)) {
    return [];
  }
  return parseNoteBlocks(html)
    .filter(block => block.kind !== 'code' && !block.isChecked)
    .flatMap((block, blockIndex) =>
      parseReminderLines(block.text).flatMap((line, lineIndex) =>
        line.status === 'valid'
          ? {
              id: `reminder:${date}:${block.id ?? blockIndex}:${lineIndex}`,
              date,
              minuteOfDay: line.minuteOfDay,
              text: collapseWhitespace(line.text),
            }
          : [],
      ),
    );
}

/** Returns a function from an instant to its wall-clock time in `timeZone`, encoded as if that were UTC. */
function createWallClock(timeZone: string) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (timestamp: number): number => {
    const [month, day, year, hour, minute] = (
      format.format(timestamp).match(/\d+/g) ?? []
    ).map(Number);
    // With `hour12: false`, en-US writes midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute);
  };
}

/** A repeated time resolves to its first occurrence, and a skipped time to the first valid minute after it. */
function resolveWallTime(
  wallTime: number,
  getWallTime: (timestamp: number) => number,
): number {
  const offsets = [wallTime - DAY_MS, wallTime + DAY_MS].map(
    timestamp => getWallTime(timestamp) - timestamp,
  );
  for (let time = wallTime; time <= wallTime + DAY_MS; time += MINUTE_MS) {
    const timestamp = offsets
      .map(offset => time - offset)
      .find(candidate => getWallTime(candidate) === time);
    if (timestamp !== undefined) {
      return timestamp;
    }
  }
  throw new RangeError(`wallTime ${wallTime} has no instant within a day`);
}

function getReminderWallTime({ date, minuteOfDay }: Reminder): number {
  return Date.parse(`${date}T00:00:00Z`) + minuteOfDay * MINUTE_MS;
}

/** Returns the `limit` nearest reminders after `now`. Their times are local times in `timeZone`. */
export function listUpcomingReminders(
  reminders: Reminder[],
  { now, timeZone, limit }: { now: number; timeZone: string; limit: number },
): UpcomingReminder[] {
  const getWallTime = createWallClock(timeZone);
  const currentWallTime = getWallTime(now);
  return reminders
    .map(reminder => ({ reminder, wallTime: getReminderWallTime(reminder) }))
    .filter(({ wallTime }) => wallTime > currentWallTime)
    .sort((left, right) => left.wallTime - right.wallTime)
    .slice(0, limit)
    .map(({ reminder, wallTime }) => ({
      ...reminder,
      timestamp: resolveWallTime(wallTime, getWallTime),
    }))
    .filter(reminder => reminder.timestamp > now);
}

/** Returns the latest minute of `date` whose reminders are past at `now`; negative for a future date. */
export function getElapsedMinute(date: CalendarDate, now: Date): number {
  const wallTime = now.getTime() - now.getTimezoneOffset() * MINUTE_MS;
  const minuteCount = Math.floor(
    (wallTime - Date.parse(`${date}T00:00:00Z`)) / MINUTE_MS,
  );
  return Math.max(-1, Math.min(minuteCount, DAY_MS / MINUTE_MS));
}
