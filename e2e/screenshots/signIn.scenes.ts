import { expect, getButton, test } from '../support';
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
