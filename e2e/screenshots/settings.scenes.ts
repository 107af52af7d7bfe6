import { randomUUID } from 'node:crypto';
import {
  addDays,
  expect,
  getButton,
  getToday,
  openDestination,
  serverUrl,
  signIn,
  test,
} from '../support';
import { goOffline, goOnline } from '../support/offline';
import {
  exportArchive,
  importArchive,
  openSettingsPage,
} from '../support/settings';
import { captureScene, isTablet } from './scene';
import { serveRecords } from './serveRecords';

test('settings', async ({ page, account }) => {
  await account.request('POST', '/dev/usage', {
    email: account.email,
    meetingMinutes: 84,
    digests: 2,
  });
  await signIn(page, account, { permissions: { notifications: 'denied' } });
  await openDestination(page, 'Settings');
  await captureScene(page, 'settings');

  for (const name of ['Notifications', 'Appearance']) {
    await getButton(page, new RegExp(`^${name}`)).click();
    await captureScene(page, `settings-${name.toLowerCase()}`);
    if (!isTablet()) {
      await getButton(page, 'Back').click();
    }
  }
  await getButton(page, 'Account & security').click();
  await captureScene(page, 'settings-account');
  await getButton(page, 'Delete account').click();
  await captureScene(page, 'settings-delete');
  await getButton(page, 'Cancel').click();

  await goOffline(page);
  await getButton(page, 'Signed-in devices').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene(page, 'settings-devices-offline');
  await goOnline(page);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('This device')).toBeVisible();
  await captureScene(page, 'settings-devices');
});

test('export and import', async ({ page, account }) => {
  for (const offset of [-1, -2]) {
    await account.saveNote(addDays(getToday(), offset), '<p>Plan the week</p>');
  }
  await signIn(page, account);
  await openSettingsPage(page, 'Export & import');
  await importArchive(page, 'journal.zip', Buffer.from('not an archive'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'settings-import-refused');

  await importArchive(page, 'daymark.zip', await exportArchive(page));
  await expect(page.getByText(/files skipped/)).toBeVisible();
  await captureScene(page, 'settings-import');
});

test('a subscriber, and devices that are loading', async ({
  page,
  account,
}) => {
  await account.setPlan('pro');
  await signIn(page, account);
  await openSettingsPage(page, 'Account & security');
  await captureScene(page, 'settings-subscriber');

  await page.route(`${serverUrl}/sessions`, () => {});
  await getButton(page, 'Signed-in devices').click();
  await captureScene(page, 'settings-devices-loading');
});

test('a running import, and an export without a connection', async ({
  page,
  context,
  account,
}) => {
  await serveRecords(page, 'imports', [
    {
      id: randomUUID(),
      processState: 'pending',
      totalCount: 1200,
      importedCount: 480,
      skippedCount: 0,
      skippedFiles: [],
      createdAt: new Date().toISOString(),
    },
  ]);
  await signIn(page, account);
  await openSettingsPage(page, 'Export & import');
  await expect(page.getByText('Importing notes')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Export workspace').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'settings-import-running');
});
