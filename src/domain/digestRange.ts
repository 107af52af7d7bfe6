import {
  addDays,
  countDaysBetween,
  getMonthStart,
  getWeekStart,
  type CalendarDate,
} from './calendarDate';

export const MAX_DIGEST_DAY_COUNT = 92;
export const DIGEST_PRESETS = ['thisWeek', 'lastWeek', 'thisMonth'] as const;

export type DigestPreset = (typeof DIGEST_PRESETS)[number];

/** Both dates are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export function getPresetRange(
  preset: DigestPreset,
  today: CalendarDate,
): DateRange {
  const weekStart = getWeekStart(today);
  switch (preset) {
    case 'thisWeek':
      return { from: weekStart, to: today };
    case 'lastWeek':
      return { from: addDays(weekStart, -7), to: addDays(weekStart, -1) };
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
  }
}

export function countRangeDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function isValidDigestRange(range: DateRange): boolean {
  const dayCount = countRangeDays(range);
  return dayCount >= 1 && dayCount <= MAX_DIGEST_DAY_COUNT;
}

/** Returns the range between two dates that were picked in either order. */
export function createRange(
  first: CalendarDate,
  second: CalendarDate,
): DateRange {
  return first <= second
    ? { from: first, to: second }
    : { from: second, to: first };
}
