import type { Page } from '@playwright/test';
import { buildFiveYearWorkspace } from '../test/fiveYearWorkspace';
import {
  addDays,
  expect,
  getButton,
  getToday,
  openDestination,
  signIn,
  test,
} from './support';
import { getEditor } from './support/note';

const MAX_MOUNTED_ROW_COUNT = 60;

async function openSearchResult(page: Page, query: string) {
  await openDestination(page, 'Search');
  await page.getByLabel('Search everything').fill(query);
  await page.getByTestId('search-result').first().click();
}

test('a merge on one device and an offline link on another leave no dangling id', async ({
  page,
  context,
  account,
  openDevice,
}) => {
  await account.createEntity('person', 'Ana');
  const survivor = await account.createEntity('person', 'Ana Ruiz');
  await account.createTask({ title: 'Send the budget' });
  await signIn(page, account);
  await openDestination(page, 'Tasks');
  await page.getByTestId('task-row').getByRole('button').click();
  await context.setOffline(true);

  const otherDevice = await openDevice(account);
  await openDestination(otherDevice, 'Atlas');
  await getButton(otherDevice, 'Merge').click();
  await getButton(otherDevice.getByRole('alertdialog'), 'Merge').click();
  await expect
    .poll(async () => (await account.getChanges()).entities)
    .toHaveLength(1);
  await getButton(page, /^People/).click();
  await page.getByRole('checkbox', { name: 'Ana', exact: true }).click();
  await getButton(page, 'Done').click();
  await context.setOffline(false);

  await expect
    .poll(async () => (await account.getChanges()).tasks[0].personIds)
    .toEqual([survivor.id]);
  await expect(getButton(page, /^People/)).toContainText('Ana Ruiz');
});

test('search finds a person despite a typo, and the timeline opens the note', async ({
  page,
  account,
}) => {
  const date = addDays(getToday(), -3);
  await account.createEntity('person', 'Tomás Ferreira');
  await account.saveNote(date, '<p>Tomás Ferreira likes the new plan.</p>');
  await account.processNote(date);
  await signIn(page, account);

  await openSearchResult(page, 'tomas fereira');
  await getButton(page, /likes the new plan/).click();

  await expect(getEditor(page)).toContainText('likes the new plan');
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('heading', { name: 'Tomás Ferreira' }),
  ).toBeVisible();
});

test('a rename reaches the server with the old name as an alias', async ({
  page,
  account,
}) => {
  await account.createEntity('project', 'Harbor');
  await signIn(page, account);
  await openDestination(page, 'Atlas');
  await page.getByTestId('entity-row').click();

  await getButton(page, 'More').click();
  await getButton(page, 'Edit details').click();
  await expect(getButton(page, 'Edit details')).toBeHidden();
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Dockside');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await account.getChanges()).entities)
    .toMatchObject([{ name: 'Dockside', aliases: ['Harbor'] }]);
});

test('with five years of data, lists mount only the rows near the viewport', async ({
  page,
  account,
}) => {
  const { notes, tasks, entities, mentions } = buildFiveYearWorkspace(
    getToday(),
  );
  // Added to the first pull, because writing them through the API takes a minute.
  await page.route(
    url => url.pathname === '/changes' && !url.searchParams.get('cursor'),
    async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), notes, tasks, entities, mentions },
      });
    },
  );
  await signIn(page, account);
  const expectFewRows = async (testId: string) => {
    await expect(page.getByTestId(testId).nth(5)).toBeVisible({
      timeout: 45_000,
    });
    expect(await page.getByTestId(testId).count()).toBeLessThan(
      MAX_MOUNTED_ROW_COUNT,
    );
  };

  await openDestination(page, 'Tasks');
  await getButton(page, 'Show completed').click();
  await expectFewRows('task-row');
  await openDestination(page, 'Atlas');
  await expectFewRows('entity-row');
  await openDestination(page, 'Search');
  await page.getByLabel('Search everything').fill('ba');
  await expectFewRows('search-result');
  expect(await page.getByTestId(/^(task|entity)-row$/).count()).toBeLessThan(
    2 * MAX_MOUNTED_ROW_COUNT,
  );
});
