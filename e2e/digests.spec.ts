import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import { randomUUID } from 'node:crypto';
import { getPresetRange } from '../src/domain/digestRange';
import {
  addDays,
  expect,
  getButton,
  getToday,
  openDestination,
  signIn,
  test,
  type TestAccount,
} from './support';

function getNoon(date: string): string {
  return dayjs(date).hour(12).toISOString();
}

async function completeTask(
  account: TestAccount,
  title: string,
  date: string,
): Promise<void> {
  const path = `/tasks/${randomUUID()}`;
  await account.request('PUT', path, {
    title,
    updatedAt: getNoon(addDays(date, -1)),
  });
  await account.request('PATCH', path, {
    status: 'done',
    updatedAt: getNoon(date),
  });
}

async function holdMeeting(
  account: TestAccount,
  title: string,
  date: string,
): Promise<void> {
  const path = `/meetings/${randomUUID()}`;
  await account.request('PUT', path, {
    title,
    startedAt: getNoon(date),
    updatedAt: getNoon(date),
  });
  await account.request('PATCH', path, {
    durationSec: 600,
    updatedAt: new Date(),
  });
}

async function generateLastWeek(page: Page): Promise<void> {
  await getButton(page, 'New digest').first().click();
  await page.getByRole('radio', { name: 'Last week' }).click();
  await getButton(page, 'Generate').click();
}

test('Digest: last week lists its completed tasks and meetings, and no earlier ones', async ({
  page,
  account,
}) => {
  const { from, to } = getPresetRange('lastWeek', getToday());
  await completeTask(account, 'Send the budget', to);
  await completeTask(account, 'Book the venue', addDays(from, -1));
  await holdMeeting(account, 'Launch review', from);
  await holdMeeting(account, 'Kickoff', addDays(from, -1));
  await signIn(page, account);
  await openDestination(page, 'Digests');

  await generateLastWeek(page);

  await expect(getButton(page, /Send the budget/)).toBeVisible();
  await expect(getButton(page, /Launch review/)).toBeVisible();
  await expect(getButton(page, /Book the venue|Kickoff/)).toHaveCount(0);
});

test('a digest requested offline waits, and notifies when it is ready', async ({
  page,
  context,
  account,
}) => {
  const { from } = getPresetRange('lastWeek', getToday());
  await completeTask(account, 'Send the budget', from);
  await signIn(page, account);
  await openDestination(page, 'Digests');
  await expect(page.getByText('No digests yet')).toBeVisible();
  await context.setOffline(true);

  await generateLastWeek(page);
  await expect(
    page.getByRole('heading', { name: 'Waiting for connection' }),
  ).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() =>
      page.evaluate(
        () => window.daymarkDevice.getState().displayedNotifications,
      ),
    )
    .toMatchObject([{ title: 'Your digest is ready' }]);
});

test('a third digest on the free plan opens the paywall', async ({
  page,
  account,
}) => {
  const range = getPresetRange('thisWeek', getToday());
  await account.request('POST', '/digests', { id: randomUUID(), ...range });
  await account.request('POST', '/digests', { id: randomUUID(), ...range });
  await signIn(page, account);
  await openDestination(page, 'Digests');
  await expect(page.getByText('2 of 2 digests used this month')).toBeVisible();

  await getButton(page, 'New digest').click();

  await expect(getButton(page, /Restore purchases/)).toBeVisible();
});
