import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import type { CalendarEvent } from '../../src/platform/calendar';
import {
  addDays,
  expect,
  getButton,
  getToday,
  openDestination,
  signIn,
  test,
  type TestAccount,
} from '../support';
import { getEditor, typeInNote } from '../support/note';
import { captureScene } from './scene';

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

async function openFilledNote(page: Page, account: TestAccount) {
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

test('daily note', async ({ page, account }) => {
  await openFilledNote(page, account);
  await captureScene(page, 'note-content');

  await page.getByRole('button', { name: 'tasks from earlier days' }).click();
  await captureScene(page, 'note-carry-over');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await typeInNote(page, '\nAsk @Har');
  await expect(getButton(page, 'Harbor')).toBeVisible();
  await captureScene(page, 'note-autocomplete');

  await page.getByRole('button', { name: 'choose a day' }).click();
  await captureScene(page, 'note-calendar');
});

test('daily note states', async ({ page, context, account }) => {
  await signIn(page, account, {
    permissions: { calendar: 'undetermined', notifications: 'denied' },
  });
  await expect(getEditor(page)).toBeVisible();
  await captureScene(page, 'note-first-run');

  await context.setOffline(true);
  await getButton(page, 'Next day').click();
  await typeInNote(page, '⏰ 9:00 call the studio\n⏰ ');
  await getButton(page, 'Process').click();
  await expect(getButton(page, 'Waiting for connection')).toBeVisible();
  await captureScene(page, 'note-offline');

  await openDestination(page, 'Calendar');
  await captureScene(page, 'calendar-permission');
});

test('daily note tools and failure', async ({ page, account }) => {
  await account.saveNote(getToday(), '<p>Budget for the pilot</p>');
  await page.route(/\/(changes|notes)\b/, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      '"processState":"idle"',
      '"processState":"failed"',
    );
    await route.fulfill({ response, body });
  });
  await signIn(page, account);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene(page, 'note-failed');

  await page.unrouteAll({ behavior: 'wait' });
  await typeInNote(page, '\n');
  await getButton(page, 'Table').click();
  await expect(getButton(page, 'Add row')).toBeVisible();
  for (const text of ['Phase', 'Cost', 'Pilot']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
  await captureScene(page, 'note-table');

  await getButton(page, 'Link').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('not a link');
  await getButton(page, 'Save').click();
  await captureScene(page, 'note-link');
});

test('calendar', async ({ page, account }) => {
  await openFilledNote(page, account);
  await openDestination(page, 'Calendar');
  await captureScene(page, 'calendar-day');

  await page.getByRole('tab', { name: 'Week' }).click();
  await captureScene(page, 'calendar-week');
});
