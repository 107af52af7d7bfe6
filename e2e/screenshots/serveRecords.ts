import type { Page } from '@playwright/test';
import type { Changes } from '../../src/api/schema.gen';
import { serverUrl } from '../support';

/** Makes each pull return `records`, for states that the server leaves too quickly or reaches only by failing. */
export async function serveRecords(page: Page, records: Partial<Changes>) {
  await page.route(`${serverUrl}/changes*`, async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...records };
    await route.fulfill({ response, json });
  });
}
