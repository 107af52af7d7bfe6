import {
  getDayEvents,
  listVisibleHours,
  positionSegments,
  type CalendarEvent,
} from './calendarEvents';

const DATE = '2027-01-11';

/** `start` and `end` are local times, as DDTHH:mm in January 2027. */
function createEvent(start: string, end: string): CalendarEvent {
  return {
    id: start,
    title: 'Event',
    location: null,
    color: null,
    isAllDay: false,
    startsAt: new Date(`2027-01-${start}`).toISOString(),
    endsAt: new Date(`2027-01-${end}`).toISOString(),
  };
}

test('an overnight event has a segment on both days', () => {
  const events = [createEvent('11T22:00', '12T06:00')];

  expect(getDayEvents(events, DATE).timed).toMatchObject([
    { startMinute: 1320, endMinute: 1440, endsLater: true },
  ]);
  expect(getDayEvents(events, '2027-01-12').timed).toMatchObject([
    { startMinute: 0, endMinute: 360, startsEarlier: true },
  ]);
});

test('an event that ends at midnight is not on the next day', () => {
  expect(
    getDayEvents([createEvent('10T23:00', '11T00:00')], DATE).timed,
  ).toEqual([]);
});

test('an all-day event covers its first and last date', () => {
  const event: CalendarEvent = {
    id: 'a',
    title: 'Trip',
    location: null,
    color: null,
    isAllDay: true,
    startDate: DATE,
    endDate: '2027-01-12',
  };

  const counts = ['10', '11', '12', '13'].map(
    day => getDayEvents([event], `2027-01-${day}`).allDay.length,
  );

  expect(counts).toEqual([0, 1, 1, 0]);
});

test('overlapping events share columns, and a later one has the full width', () => {
  const { timed } = getDayEvents(
    [
      createEvent('11T09:00', '11T12:00'),
      createEvent('11T09:30', '11T10:00'),
      createEvent('11T10:00', '11T11:00'),
      createEvent('11T12:00', '11T13:00'),
    ],
    DATE,
  );

  const columns = positionSegments(timed).map(segment => [
    segment.columnIndex,
    segment.columnCount,
  ]);

  expect(columns).toEqual([
    [0, 2],
    [1, 2],
    [1, 2],
    [0, 1],
  ]);
});

test('the visible hours reach the end of an overnight event and the start of a late one', () => {
  const { timed } = getDayEvents(
    [createEvent('10T22:00', '11T07:00'), createEvent('11T21:30', '12T01:00')],
    DATE,
  );

  const hours = listVisibleHours(timed);

  expect([hours[0], hours[hours.length - 1]]).toEqual([6, 22]);
});
