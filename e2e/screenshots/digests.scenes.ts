import { randomUUID } from 'node:crypto';
import type { Changes } from '../../src/api/schema.gen';
import {
  expect,
  getButton,
  getToday,
  openDestination,
  signIn,
  test,
} from '../support';
import { openDemoAccount } from './demoAccount';
import { captureScene, isTablet } from './scene';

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

test('a failed digest, and the monthly limit', async ({ page, account }) => {
  await account.request('POST', '/digests', {
    id: randomUUID(),
    from: getToday(),
    to: getToday(),
  });
  await account.request('POST', '/dev/usage', {
    email: account.email,
    meetingMinutes: 0,
    digests: 2,
  });
  await page.route('**/changes*', async route => {
    const response = await route.fetch();
    const changes: Changes = await response.json();
    const digests = changes.digests.map(digest => ({
      ...digest,
      body: null,
      processState: 'failed',
    }));
    await route.fulfill({ response, json: { ...changes, digests } });
  });
  await signIn(page, account);
  await openDestination(page, 'Digests');
  await getButton(page, /Could not be generated/).click();
  await captureScene(page, 'digests-failed');

  await getButton(page, isTablet() ? 'Close' : 'Back').click();
  await getButton(page, 'New digest').click();
  await captureScene(page, 'digests-limit');
});
