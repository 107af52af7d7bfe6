import { seedDemoAccount } from '../../dev/demo/seedDemoAccount';
import { openTestAccount } from '../../dev/testAccount';
import { getToday, serverUrl, test, type TestAccount } from '../support';

/** One account for each worker, because a new sign-in link replaces the previous one. */
const MAILBOXES = ['maya', 'noor', 'ivy', 'lena'];

/** The demo workspace, seeded once a day and shared between scenes, which must not change it. */
export async function openDemoAccount(): Promise<TestAccount> {
  const email = `${MAILBOXES[test.info().parallelIndex]}@daymark.example`;
  const account = await openTestAccount(serverUrl, email);
  const { notes, digests } = await account.getChanges();
  // The digest is the last record that the seed writes.
  if (digests.length > 0 && notes.some(note => note.date === getToday())) {
    return account;
  }
  await account.request('DELETE', '/me');
  const newAccount = await openTestAccount(serverUrl, email);
  await seedDemoAccount(newAccount);
  return newAccount;
}
