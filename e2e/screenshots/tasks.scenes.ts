import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  addDays,
  dragRow,
  expect,
  getButton,
  getToday,
  openDestination,
  openLink,
  signIn,
  test,
} from '../support';
import { openDemoAccount } from './demoAccount';
import { captureScene, isTablet } from './scene';

/** Excludes the rows of the covered Today tab, which lists the tasks due on a tablet. */
function getTaskRows(page: Page): Locator {
  return page.getByTestId('task-row').filter({ has: page.getByRole('button') });
}

test('tasks: views', async ({ page }) => {
  await signIn(page, await openDemoAccount());
  await openDestination(page, 'Tasks');
  await expect(getTaskRows(page).last()).toBeVisible();
  await captureScene(page, 'tasks-day');
  await page.getByRole('tab', { name: 'Urgency' }).click();
  await captureScene(page, 'tasks-urgency');
  await page.getByRole('tab', { name: 'Project' }).click();
  await captureScene(page, 'tasks-project');
  await getButton(page, 'Show completed').click();
  await captureScene(page, 'tasks-completed');
  await getButton(page, 'Show open tasks').click();
  await getTaskRows(page).getByRole('button').first().click();
  await captureScene(page, 'tasks-detail');
  await getButton(page, /^People/).click();
  await captureScene(page, 'tasks-people');
});

test('tasks: empty, and a new task', async ({ page, account }) => {
  await signIn(page, account);
  await openDestination(page, 'Tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await captureScene(page, 'tasks-empty');
  await account.createEntity('project', 'Harbor');
  await getButton(page, 'New task').click();
  await page.getByLabel('Task title').fill('Book the Harbor venue');
  await captureScene(page, 'tasks-new');
  await getButton(page, 'Add').click();
  await getTaskRows(page).getByRole('checkbox').click();
  await expect(page.getByText('All done')).toBeVisible();
  await captureScene(page, 'tasks-all-done');
  await openLink(page, `daymark://task/${randomUUID()}`);
  await expect(page.getByText('This task is gone')).toBeVisible();
  await captureScene(page, 'tasks-missing');
});

test('tasks: long names and swipes', async ({ page, account }) => {
  const project = await account.createEntity(
    'project',
    'Harbor passenger terminal redevelopment, phase two',
  );
  const person = await account.createEntity(
    'person',
    'Maximiliane Featherstonehaugh-Cholmondeley',
  );
  await account.createTask({
    title:
      'Collect every outstanding signature for the terminal lease and send the scanned copies to the port authority',
    dueDate: addDays(getToday(), -2),
    urgency: 'high',
    projectId: project.id,
    personIds: [person.id],
  });
  await account.createTask({
    title: 'Water the plants',
    dueDate: getToday(),
    urgency: 'low',
  });
  await signIn(page, account);
  await openDestination(page, 'Tasks');
  const row = getTaskRows(page).filter({ hasText: 'Water the plants' });
  await dragRow(row, -0.5, { isReleased: false });
  await captureScene(page, 'tasks-swipe');
  await page.mouse.up();
  await captureScene(page, 'tasks-reschedule');
  await getButton(page, 'Tomorrow').click();
  await getTaskRows(page).getByRole('button').first().click();
  await captureScene(page, 'tasks-detail-long');
});

test('menu', async ({ page, account }) => {
  await signIn(page, account);
  if (!isTablet()) {
    await getButton(page, 'Menu').click();
    await captureScene(page, 'menu');
  }
});
