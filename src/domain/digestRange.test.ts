import { createRange, getPresetRange, isValidDigestRange } from './digestRange';

const SUNDAY = '2027-01-17';

test.each([
  ['thisWeek', '2027-01-11', SUNDAY],
  ['lastWeek', '2027-01-04', '2027-01-10'],
  ['thisMonth', '2027-01-01', SUNDAY],
])('%s on a Sunday is %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, SUNDAY)).toEqual({ from, to });
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-04-02', true],
  ['2027-04-03', false],
])('the validity of 2027-01-01 to %s is %s', (to, expected) => {
  expect(isValidDigestRange({ from: '2027-01-01', to })).toBe(expected);
});

test('dates picked in reverse order give an ascending range', () => {
  expect(createRange(SUNDAY, '2027-01-02')).toEqual({
    from: '2027-01-02',
    to: SUNDAY,
  });
});
