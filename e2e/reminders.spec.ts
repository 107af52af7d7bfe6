import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import {
  addDays,
  expect,
  getButton,
  getToday,
  openLink,
  signIn,
  test,
} from './support';
import { getEditor, typeInNote } from './support/note';

const getTimestamp = (time: string, date = getToday()) =>
  dayjs(`${date}T${time}`).valueOf();

function pollTriggers(page: Page) {
  return expect.poll(() =>
    page.evaluate(() => window.daymarkDevice.getState().scheduledNotifications),
  );
}

async function returnToApp(page: Page) {
  await page.evaluate(() => {
    window.daymarkDevice.setAppStatus('background');
    window.daymarkDevice.setAppStatus('active');
  });
}

test('Reminder: a line typed at 15:00 is scheduled for 15:30, and follows its edits', async ({
  page,
  account,
}) => {
  await page.clock.setSystemTime(getTimestamp('15:00'));
  await signIn(page, account);
  const line = getEditor(page).locator('p');

  await typeInNote(page, '⏰ 15:30 — call the studio');
  await page.evaluate(() => window.daymarkDevice.setAppStatus('background'));
  await pollTriggers(page).toMatchObject([
    {
      title: 'call the studio',
      timestamp: getTimestamp('15:30'),
      url: `daymark://note/${getToday()}`,
    },
  ]);
  await expect(line).toHaveAttribute('data-reminder-label', 'Rings at 15:30');

  await returnToApp(page);
  await getEditor(page).fill('⏰ 4:05 pm call back');
  await pollTriggers(page).toMatchObject([
    { title: 'call back', timestamp: getTimestamp('16:05') },
  ]);

  await getEditor(page).fill('⏰ 9.05 too late');
  await expect(line).toHaveAttribute('data-reminder-label', 'Time has passed');
  await pollTriggers(page).toEqual([]);
});

test("another device's reminder is scheduled here, and its notification opens the note", async ({
  page,
  account,
}) => {
  const tomorrow = addDays(getToday(), 1);
  await signIn(page, account);

  await account.saveNote(tomorrow, '<p>⏰ 09:00 dentist</p>');
  await pollTriggers(page).toMatchObject([
    {
      timestamp: getTimestamp('09:00', tomorrow),
      url: `daymark://note/${tomorrow}`,
    },
  ]);
  await openLink(page, `daymark://note/${tomorrow}`);

  await expect(getEditor(page)).toContainText('dentist');
});

test('without exact alarms the note says so and offers the setting', async ({
  page,
  account,
}) => {
  await signIn(page, account, { canScheduleExactAlarms: false });
  await typeInNote(page, '⏰ 23:30 lock up');

  await getButton(page, 'Allow alarms').click();
  expect(
    await page.evaluate(() => window.daymarkDevice.getState().openedSettings),
  ).toEqual(['exactAlarms']);
  await page.evaluate(() =>
    window.daymarkDevice.setState({ canScheduleExactAlarms: true }),
  );
  await returnToApp(page);

  await expect(getButton(page, 'Allow alarms')).toBeHidden();
});
