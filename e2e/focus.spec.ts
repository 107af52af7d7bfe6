import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  openDestination,
  signIn,
  test,
  viewports,
} from './support';

const MINUTE_MS = 60_000;

async function readRemainingSeconds(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByRole('timer').innerText())
    .split(':')
    .map(Number);
  return minutes * 60 + seconds;
}

/** Returns the minutes until each alarm, on the device's own clock. */
function listAlarmDelays(page: Page): Promise<number[]> {
  return page.evaluate(
    minuteMs =>
      window.daymarkDevice
        .getState()
        .scheduledNotifications.map(({ timestamp }) =>
          Math.round((timestamp - Date.now()) / minuteMs),
        ),
    MINUTE_MS,
  );
}

test('Pomodoro sync: a tablet shows the remaining time of a phone whose clock is five minutes ahead', async ({
  page: phone,
  account,
  openDevice,
}) => {
  await phone.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await signIn(phone, account);
  const tablet = await openDevice(account, viewports.tabletLandscape);
  await openDestination(phone, 'Focus');
  await openDestination(tablet, 'Focus');

  await getButton(phone, 'Start').click();

  await expect(getButton(tablet, 'Pause')).toBeVisible();
  const [phoneSeconds, tabletSeconds] = await Promise.all(
    [phone, tablet].map(readRemainingSeconds),
  );
  expect(Math.abs(phoneSeconds - tabletSeconds)).toBeLessThanOrEqual(2);
  expect(tabletSeconds).toBeGreaterThan(24 * 60);
  await expect.poll(() => listAlarmDelays(phone)).toEqual([25, 30]);
});

test('pausing on another device cancels the alarms', async ({
  page,
  account,
  openDevice,
}) => {
  await signIn(page, account);
  await openDestination(page, 'Focus');
  await getButton(page, 'Start').click();
  await expect.poll(() => listAlarmDelays(page)).toEqual([25, 30]);
  const otherDevice = await openDevice(account);
  await openDestination(otherDevice, 'Focus');

  await getButton(otherDevice, 'Pause').click();

  await expect.poll(() => listAlarmDelays(page)).toEqual([]);
});

test('a timer started offline runs, and reaches the server on reconnection', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await openDestination(page, 'Focus');
  await context.setOffline(true);

  await getButton(page, 'Start').click();
  await expect(page.getByRole('timer')).toHaveText(/^24:5\d$/);
  await context.setOffline(false);

  await expect
    .poll(() => account.request('GET', '/pomodoro'))
    .toMatchObject({ phase: 'work' });
});
