import {
  expect,
  getButton,
  openDestination,
  serverUrl,
  setDeviceState,
  signIn,
  test,
} from '../support';
import { typeInNote } from '../support/note';
import { expectUnsentCount, goOffline, goOnline } from '../support/offline';
import { captureScene } from './scene';

test('sync', async ({ page, account }) => {
  await signIn(page, account);
  await goOffline(page);
  await typeInNote(
    page,
    'Notes from the train: the supplier can ship by March.',
  );
  await getButton(page, 'Hide keyboard').click();
  await expectUnsentCount(page, 1);
  await captureScene(page, 'sync-offline');

  await page.route(`${serverUrl}/notes/*`, async route => {
    const response = await route.fetch();
    const json = { code: 'too_large', message: '', requestId: '' };
    await route.fulfill({ response, status: 413, json });
  });
  await goOnline(page);
  await getButton(page, '1 change not synced').click();
  await captureScene(page, 'sync-rejected');
});

test('first sync', async ({ page, account }) => {
  await page.route(`${serverUrl}/changes*`, async route => {
    // The second page never arrives.
    if (!route.request().url().includes('cursor')) {
      const response = await route.fetch();
      const json = { ...(await response.json()), hasMore: true, progress: 0.4 };
      await route.fulfill({ response, json });
    }
  });
  await signIn(page, account);
  await getButton(page, 'Loading history 40%').click();
  await captureScene(page, 'sync-first');
});

test('full storage, without a connection', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await openDestination(page, 'Focus');
  await context.setOffline(true);
  await setDeviceState(page, { isStorageFailing: true });
  await getButton(page, 'Start').click();
  await getButton(page, 'Can’t save on this device').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'sync-storage');
});
