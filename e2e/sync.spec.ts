import type { Page } from '@playwright/test';
import type { Digest } from '../src/api';
import { addDays, expect, getButton, getToday, signIn, test } from './support';
import {
  createCheckboxTask,
  expectSavedText,
  getEditor,
  typeInNote,
} from './support/note';
import { expectUnsentCount, goOffline, goOnline } from './support/offline';

function expectLines(page: Page, lines: string[]) {
  return expect(getEditor(page).locator('p')).toHaveText(lines);
}

async function typeOffline(page: Page, text: string) {
  await goOffline(page);
  await typeInNote(page, text);
  await expectUnsentCount(page, 1);
}

test('Offline note: an edit survives a restart and reaches the second device', async ({
  page,
  account,
  openDevice,
}) => {
  await signIn(page, account);
  const tablet = await openDevice(account);
  await typeOffline(page, 'written in airplane mode');

  await page.reload();
  await expectLines(page, ['written in airplane mode']);
  await expectUnsentCount(page, 1);
  await goOnline(page);

  await expectLines(tablet, ['written in airplane mode']);
  await expect(getButton(page, /unsent change/)).toBeHidden();
});

test("two offline devices that each start today's note keep both lines", async ({
  page,
  account,
  openDevice,
}) => {
  await signIn(page, account);
  const tablet = await openDevice(account);
  await typeOffline(page, 'alpha');
  await typeOffline(tablet, 'beta');

  await Promise.all([goOnline(page), goOnline(tablet)]);

  for (const device of [page, tablet]) {
    await expect
      .poll(async () =>
        (await getEditor(device).locator('p').allTextContents()).sort(),
      )
      .toEqual(['alpha', 'beta']);
  }
});

test('offline edits of four days all arrive after a restart', async ({
  page,
  account,
}) => {
  const dayOffsets = [0, 1, 2, 3];
  await signIn(page, account);
  await goOffline(page);
  for (const offset of dayOffsets) {
    await typeInNote(page, `entry ${offset}`);
    await expectUnsentCount(page, offset + 1);
    await getButton(page, 'Previous day').click();
    await expect(getEditor(page)).toHaveText('');
  }

  await page.reload();
  await expectUnsentCount(page, dayOffsets.length);
  await goOnline(page);

  for (const offset of dayOffsets) {
    await expectSavedText(
      account,
      `entry ${offset}`,
      addDays(getToday(), -offset),
    );
  }
});

test('when the older edit of a line syncs last, the newer text is first and both are kept', async ({
  page,
  account,
  openDevice,
}) => {
  await account.saveNote(getToday(), '<p data-id="a">launch</p>');
  await signIn(page, account);
  const tablet = await openDevice(account);
  await expectLines(page, ['launch']);
  await expectLines(tablet, ['launch']);
  await typeOffline(page, ' older');
  await typeOffline(tablet, ' newer');

  await goOnline(tablet);
  await expectSavedText(account, 'launch newer');
  await goOnline(page);

  await expectLines(page, ['launch newer', 'launch older']);
  await expectLines(tablet, ['launch newer', 'launch older']);
});

test('a revoked session returns to sign-in and keeps its unsent edit', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await typeOffline(page, 'kept for later');
  const sessions = await account.request<{ id: string; isCurrent: boolean }[]>(
    'GET',
    '/sessions',
  );
  for (const { id } of sessions.filter(session => !session.isCurrent)) {
    await account.request('DELETE', `/sessions/${id}`);
  }

  await goOnline(page);
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await signIn(page, account);

  await expectSavedText(account, 'kept for later');
});

test('offline, a checkbox and its task follow each other, and the server agrees', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  const { noteCheckbox, taskCheckbox } = await createCheckboxTask(page);
  await goOffline(page);

  await noteCheckbox.click();
  await expect(taskCheckbox).toBeChecked();
  await taskCheckbox.click();
  await expect(noteCheckbox).not.toBeChecked();
  await taskCheckbox.click();
  await expect(noteCheckbox).toBeChecked();
  await goOnline(page);

  await expect(getButton(page, /unsent change/)).toBeHidden();
  await expect
    .poll(() => account.getChanges())
    .toMatchObject({
      tasks: [{ status: 'done' }],
      notes: [{ contentHtml: expect.stringContaining('data-checked="true"') }],
    });
});

const LOCAL_DATE = '2026-03-10';

for (const [timezoneId, localTime] of [
  ['Asia/Singapore', '07:00:00+08:00'],
  ['America/Los_Angeles', '23:30:00-07:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`writing at ${localTime} lands in the local day's note and digest`, async ({
      page,
      account,
    }) => {
      await page.clock.setSystemTime(new Date(`${LOCAL_DATE}T${localTime}`));
      await signIn(page, account);

      await typeInNote(page, 'local day');
      await expectSavedText(account, 'local day', LOCAL_DATE);
      await account.request<Digest>('POST', '/digests', {
        id: crypto.randomUUID(),
        from: LOCAL_DATE,
        to: LOCAL_DATE,
      });

      await expect
        .poll(() => account.getChanges())
        .toMatchObject({
          user: { timeZone: timezoneId },
          digests: [{ body: { noteCount: 1 } }],
        });
    });
  });
}
