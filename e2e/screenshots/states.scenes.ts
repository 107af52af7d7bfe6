import { expect, getButton, openDestination, signIn, test } from '../support';
import { captureScene, isTablet } from './scene';

for (const destination of [
  'Tasks',
  'Meetings',
  'Atlas',
  'Digests',
  'Documents',
] as const) {
  test(`${destination}: first sync, loading and offline`, async ({
    page,
    context,
    account,
  }) => {
    const prefix = destination.toLowerCase();
    await page.route('**/changes*', () => {});
    await signIn(page, account);
    await openDestination(page, destination);
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }).last(),
    ).toBeVisible();
    await captureScene(page, `${prefix}-loading`);
    await context.setOffline(true);
    await expect(page.getByText('Not on this device yet').last()).toBeVisible();
    await captureScene(page, `${prefix}-not-downloaded`);
  });
}

test('every status pill, with a toast', async ({ page, context, account }) => {
  await account.createTask({ title: 'Water the plants' });
  await signIn(page, account);
  await openDestination(page, 'Meetings');
  await page.evaluate(() => window.daymarkDevice.setRecordingAudio('AAAA'));
  await getButton(page, 'Record').click();
  await getButton(page, 'Minimise').click();
  await openDestination(page, 'Focus');
  await getButton(page, 'Start').click();
  if (!isTablet()) {
    await getButton(page, 'Back').click();
  }
  await openDestination(page, 'Tasks');
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: /Water the plants/ }).click();
  // Hovering waits for the toast's entrance to end.
  await getButton(page, 'Undo').hover();
  await captureScene(page, 'status-pills');
});
