import { expect, getButton, setDeviceState, signIn, test } from '../support';
import { openSettingsPage } from '../support/settings';
import { captureScene } from './scene';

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
