import { expect, type Page } from '@playwright/test';
import { previewUrl } from './environment';

/** Cuts the device's network. The app's own files still load, as an installed app's do. */
export async function goOffline(page: Page): Promise<void> {
  // Chromium treats a fulfilled page as public, and would block its requests to loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${previewUrl}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** Waits until the indicator counts `count` writes, which have then been queued. */
export async function expectUnsentCount(page: Page, count: number) {
  await expect(
    page.getByRole('button', { name: `${count} unsent change` }),
  ).toBeVisible();
}
