export const REMINDER_MARKER = '⏰';

export type ReminderLine =
  | { status: 'valid'; minuteOfDay: number; text: string }
  | { status: 'missingTime' | 'invalidTime' };

const MARKER_PATTERN = /^[\s\u200b]*⏰[\ufe0e\ufe0f]?\s*(?:at\s+)?/i;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h：](\d{2})(?::\d{2})?)?(?!\d)(?:\s*([ap])\.?m\b\.?)?/i;
const SEPARATOR_PATTERN = /^[\s:,\-\u2010-\u2015\u2212\ufe58\ufe63\uff0d]+/;

function convertTo24Hour(hour: number, meridiem: string | undefined) {
  if (meridiem === 'a') {
    return hour <= 12 ? hour % 12 : null;
  }
  if (meridiem === 'p' && hour >= 1 && hour < 12) {
    return hour + 12;
  }
  return hour < 24 ? hour : null;
}

/** Parses `⏰ HH:MM — text`. Returns null when `line` does not start with the marker. */
export function parseReminderLine(line: string): ReminderLine | null {
  const marker = MARKER_PATTERN.exec(line);
  if (!marker) {
    return null;
  }
  const remainder = line.slice(marker[0].length);
  const time = TIME_PATTERN.exec(remainder);
  if (!time || (!time[2] && !time[3])) {
    return { status: 'missingTime' };
  }
  const hour = convertTo24Hour(Number(time[1]), time[3]?.toLowerCase());
  const minute = Number(time[2] ?? 0);
  if (hour === null || minute > 59) {
    return { status: 'invalidTime' };
  }
  const text = remainder.slice(time[0].length).replace(SEPARATOR_PATTERN, '');
  return {
    status: 'valid',
    minuteOfDay: hour * 60 + minute,
    text: text.trim(),
  };
}

/** Returns the reminder lines of a block's `text`, whose line break is "\n". */
export function parseReminderLines(text: string): ReminderLine[] {
  return text.split('\n').flatMap(line => parseReminderLine(line) ?? []);
}

/** Formats `minuteOfDay` as HH:MM. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
