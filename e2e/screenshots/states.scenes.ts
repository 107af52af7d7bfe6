import type { MeetingTopic } from '../../src/api/schema.gen';
import { buildMeeting } from '../../test/builders';
import {
  expect,
  getButton,
  openDestination,
  openLink,
  signIn,
  test,
} from '../support';
import { captureScene, isTablet } from './scene';
import { serveRecords } from './serveRecords';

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

test('a screen that fails to render', async ({ page, account }) => {
  const summary = [{ title: 'Malformed' } as MeetingTopic];
  const meeting = buildMeeting({ summary });
  await serveRecords(page, 'meetings', [meeting]);
  await signIn(page, account);
  await openLink(page, `daymark://meeting/${meeting.id}`);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScene(page, 'screen-error');
});
