import dayjs from 'dayjs';

/** A day in the device's time zone, as `YYYY-MM-DD`. Such strings sort by date. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

export function toCalendarDate(instant: Date | number | string): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toCalendarDate(text) === text;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Positive when `to` is later than `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return Math.round(dayjs(to).diff(from, 'day', true));
}

/** Weeks start on Monday. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -((dayjs(date).day() + 6) % DAYS_PER_WEEK));
}

export function getWeekDates(date: CalendarDate): CalendarDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(weekStart, index),
  );
}

/** The first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(
  date: CalendarDate,
  monthOffset = 0,
): CalendarDate {
  return dayjs(date)
    .startOf('month')
    .add(monthOffset, 'month')
    .format('YYYY-MM-DD');
}

/** The whole weeks that cover the month of `date`. */
export function getMonthWeeks(date: CalendarDate): CalendarDate[][] {
  const nextMonthStart = getMonthStart(date, 1);
  const weeks: CalendarDate[][] = [];
  for (
    let weekStart = getWeekStart(getMonthStart(date));
    weekStart < nextMonthStart;
    weekStart = addDays(weekStart, DAYS_PER_WEEK)
  ) {
    weeks.push(getWeekDates(weekStart));
  }
  return weeks;
}
