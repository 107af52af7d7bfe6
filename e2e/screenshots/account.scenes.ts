import type { Page } from '@playwright/test';
import type { DeviceState } from '../../dev/standIns/controls';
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
import { typeInNote } from '../support/note';
import { expectUnsentCount, goOffline, goOnline } from '../support/offline';
import {
  exportArchive,
  importArchive,
  openSettingsPage,
} from '../support/settings';
import { captureScene } from './scene';

function setDeviceState(page: Page, state: Partial<DeviceState>) {
  return page.evaluate(value => window.daymarkDevice.setState(value), state);
}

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
    await getButton(page, 'Back').click();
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

test('paywall', async ({ page, account }) => {
  await account.request('POST', '/dev/usage', {
    email: account.email,
    meetingMinutes: 120,
    digests: 1,
  });
  await signIn(page, account, { isStoreReachable: false });
  await openSettingsPage(page, /^Upgrade/);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'paywall-unreachable');

  await setDeviceState(page, {
    isStoreReachable: true,
    purchaseOutcome: 'pending',
  });
  await getButton(page, 'Try again').click();
  await captureScene(page, 'paywall');
  await getButton(page, 'Subscribe to Pro').click();
  await captureScene(page, 'paywall-pending');
  await page.evaluate(() => window.daymarkDevice.approvePendingPurchase());
  await expect(page.getByText('Current plan')).toBeVisible();
  await captureScene(page, 'paywall-subscribed');
});

test('lock', async ({ page, account }) => {
  await account.request('PATCH', '/me', { biometricLock: true });
  await signIn(page, account, { unlockResult: 'failed' });
  await page.reload();
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await captureScene(page, 'lock');
});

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
