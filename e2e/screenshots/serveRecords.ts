import type { Page } from '@playwright/test';
import type { Changes } from '../../src/api/schema.gen';
import { serverUrl } from '../support';

type RecordType = 'meetings' | 'documents' | 'digests' | 'imports';

/** Adds `records` to each pull, for states that the server leaves too quickly or reaches only by failing. */
export async function serveRecords<Type extends RecordType>(
  page: Page,
  type: Type,
  records: Changes[Type],
) {
  await page.route(`${serverUrl}/changes*`, async route => {
    const response = await route.fetch();
    const changes: Changes = await response.json();
    const json = { ...changes, [type]: [...changes[type], ...records] };
    await route.fulfill({ response, json });
  });
}
