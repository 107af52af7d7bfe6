import { expect, getButton, openDestination, signIn, test } from '../support';
import { openDemoAccount } from './demoAccount';
import { captureScene } from './scene';

test('digests of the demo account', async ({ page }) => {
  await signIn(page, await openDemoAccount());
  await openDestination(page, 'Digests');
  const digestRow = getButton(page, /tasks? done/).first();
  await expect(digestRow).toBeVisible();
  await captureScene(page, 'digests-list');

  await digestRow.click();
  await captureScene(page, 'digests-detail');

  await page
    .getByRole('heading', { name: 'Open items' })
    .scrollIntoViewIfNeeded();
  await captureScene(page, 'digests-detail-end');
});

test('digests of a new account', async ({ page, context, account }) => {
  await signIn(page, account);
  await openDestination(page, 'Digests');
  await captureScene(page, 'digests-empty');

  await getButton(page, 'New digest').first().click();
  await captureScene(page, 'digests-new');

  await context.setOffline(true);
  await getButton(page, 'Generate').click();
  await captureScene(page, 'digests-waiting');

  await context.setOffline(false);
  await expect(page.getByText('Nothing recorded in this period')).toBeVisible();
  await captureScene(page, 'digests-quiet');
});
