import { expect, getButton, openDestination, signIn, test } from '../support';
import { captureScene } from './scene';

test('focus timer', async ({ page, account }) => {
  const setTimer = (phase: string, remainingMinutes: number) =>
    account.request('PUT', '/pomodoro', {
      phase,
      endsAt: new Date(Date.now() + remainingMinutes * 60_000),
      pausedRemainingSec: null,
      updatedAt: new Date(),
    });
  await signIn(page, account);
  await openDestination(page, 'Focus');
  await captureScene(page, 'focus-idle');

  await setTimer('work', 17);
  await expect(getButton(page, 'Pause')).toBeVisible();
  await captureScene(page, 'focus-running');

  await setTimer('break', 4);
  await expect(page.getByText('Break', { exact: true })).toBeVisible();
  await captureScene(page, 'focus-break');

  await getButton(page, 'Pause').click();
  await captureScene(page, 'focus-paused');
});

test('focus without notifications', async ({ page, account }) => {
  await signIn(page, account, { permissions: { notifications: 'denied' } });
  await openDestination(page, 'Focus');
  await captureScene(page, 'focus-denied');
});

test('focus with late alarms, offline', async ({ page, context, account }) => {
  await signIn(page, account, { canScheduleExactAlarms: false });
  await openDestination(page, 'Focus');
  await context.setOffline(true);
  await getButton(page, 'Start').click();
  await captureScene(page, 'focus-offline');
});
