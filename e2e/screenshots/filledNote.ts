import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import type { CalendarEvent } from '../../src/platform/calendar';
import {
  addDays,
  expect,
  getToday,
  signIn,
  type TestAccount,
} from '../support';
import { getEditor } from '../support/note';

const WORK_COLOR = '#2f7de1';
const HOME_COLOR = '#e0812b';

const NOTE_HTML = [
  '<h2>Harbor kickoff</h2>',
  '<p>Met Ana Ruiz about the Harbor project, need to send her the budget by Friday. Northwind Ltd wants a <strong>fixed price</strong>.</p>',
  '<p>⏰ 23:30 — call the studio</p>',
  '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>Book the venue</p></li><li data-type="taskItem" data-checked="false"><p>Draft the agenda for tomorrow</p></li></ul>',
  '<ul><li><p>Two pilots, then a wider launch</p></li><li><p>Brief at <a href="https://example.com">example.com</a></p></li></ul>',
  '<table><tbody><tr><th><p>Phase</p></th><th><p>Budget</p></th></tr><tr><td><p>Pilot</p></td><td><p>€18,000</p></td></tr></tbody></table>',
  '<p>⏰ 08:00 — stand-up</p>',
].join('');

function createEvent(
  title: string,
  dayOffset: number,
  time: string,
  minuteCount: number,
  color = WORK_COLOR,
  location: string | null = null,
): CalendarEvent {
  const start = dayjs(`${addDays(getToday(), dayOffset)}T${time}`);
  const [startsAt, endsAt] = [start, start.add(minuteCount, 'minute')].map(
    instant => instant.toISOString(),
  );
  return {
    id: title,
    title,
    location,
    color,
    isAllDay: false,
    startsAt,
    endsAt,
  };
}

const calendarEvents: CalendarEvent[] = [
  {
    id: 'fair',
    title: 'Design fair',
    location: null,
    color: HOME_COLOR,
    isAllDay: true,
    startDate: getToday(),
    endDate: addDays(getToday(), 1),
  },
  createEvent('Stand-up', 0, '09:00', 15),
  createEvent('Harbor kickoff', 0, '10:00', 90, WORK_COLOR, 'Room 4'),
  createEvent('Dentist', 0, '11:00', 60, HOME_COLOR),
  createEvent('Night train to Lisbon', 0, '22:00', 540, HOME_COLOR),
  createEvent('Budget review', 2, '14:00', 60),
  createEvent('Retrospective', -1, '16:00', 45),
];

/** Signs in to a processed note, with events and with due and overdue tasks. */
export async function openFilledNote(page: Page, account: TestAccount) {
  await account.saveNote(getToday(), NOTE_HTML);
  await account.processNote(getToday());
  await account.saveNote(addDays(getToday(), -2), '<p>Quiet day.</p>');
  await account.createTask({
    title: 'Renew the insurance',
    dueDate: addDays(getToday(), -1),
  });
  await account.createTask({
    title: 'Pay the printer',
    dueDate: addDays(getToday(), -3),
  });
  await account.createTask({
    title: 'Order samples',
    dueDate: getToday(),
    urgency: 'high',
  });
  await signIn(page, account, { calendarEvents });
  await expect(
    getEditor(page).getByRole('link', { name: 'Ana Ruiz' }),
  ).toBeVisible();
}
