import type { Session } from '../../src/api/schema.gen';
import {
  expect,
  getButton,
  openLink,
  setDeviceState,
  signIn,
  test,
} from '../support';
import { captureScene } from './scene';

test('sign-in', async ({ page, account, context }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await captureScene(page, 'signIn');

  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await context.setOffline(true);
  await getButton(page, 'Continue with email').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'signIn-offline');

  await context.setOffline(false);
  await getButton(page, 'Continue with email').click();
  await page.getByRole('textbox', { name: 'Code' }).fill('123');
  await getButton(page, 'Sign in').click();
  await captureScene(page, 'signIn-code');
});

test('an ended session, and a link that is being checked', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  const sessions = await account.request<Session[]>('GET', '/sessions');
  const deviceSession = sessions.find(session => !session.isCurrent);
  await account.request('DELETE', `/sessions/${deviceSession?.id}`);
  await page.goto('/');
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await page.getByLabel('Email', { exact: true }).fill('sam@');
  await getButton(page, 'Continue with email').click();
  await captureScene(page, 'signIn-expired');

  await page.route('**/auth/verify', () => {});
  await openLink(page, 'daymark://sign-in?token=pending');
  await captureScene(page, 'signIn-link');
});

test('lock', async ({ page, account }) => {
  await account.request('PATCH', '/me', { biometricLock: true });
  await signIn(page, account, { unlockResult: 'cancelled' });
  await page.goto('/');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await captureScene(page, 'lock');

  await setDeviceState(page, { unlockResult: 'failed' });
  await getButton(page, 'Unlock').click();
  await captureScene(page, 'lock-failed');
});
