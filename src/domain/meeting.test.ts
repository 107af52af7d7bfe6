import { buildMeeting } from '../../test/builders';
import {
  findCurrentEventTitle,
  findSegmentIndex,
  listMeetingsByDay,
} from './meeting';

const toInstant = (time: string) =>
  new Date(`2027-01-11T${time}`).toISOString();

describe('findCurrentEventTitle', () => {
  const events = [
    {
      title: 'Workshop',
      startsAt: toInstant('09:00'),
      endsAt: toInstant('12:00'),
    },
    {
      title: 'Harbor sync',
      startsAt: toInstant('10:00'),
      endsAt: toInstant('10:30'),
    },
    { title: ' ', startsAt: toInstant('11:00'), endsAt: toInstant('11:30') },
  ];

  it.each([
    ['08:30', undefined],
    ['09:30', 'Workshop'],
    ['09:57', 'Harbor sync'],
    ['10:15', 'Harbor sync'],
    ['10:30', 'Workshop'],
    ['11:15', 'Workshop'],
    ['12:00', undefined],
  ])('at %s gives %s', (time, expected) => {
    expect(findCurrentEventTitle(events, Date.parse(toInstant(time)))).toBe(
      expected,
    );
  });
});

describe('findSegmentIndex', () => {
  const segments = [1000, 5000, 9000].map(startMs => ({
    startMs,
    endMs: startMs + 2000,
    text: 'Line',
  }));

  it.each([
    [0, -1],
    [1000, 0],
    [4999, 0],
    [5000, 1],
    [60_000, 2],
  ])('at %i ms gives %i', (positionMs, expected) => {
    expect(findSegmentIndex(segments, positionMs)).toBe(expected);
  });
});

it('lists meetings from the newest under their local day', () => {
  const [early, late, previous] = [
    '2027-01-11T00:10',
    '2027-01-11T23:50',
    '2027-01-10T12:00',
  ].map(time => buildMeeting({ startedAt: new Date(time).toISOString() }));

  const items = listMeetingsByDay([early, previous, late]);

  expect(items).toEqual(['2027-01-11', late, early, '2027-01-10', previous]);
});
