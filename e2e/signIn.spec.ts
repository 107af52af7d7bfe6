import type { Page } from '@playwright/test';
import { readSignInMail } from '../dev/testAccount';
import type { Session } from '../src/api/schema.gen';
import {
  createAccount,
  createEmail,
  expect,
  getButton,
  getToday,
  openDestination,
  openLink,
  serverUrl,
  signIn,
  test,
} from './support';
import { getEditor } from './support/note';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Continue with email').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  return readSignInMail(serverUrl, email);
}

async function expectEmptyWorkspace(page: Page) {
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await openDestination(page, 'Tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await openDestination(page, 'Atlas');
  await expect(page.getByText('Your Atlas is empty')).toBeVisible();
  await openDestination(page, 'Today');
  await expect(getEditor(page)).toHaveText('');
}

test('Fresh account: the note, Tasks and Atlas are empty after sign-in with a code', async ({
  page,
}) => {
  await page.goto('/');
  const { code } = await requestCode(page, createEmail());

  await page.getByRole('textbox', { name: 'Code' }).fill(code);

  await expectEmptyWorkspace(page);
});

test('a second account sees none of the first one’s data', async ({
  page,
  account,
}) => {
  await account.createTask({ title: 'Sign the lease' });
  await account.createEntity('person', 'Ana Ruiz');
  await account.saveNote(getToday(), '<p>A private line</p>');

  await signIn(page, await createAccount());

  await expectEmptyWorkspace(page);
});

test('a wrong code is refused, and the link in the same mail still signs in', async ({
  page,
}) => {
  await page.goto('/');
  const { code, token } = await requestCode(page, createEmail());

  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await openLink(page, `daymark://sign-in?token=${token}`);

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a shortcut waits through sign-in', async ({ page }) => {
  await page.goto('/?link=daymark://new-task');

  await getButton(page, 'Sign in with Apple').click();

  await expect(page.getByRole('dialog', { name: 'New task' })).toBeVisible();
});

test('a revoked session returns to sign-in and keeps its unsent edits', async ({
  page,
  context,
  account,
}) => {
  await account.createTask({ title: 'Sign the lease' });
  await signIn(page, account);
  await openDestination(page, 'Tasks');
  await expect(page.getByTestId('task-row')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Sign the lease' }).click();
  await expect(page.getByText('All done')).toBeVisible();
  const sessions = await account.request<Session[]>('GET', '/sessions');
  await account.request(
    'DELETE',
    `/sessions/${sessions.find(session => !session.isCurrent)?.id}`,
  );

  await context.setOffline(false);
  await expect(page.getByText('You were signed out.')).toBeVisible();
  const { code } = await requestCode(page, account.email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);

  await expect
    .poll(async () => (await account.getChanges()).tasks[0].status)
    .toBe('done');
});

test('a device says that its account was deleted elsewhere', async ({
  page,
  account,
}) => {
  await signIn(page, account);

  await account.request('DELETE', '/me');

  await expect(page.getByText('This account was deleted')).toBeVisible();
});
