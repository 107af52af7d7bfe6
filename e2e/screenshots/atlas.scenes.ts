import { expect, getButton, openDestination, signIn, test } from '../support';
import { openDemoAccount } from './demoAccount';
import { captureScene } from './scene';

test('atlas: list and entity', async ({ page }) => {
  await signIn(page, await openDemoAccount());
  await openDestination(page, 'Atlas');
  const row = page.getByTestId('entity-row').filter({ hasText: 'Ana Ruiz' });
  await expect(row).toBeVisible();
  await captureScene(page, 'atlas-list');
  await row.click();
  await captureScene(page, 'atlas-entity');
  await page.getByRole('heading', { name: 'Ana Ruiz' }).hover();
  await page.mouse.wheel(0, 500);
  await captureScene(page, 'atlas-timeline');
  await getButton(page, 'More').click();
  await captureScene(page, 'atlas-menu');
  await getButton(page, 'Edit details').click();
  await expect(page.getByLabel('Other names')).toBeVisible();
  await captureScene(page, 'atlas-edit');
});

test('atlas: empty, and a likely duplicate', async ({ page, account }) => {
  await signIn(page, account);
  await openDestination(page, 'Atlas');
  await expect(page.getByText('Your Atlas is empty')).toBeVisible();
  await captureScene(page, 'atlas-empty');
  await account.createEntity('person', 'Ann');
  await account.createEntity('person', 'Anna Featherstonehaugh-Cholmondeley');
  await account.createEntity(
    'organization',
    'International Association of Ports and Harbors',
  );
  await expect(page.getByTestId('entity-row')).toHaveCount(3);
  await captureScene(page, 'atlas-duplicate');
  await getButton(page, 'Merge').click();
  await captureScene(page, 'atlas-merge');
});

test('atlas: a long name, and no match', async ({ page, account }) => {
  const name = 'International Association of Ports and Harbors';
  await account.createEntity('organization', name);
  await account.createEntity('organization', 'Northwind');
  await signIn(page, account);
  await openDestination(page, 'Atlas');
  await page.getByLabel('Find a name').fill('zeppelin');
  await expect(page.getByText('No names match')).toBeVisible();
  await captureScene(page, 'atlas-no-match');

  await page.getByLabel('Find a name').clear();
  await getButton(page, 'Add to Atlas').click();
  await getButton(page, 'Add').click();
  await captureScene(page, 'atlas-add-error');
  await page.keyboard.press('Escape');

  await page.getByTestId('entity-row').filter({ hasText: name }).click();
  await captureScene(page, 'atlas-entity-long');
  await getButton(page, 'More').click();
  await getButton(page, 'Merge into…').click();
  await expect(page.getByRole('checkbox', { name: 'Northwind' })).toBeVisible();
  await captureScene(page, 'atlas-merge-picker');
});
