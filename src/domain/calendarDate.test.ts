import {
  addDays,
  countDaysBetween,
  getMonthWeeks,
  getWeekStart,
  isCalendarDate,
} from './calendarDate';

test('addDays crosses a leap day and a year', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('countDaysBetween is negative for an earlier date', () => {
  expect(countDaysBetween('2027-04-05', '2027-03-27')).toBe(-9);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('getMonthWeeks covers the month with whole weeks', () => {
  const dates = getMonthWeeks('2027-01-20').flat();
  expect([dates.at(0), dates.at(-1)]).toEqual(['2026-12-28', '2027-01-31']);
});

test.each(['2027-02-30', '2027-1-5', 'today', ''])(
  '%j is not a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
