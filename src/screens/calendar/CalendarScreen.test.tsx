import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDailyNote } from '../../../test/accountBuilders';
import { buildTask } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import type { PermissionStatus } from '../../platform';
import { CalendarScreen } from './CalendarScreen';

const MONDAY = '2027-01-11';

function renderCalendar(permission: PermissionStatus = 'granted') {
  return renderScreen(<CalendarScreen />, {
    records: {
      notes: [
        buildDailyNote(MONDAY, { contentHtml: '<p>Packed the samples</p>' }),
      ],
      tasks: [buildTask({ title: 'Visit the studio', dueDate: '2027-01-14' })],
    },
    device: {
      permissions: { calendar: permission },
      calendarEvents: [
        {
          id: 'train',
          title: 'Night train',
          location: null,
          color: null,
          isAllDay: false,
          startsAt: new Date(`${MONDAY}T22:00`).toISOString(),
          endsAt: new Date('2027-01-12T07:00').toISOString(),
        },
      ],
    },
  });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${MONDAY}T12:00`) }));
afterEach(() => jest.useRealTimers());

test('asks for access, then shows the events', async () => {
  await renderCalendar('undetermined');

  fireEvent.press(
    screen.getByRole('button', { name: 'Allow calendar access' }),
  );

  expect(
    await screen.findByLabelText('Night train, 22:00 – 07:00'),
  ).toBeOnTheScreen();
});

test('with access denied, offers the settings and still shows the note', async () => {
  await renderCalendar('denied');

  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Packed the samples')).toBeOnTheScreen();
});

test('a failed read can be repeated', async () => {
  const { platform } = await renderCalendar();
  jest
    .spyOn(platform.calendar, 'listEvents')
    .mockRejectedValueOnce(new Error('calendar provider is unavailable'));
  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await act(async () => {});

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test("the week shows an overnight event on both days, beside each day's tasks", async () => {
  await renderCalendar();

  fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

  expect(screen.getAllByText('Night train')).toHaveLength(2);
  expect(screen.getByText('Visit the studio')).toBeOnTheScreen();
});

test("a day's note opens from its preview", async () => {
  const { getCurrentRoute } = await renderCalendar();

  fireEvent.press(screen.getByText('Packed the samples'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Note',
    params: { date: MONDAY },
  });
});

test('does not call a day empty before the first sync has finished', async () => {
  const { workspace } = await renderCalendar();
  expect(await screen.findByText('Nothing due')).toBeOnTheScreen();

  act(() => workspace.status.setState({ firstSyncProgress: 0 }));

  expect(screen.queryByText('Nothing due')).toBeNull();
  expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
});
