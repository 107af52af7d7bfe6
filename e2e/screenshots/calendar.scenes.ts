import { expect, getButton, openDestination, signIn, test } from '../support';
import { openFilledNote } from './filledNote';
import { captureScene } from './scene';

test('calendar', async ({ page, account }) => {
  await openFilledNote(page, account);
  await openDestination(page, 'Calendar');
  await captureScene(page, 'calendar-day');

  await page.getByRole('tab', { name: 'Week' }).click();
  await captureScene(page, 'calendar-week');
});

test('calendar: permission, then empty and offline', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account, { permissions: { calendar: 'undetermined' } });
  await openDestination(page, 'Calendar');
  await captureScene(page, 'calendar-permission');

  await getButton(page, 'Allow calendar access').last().click();
  await context.setOffline(true);
  await captureScene(page, 'calendar-empty');
});

test('calendar: permission denied', async ({ page, account }) => {
  await signIn(page, account, { permissions: { calendar: 'denied' } });
  await openDestination(page, 'Calendar');
  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(getButton(page, 'Open Settings').last()).toBeVisible();
  await captureScene(page, 'calendar-denied');
});

test('calendar: failed read', async ({ page, account }) => {
  await signIn(page, account, { isCalendarFailing: true });
  await openDestination(page, 'Calendar');
  await expect(getButton(page, 'Try again').last()).toBeVisible();
  await captureScene(page, 'calendar-failed');
});
