import {
  findReminders,
  getElapsedMinute,
  listUpcomingReminders,
} from './reminders';
import { formatMinuteOfDay, parseReminderLine } from './reminderSyntax';

function listTriggers(
  date: string,
  line: string,
  now: string,
  timeZone: string,
) {
  const reminders = findReminders(date, `<p data-id="a">${line}</p>`);
  return listUpcomingReminders(reminders, {
    now: Date.parse(now),
    timeZone,
    limit: 45,
  }).map(reminder => new Date(reminder.timestamp).toISOString());
}

describe('parseReminderLine', () => {
  test.each([
    ['⏰ 15:30 — call the studio', '15:30', 'call the studio'],
    ['⏰ 9:05 stand-up', '09:05', 'stand-up'],
    ['⏰09.05-stand-up', '09:05', 'stand-up'],
    ['⏰\ufe0f\u00a03:30 pm – call', '15:30', 'call'],
    [' ⏰ at 3:30P.M. − call', '15:30', 'call'],
    ['⏰ 12:10 am: pills', '00:10', 'pills'],
    ['⏰ 12pm lunch', '12:00', 'lunch'],
    ['⏰ 3:30 amend the draft', '03:30', 'amend the draft'],
    ['⏰ 23:59', '23:59', ''],
  ])('reads %j', (line, time, text) => {
    const reminder = parseReminderLine(line);

    expect(
      reminder?.status === 'valid' && [
        formatMinuteOfDay(reminder.minuteOfDay),
        reminder.text,
      ],
    ).toEqual([time, text]);
  });

  test.each([
    ['⏰ 24:00 x', 'invalidTime'],
    ['⏰ 9:60 x', 'invalidTime'],
    ['⏰ 13:00 am x', 'invalidTime'],
    ['⏰ 3 things', 'missingTime'],
    ['⏰ 15:301', 'missingTime'],
    ['⏰', 'missingTime'],
    ['Call at ⏰ 15:30', undefined],
  ])('does not schedule %j', (line, status) => {
    expect(parseReminderLine(line)?.status).toBe(status);
  });
});

describe('findReminders', () => {
  test('reads every line of paragraphs and list items', () => {
    const html =
      '<p data-id="a">⏰ 9:00 one<br>⏰ 9:30 <strong>two</strong></p><ul><li data-id="b"><p>⏰ 10:00 A &amp; B</p></li></ul>';

    expect(
      findReminders('2027-01-11', html).map(reminder => reminder.text),
    ).toEqual(['one', 'two', 'A & B']);
  });

  test('skips code and checked checkboxes', () => {
    const html =
      '<pre data-id="a"><code>⏰ 9:00</code></pre><ul data-type="taskList"><li data-id="b" data-type="taskItem" data-checked="true"><p>⏰ 9:00</p></li></ul>';

    expect(findReminders('2027-01-11', html)).toEqual([]);
  });
});

describe('listUpcomingReminders', () => {
  test.each([
    ['Europe/Madrid', '2027-01-11T16:00:00.000Z'],
    ['America/Lima', '2027-01-11T22:00:00.000Z'],
    ['Asia/Kathmandu', '2027-01-11T11:15:00.000Z'],
  ])('17:00 is local time in %s', (timeZone, expected) => {
    expect(
      listTriggers('2027-01-11', '⏰ 17:00', '2027-01-11T08:00Z', timeZone),
    ).toEqual([expected]);
  });

  test('a time in the skipped hour rings once, at the first valid time', () => {
    const triggers = listTriggers(
      '2027-09-26',
      '⏰ 02:30',
      '2027-09-25T08:00Z',
      'Pacific/Auckland',
    );

    expect(triggers).toEqual([
      new Date('2027-09-26T03:00+13:00').toISOString(),
    ]);
  });

  test('a time in the repeated hour rings only at its first occurrence', () => {
    const listAt = (now: string) =>
      listTriggers('2027-04-04', '⏰ 02:30', now, 'Pacific/Auckland');

    expect(listAt('2027-04-04T01:00+13:00')).toEqual([
      new Date('2027-04-04T02:30+13:00').toISOString(),
    ]);
    expect(listAt('2027-04-04T02:10+12:00')).toEqual([]);
  });

  test('a past time has no trigger', () => {
    expect(
      listTriggers('2027-01-11', '⏰ 00:00', '2027-01-11T00:00:01Z', 'UTC'),
    ).toEqual([]);
  });

  test('keeps the nearest up to the limit', () => {
    const reminders = findReminders(
      '2027-01-11',
      '<p>⏰ 12:00 c</p><p>⏰ 10:00 a</p><p>⏰ 11:00 b</p>',
    );

    const upcoming = listUpcomingReminders(reminders, {
      now: 0,
      timeZone: 'UTC',
      limit: 2,
    });

    expect(upcoming.map(reminder => reminder.text)).toEqual(['a', 'b']);
  });
});

test.each([
  ['2027-01-10', 1440],
  ['2027-01-11', 930],
  ['2027-01-12', -1],
])(
  'at 15:30 on 11 January, the elapsed minute of %s is %d',
  (date, expected) => {
    expect(getElapsedMinute(date, new Date(2027, 0, 11, 15, 30, 20))).toBe(
      expected,
    );
  },
);
