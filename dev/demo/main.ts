// Fills the demo account unless it has notes. Usage: tsx dev/demo/main.ts SERVER_URL
import type { Note } from '../../src/api/schema.gen';
import { openTestAccount, TEST_LOGINS } from '../testAccount';
import { waitForServer } from '../waitUntil';
import { seedDemoAccount } from './seedDemoAccount';

async function main(serverUrl: string): Promise<void> {
  await waitForServer(serverUrl);
  const account = await openTestAccount(serverUrl, TEST_LOGINS.demo);
  const notes = await account.request<Note[]>('GET', '/notes?limit=1');
  if (notes.length === 0) {
    await seedDemoAccount(account);
  }
  await account.request('POST', '/auth/sign-out');
  console.log(
    `Test logins: ${TEST_LOGINS.demo} (demo data), ${TEST_LOGINS.empty} (empty)`,
  );
}

main(process.argv[2]);
