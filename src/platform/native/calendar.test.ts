import dayjs from 'dayjs';
import CalendarEvents from 'react-native-calendar-events';
import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events', () => ({
  fetchAllEvents: jest.fn(),
}));

const fetchAllEvents = jest.mocked(CalendarEvents.fetchAllEvents);
const toInstant = (localTime: string) => dayjs(localTime).toISOString();

test.each([
  ['android', '2027-01-11T00:00:00.000Z', '2027-01-13T00:00:00.000Z'],
  ['ios', toInstant('2027-01-11'), toInstant('2027-01-12T23:59:59')],
] as const)(
  'an all-day event on %s keeps its dates',
  async (system, startDate, endDate) => {
    setOperatingSystem(system);
    fetchAllEvents.mockResolvedValue([
      { id: '1', title: 'Offsite', allDay: true, startDate, endDate },
    ]);

    expect(await calendar.listEvents('2027-01-12', '2027-01-12')).toMatchObject(
      [{ startDate: '2027-01-11', endDate: '2027-01-12' }],
    );
    expect(await calendar.listEvents('2027-01-13', '2027-01-13')).toEqual([]);
  },
);

test('overnight occurrences of one event have distinct ids', async () => {
  fetchAllEvents.mockResolvedValue(
    [9, 10, 11].map(day => ({
      id: '1',
      title: 'Night shift',
      startDate: dayjs('2027-01-01T22:00').date(day).toISOString(),
      endDate: dayjs('2027-01-01T06:00')
        .date(day + 1)
        .toISOString(),
    })),
  );

  const events = await calendar.listEvents('2027-01-11', '2027-01-11');

  expect(new Set(events.map(event => event.id)).size).toBe(2);
});
