import type { Page } from '@playwright/test';
import {
  addDays,
  dragRow,
  expect,
  getButton,
  getToday,
  openDestination,
  signIn,
  test,
  viewports,
  type TestAccount,
} from './support';

const title = 'Send the budget';

async function openTasks(page: Page, account: TestAccount) {
  await account.createTask({ title, dueDate: getToday() });
  await signIn(page, account);
  await openDestination(page, 'Tasks');
  return page.getByTestId('task-row').filter({ hasText: title, visible: true });
}

async function readTask(account: TestAccount) {
  return (await account.getChanges()).tasks[0];
}

test('Swipe complete: the task leaves the Day view and shows as done under the completed filter', async ({
  page,
  account,
}) => {
  const row = await openTasks(page, account);

  await dragRow(row, 0.6);

  await expect(row).toBeHidden();
  await getButton(page, 'Show completed').click();
  await expect(row.getByRole('checkbox')).toBeChecked();
  await expect.poll(() => readTask(account)).toMatchObject({ status: 'done' });
});

test('Reschedule: swiping left and picking tomorrow moves the task to tomorrow’s list', async ({
  page,
  account,
}) => {
  const row = await openTasks(page, account);

  await dragRow(row, -0.6);
  await getButton(page, 'Tomorrow').click();

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  await expect(row).toBeVisible();
  await expect
    .poll(() => readTask(account))
    .toMatchObject({ dueDate: addDays(getToday(), 1) });
});

test('one sheet adds a task with a date, urgency, project and person', async ({
  page,
  account,
}) => {
  const person = await account.createEntity('person', 'Ana Ruiz');
  await signIn(page, account);
  await openDestination(page, 'Tasks');

  await getButton(page, 'New task').click();
  await page.getByLabel('Task title').fill(title);
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('tab', { name: 'High' }).click();
  await getButton(page, /^Project/).click();
  await page.getByLabel('Find or add a name').fill('Harbor');
  await getButton(page, 'Add “Harbor”').click();
  await getButton(page, /^People/).click();
  await page.getByRole('checkbox', { name: 'Ana Ruiz' }).click();
  await getButton(page.getByRole('dialog', { name: 'People' }), 'Done').click();
  await getButton(page, 'Add').click();

  await expect(page.getByTestId('task-row')).toContainText('Harbor · Ana Ruiz');
  await expect
    .poll(() => readTask(account))
    .toMatchObject({
      title,
      dueDate: getToday(),
      urgency: 'high',
      projectId: expect.any(String),
      personIds: [person.id],
    });
});

test('a new task takes its date from the title, unless the user chose one', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await openDestination(page, 'Tasks');

  await getButton(page, 'New task').click();
  await page.getByLabel('Task title').fill('Pay rent tomorrow');
  await getButton(page, 'Add').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'New task').click();
  await page.getByLabel('Task title').fill('Pack for the trip tomorrow');
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Add').click();

  await expect
    .poll(async () =>
      Object.fromEntries(
        (
          await account.getChanges()
        ).tasks.map(task => [task.title, task.dueDate]),
      ),
    )
    .toEqual({
      'Pay rent tomorrow': addDays(getToday(), 1),
      'Pack for the trip tomorrow': getToday(),
    });
});

test('rotation and split screen keep the selected task and the text being typed', async ({
  page,
  account,
}) => {
  await page.setViewportSize(viewports.tabletLandscape);
  const row = await openTasks(page, account);
  await row.getByRole('button').click();
  const titleInput = page.getByLabel('Task title');
  await titleInput.fill('Send the rev');

  await page.setViewportSize(viewports.tabletPortrait);
  await expect(page.getByRole('tab', { name: 'Digests' })).toBeHidden();
  await page.setViewportSize(viewports.phone);
  await expect(getButton(page, 'Back')).toBeVisible();
  await page.keyboard.type('ised budget');

  await expect(titleInput).toHaveValue('Send the revised budget');
  await expect
    .poll(() => readTask(account))
    .toMatchObject({ title: 'Send the revised budget' });
});
