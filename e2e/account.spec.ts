import { createHeadlessDevice } from '../test/headlessDevice';
import {
  addDays,
  createAccount,
  expect,
  getButton,
  getToday,
  openLink,
  signIn,
  test,
} from './support';
import { serverUrl } from './support/environment';
import { fetchNoteHtml, getEditor } from './support/note';
import { goOffline, goOnline } from './support/offline';
import {
  confirmDialog,
  exportArchive,
  importArchive,
  openSettingsPage,
} from './support/settings';

const ACCOUNT_PAGE = 'Account & security';
const DATA_PAGE = 'Export & import';

test('Biometric: with the lock on, a relaunch shows nothing until authentication', async ({
  page,
  account,
}) => {
  await account.saveNote(getToday(), '<p data-id="a">private line</p>');
  await account.createTask({ title: 'Private task', dueDate: getToday() });
  await signIn(page, account);
  await openSettingsPage(page, ACCOUNT_PAGE);
  await page.getByRole('switch').click();
  await expect
    .poll(async () => (await account.getChanges()).user.biometricLock)
    .toBe(true);
  await page.evaluate(() =>
    window.daymarkDevice.setState({ unlockResult: 'failed' }),
  );

  await page.reload();
  await expect(page.getByText('Not recognised')).toBeVisible();
  await openLink(page, 'daymark://tasks');
  await expect(page.locator('iframe')).toHaveCount(0);
  await expect(page.getByText('Private task')).toHaveCount(0);
  await page.evaluate(() =>
    window.daymarkDevice.setState({ unlockResult: 'success' }),
  );
  await getButton(page, 'Unlock').click();

  await expect(
    page.getByText('Private task').filter({ visible: true }),
  ).toBeVisible();
});

test('buying Pro raises the limits', async ({ page, account }) => {
  await signIn(page, account);
  await openSettingsPage(page, /^Upgrade/);

  await getButton(page, 'Subscribe to Pro').click();
  await expect(page.getByText('Pro plan')).toBeVisible();
  await getButton(page, ACCOUNT_PAGE).click();

  await expect(
    page.getByText('0 of 1,200').filter({ visible: true }),
  ).toBeVisible();
  expect((await account.getChanges()).user.plan).toBe('pro');
});

test('signing another device out returns it to sign-in', async ({
  page,
  account,
  openDevice,
}) => {
  const tablet = await openDevice(account);
  await signIn(page, account);
  await openSettingsPage(page, ACCOUNT_PAGE);
  await getButton(page, 'Signed-in devices').click();

  await getButton(page, 'Sign out Browser preview').click();
  await confirmDialog(page, 'Sign out');

  await expect(tablet.getByLabel('Email', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Sign out Browser preview')).toBeHidden();
});

test('deleting the account ends its sessions, and the address starts afresh', async ({
  page,
  account,
}) => {
  await account.saveNote(getToday(), '<p data-id="a">to be erased</p>');
  await signIn(page, account);
  await expect(getEditor(page)).toHaveText('to be erased');
  await openSettingsPage(page, ACCOUNT_PAGE);

  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete everything');

  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('');
  await expect(account.getChanges()).rejects.toThrow('401');
  await signIn(page, account);
  await expect(getEditor(page)).toHaveText('');
});

test("a deleted account's other device removes its copy when it reconnects", async ({
  account,
}) => {
  await account.createTask({ title: 'Private task' });
  const tablet = createHeadlessDevice(serverUrl);
  await tablet.signIn(account);
  await tablet.sync();
  const listAccountKeys = async () =>
    (await tablet.platform.storage.getAllKeys()).filter(key =>
      key.includes(account.user.id),
    );
  await expect.poll(listAccountKeys).not.toEqual([]);
  tablet.controls.setOnline(false);
  await account.request('DELETE', '/me');

  tablet.controls.setOnline(true);

  await expect.poll(listAccountKeys).toEqual([]);
  await tablet.close();
});

test('signing out offline ends the session once the device is online', async ({
  page,
  account,
}) => {
  const listSessions = () => account.request<unknown[]>('GET', '/sessions');
  await signIn(page, account);
  await openSettingsPage(page, ACCOUNT_PAGE);
  await goOffline(page);
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  expect(await listSessions()).toHaveLength(2);

  await goOnline(page);

  await expect.poll(listSessions).toHaveLength(1);
});

test('an export imports into another account and skips the day that has a note', async ({
  page,
  account,
  openDevice,
}) => {
  const [earlierDate, takenDate] = [-2, -1].map(offset =>
    addDays(getToday(), offset),
  );
  await account.saveNote(
    earlierDate,
    '<h2 data-id="a">Plan</h2><p data-id="b">Ship <strong>it</strong></p>',
  );
  await account.saveNote(takenDate, '<p data-id="a">exported</p>');
  const other = await createAccount();
  const takenNote = await other.saveNote(takenDate, '<p data-id="a">mine</p>');
  await signIn(page, account);
  await openSettingsPage(page, DATA_PAGE);
  const otherPage = await openDevice(other);
  await openSettingsPage(otherPage, DATA_PAGE);

  await importArchive(otherPage, 'daymark.zip', await exportArchive(page));

  await expect(otherPage.getByText('1 note imported')).toBeVisible();
  await expect(
    otherPage.getByText('That day already has a note'),
  ).toBeVisible();
  expect(
    (await fetchNoteHtml(other, earlierDate)).replace(/ data-id="[^"]*"/g, ''),
  ).toBe('<h2>Plan</h2><p>Ship <strong>it</strong></p>');
  expect(await fetchNoteHtml(other, takenDate)).toBe(takenNote.contentHtml);
});
