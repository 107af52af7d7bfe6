import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  openDestination,
  openLink,
  signIn,
  test,
  viewports,
} from './support';
import { getMeetingNotes, startRecording } from './support/meetings';
import { goOffline } from './support/offline';
import { openSettingsPage } from './support/settings';

test.use({ viewport: viewports.tabletPortrait });

/** Runs `check` with the sidebar, in half of the screen, and back in portrait. */
async function checkInEachLayout(page: Page, check: () => Promise<void>) {
  for (const viewport of [
    viewports.tabletLandscape,
    { width: 590, height: 820 },
    viewports.tabletPortrait,
  ]) {
    await page.setViewportSize(viewport);
    const sidebarWordmark = page.getByText('Daymark', { exact: true });
    await expect(sidebarWordmark).toBeVisible({
      visible: viewport === viewports.tabletLandscape,
    });
    await check();
  }
}

test('the Sync sheet stays open', async ({ page, account }) => {
  await signIn(page, account);
  await openDestination(page, 'Focus');
  await goOffline(page);
  await getButton(page, 'Start').click();

  await getButton(page, '1 unsent change').click();

  await checkInEachLayout(page, () =>
    expect(page.getByRole('dialog', { name: 'Sync' })).toBeInViewport({
      ratio: 0.99,
    }),
  );
});

test('a half-typed task is kept', async ({ page, account }) => {
  await signIn(page, account);
  await openLink(page, 'daymark://new-task');
  const title = page.getByRole('dialog').getByRole('textbox');

  await title.fill('Call the ban');

  await checkInEachLayout(page, async () => {
    await expect(title).toHaveValue('Call the ban');
    await expect(title).toBeInViewport();
  });
});

test('a recording keeps its notes and a half-typed title', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await startRecording(page, Buffer.from('audio'));
  await getMeetingNotes(page).click();
  await page.keyboard.type('ask about the cate');
  await getButton(page, 'More').click();
  await getButton(page, 'Rename').click();
  const title = page.getByRole('textbox', { name: 'Title' });

  await title.fill('Lease rene');

  await checkInEachLayout(page, async () => {
    await expect(title).toHaveValue('Lease rene');
    await expect(title).toBeInViewport();
    await expect(getMeetingNotes(page)).toHaveText('ask about the cate');
  });
});

test('a digest’s chosen range is kept', async ({ page, account }) => {
  await signIn(page, account);
  await openDestination(page, 'Digests');
  await getButton(page, 'New digest').first().click();
  const preset = page.getByRole('radio', { name: 'This month' });

  await preset.click();

  await checkInEachLayout(page, async () => {
    await expect(preset).toBeChecked();
    await expect(preset).toBeInViewport();
  });
});

test('a confirmation stays open', async ({ page, account }) => {
  await signIn(page, account);
  await openSettingsPage(page, 'Account & security');

  await getButton(page, 'Delete account').click();

  await checkInEachLayout(page, () =>
    expect(page.getByRole('alertdialog')).toBeInViewport({ ratio: 0.99 }),
  );
});
