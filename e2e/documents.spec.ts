import {
  expect,
  getButton,
  getToday,
  openDestination,
  openLink,
  signIn,
  test,
  viewports,
} from './support';
import {
  chooseAddAction,
  createPagePhoto,
  drawStroke,
  getDrawing,
  supplyFile,
} from './support/documents';

test('a rotated photo of a printed page yields its people and tasks', async ({
  page,
  account,
}) => {
  const photo = await createPagePhoto([
    'Site visit',
    'Met Priya Nair at the warehouse today.',
    'I need to order new shelving by Friday.',
  ]);
  await signIn(page, account);

  await supplyFile(page, photo, () => openLink(page, 'daymark://capture'));

  await expect(page.getByRole('textbox', { name: 'Text' })).toHaveValue(
    /Met Priya Nair at the warehouse/,
    { timeout: 45_000 },
  );
  await expect(getButton(page, 'Priya Nair')).toBeVisible();
  await expect(getButton(page, /^Order new shelving/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo, / })).toBeVisible();
});

test('a file added offline survives a restart, then uploads and is read', async ({
  page,
  account,
}) => {
  const file = {
    name: 'Minutes.TXT',
    mimeType: 'text/plain',
    buffer: Buffer.from('\ufeffCalled Tomás Vidal.\r\n'),
  };
  await signIn(page, account);
  await openDestination(page, 'Documents');
  await page.route('**/documents/**', route => route.abort());
  await supplyFile(page, file, () => chooseAddAction(page, 'Choose a file'));
  await expect(
    page.getByRole('status').getByText('Waiting for connection'),
  ).toBeVisible();

  await page.reload();
  await page.unrouteAll();
  await expect(page.getByRole('tab', { name: 'Atlas' })).toBeVisible();
  await openDestination(page, 'Documents');

  await expect(getButton(page, /^Minutes.*Called Tomás Vidal/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.daymarkDevice.listFiles()))
    .toEqual([]);
});

test('text shared before sign-in becomes a document, and its task reaches the widget', async ({
  page,
  account,
}) => {
  const text = 'Need to renew the parking permit today';
  await signIn(page, account, {
    receivedItems: [{ id: crypto.randomUUID(), kind: 'text', text }],
  });

  await expect
    .poll(() =>
      page.evaluate(
        () => window.daymarkDevice.getState().widgetSnapshot?.entries[0].small,
      ),
    )
    .toMatchObject({
      count: '1',
      lines: [{ text: expect.stringMatching(/^Renew .*parking permit/) }],
    });
  const { documents, tasks } = await account.getChanges();
  expect(documents).toMatchObject([{ kind: 'shared', text }]);
  expect(tasks).toMatchObject([{ dueDate: getToday() }]);
});

test('a canvas reopens for editing on another tablet, and for viewing on a phone', async ({
  page: phone,
  account,
  openDevice,
}) => {
  const tablet = await openDevice(account, viewports.tabletLandscape);
  await openDestination(tablet, 'Documents');
  await chooseAddAction(tablet, 'New canvas');
  await tablet.getByRole('dialog').waitFor({ state: 'detached' });
  await drawStroke(tablet, [
    [60, 60, 0.2],
    [120, 80, 0.9],
    [200, 60],
  ]);
  await drawStroke(tablet, [
    [60, 140],
    [120, 150],
    [200, 140],
  ]);
  await drawStroke(
    tablet,
    [
      [300, 60],
      [320, 90],
      [340, 120],
    ],
    'mouse',
  );
  await expect(getDrawing(tablet).locator('path')).toHaveCount(2);

  const otherTablet = await openDevice(account, viewports.tabletLandscape);
  await openDestination(otherTablet, 'Documents');
  await getButton(otherTablet, /^Canvas, /).click();
  await getButton(otherTablet, 'Open canvas').click();
  await expect(getDrawing(otherTablet).locator('path')).toHaveCount(2);
  await otherTablet.getByRole('radio', { name: 'Eraser' }).click();
  await drawStroke(otherTablet, [
    [120, 120],
    [120, 140],
    [120, 180],
  ]);

  await expect(getDrawing(tablet).locator('path')).toHaveCount(1);
  const { documents, strokes } = await account.getChanges();
  expect(strokes[0].points).toContain(0.9);
  await signIn(phone, account);
  await openLink(phone, `daymark://document/${documents[0].id}`);
  await getButton(phone, 'Open canvas').click();
  await expect(getDrawing(phone).locator('path')).toHaveCount(1);
  await expect(phone.getByRole('radio', { name: 'Pen' })).toHaveCount(0);
});
