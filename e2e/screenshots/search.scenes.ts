import { expect, openDestination, signIn, test } from '../support';
import { openDemoAccount } from './demoAccount';
import { captureScene } from './scene';

test('search', async ({ page }) => {
  await signIn(page, await openDemoAccount());
  await openDestination(page, 'Search');
  await captureScene(page, 'search-start');
  await page.getByLabel('Search everything').fill('harbro');
  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await page.getByLabel('Search everything').fill('harbor budg');
  await captureScene(page, 'search-results');
  await page.getByLabel('Search everything').fill('zeppelin');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScene(page, 'search-none');
});

test('search: first sync, loading and offline', async ({
  page,
  context,
  account,
}) => {
  await page.route('**/changes*', () => {});
  await signIn(page, account);
  await openDestination(page, 'Search');
  await page.getByLabel('Search everything').fill('harbor');
  await captureScene(page, 'search-loading');
  await context.setOffline(true);
  await expect(page.getByText('Not on this device yet')).toBeVisible();
  await captureScene(page, 'search-not-downloaded');
});
