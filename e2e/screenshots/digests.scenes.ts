import { randomUUID } from 'node:crypto';
import type { Digest, DigestBody } from '../../src/api/schema.gen';
import { MAX_DIGEST_DAY_COUNT } from '../../src/domain/digestRange';
import {
  addDays,
  expect,
  getButton,
  getToday,
  openDestination,
  openLink,
  signIn,
  test,
} from '../support';
import { openDemoAccount } from './demoAccount';
import { captureScene } from './scene';
import { serveRecords } from './serveRecords';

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

  await account.createTask({ title: 'Water the plants' });
  await expect(getButton(page, 'Generate')).toBeEnabled();
  await context.setOffline(true);
  await getButton(page, 'Generate').click();
  await captureScene(page, 'digests-waiting');
});

test('a range that is too long', async ({ page }) => {
  await signIn(page, await openDemoAccount());
  await openDestination(page, 'Digests');
  await getButton(page, 'New digest').click();
  await captureScene(page, 'digests-range');

  const firstDay = page
    .getByRole('dialog')
    .getByRole('radio', { name: /, 1 / });
  await firstDay.click();
  for (let monthCount = 0; monthCount < 4; monthCount += 1) {
    await getButton(page.getByRole('dialog'), 'Previous month').click();
  }
  await firstDay.click();
  await captureScene(page, 'digests-too-long');
});

const EMPTY_BODY: DigestBody = {
  noteCount: 0,
  doneCount: 0,
  meetingCount: 0,
  openCount: 0,
  days: [],
  doneTasks: [],
  meetings: [],
  keyEntities: [],
  openTasks: [],
};

function buildDigest(dayCount: number, fields: Partial<Digest>): Digest {
  return {
    id: randomUUID(),
    from: addDays(getToday(), 1 - dayCount),
    to: getToday(),
    processState: 'done',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

test('each status of a digest, and the monthly limit', async ({
  page,
  account,
}) => {
  const days = Array.from({ length: MAX_DIGEST_DAY_COUNT }, (_, index) => ({
    date: addDays(getToday(), index + 1 - MAX_DIGEST_DAY_COUNT),
    noteCount: 1,
    doneCount: (index * 3) % 7,
    meetingCount: index % 3,
  }));
  const title =
    'Send the revised mooring agreement to the port authority and both terminal operators';
  const digests = {
    generating: buildDigest(7, { processState: 'pending' }),
    failed: buildDigest(14, { processState: 'failed' }),
    quiet: buildDigest(1, { body: EMPTY_BODY }),
    quarter: buildDigest(MAX_DIGEST_DAY_COUNT, {
      body: {
        ...EMPTY_BODY,
        days,
        noteCount: 92,
        doneCount: 273,
        meetingCount: 91,
        doneTasks: [{ id: randomUUID(), title, date: getToday() }],
      },
    }),
  };
  await serveRecords(page, 'digests', Object.values(digests));
  await account.request('POST', '/dev/usage', {
    email: account.email,
    meetingMinutes: 0,
    digests: 2,
  });
  await signIn(page, account);
  await openDestination(page, 'Digests');
  await captureScene(page, 'digests-statuses');
  await getButton(page, 'New digest').click();
  await captureScene(page, 'digests-limit');

  for (const [name, { id }] of Object.entries(digests)) {
    await openLink(page, `daymark://digest/${id}`);
    await captureScene(page, `digests-${name}`);
  }
});
