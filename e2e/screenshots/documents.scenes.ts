import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  openDestination,
  openLink,
  signIn,
  test,
  type TestAccount,
} from '../support';
import {
  chooseAddAction,
  createPagePhoto,
  drawStroke,
  supplyFile,
} from '../support/documents';
import { buildHandwriting } from '../../test/handwriting';
import { captureScene, isTablet } from './scene';

const PAGE_LINES = [
  'Harbor site visit',
  'Met Ana Ruiz about the Harbor project.',
  'I need to send her the budget by Friday.',
  'Remember to order new shelving.',
];

async function createDocument(account: TestAccount, fields: object) {
  const id = crypto.randomUUID();
  await account.request('PUT', `/documents/${id}`, {
    kind: 'shared',
    updatedAt: new Date(),
    ...fields,
  });
  return id;
}

async function uploadFile(account: TestAccount, fields: object, file: File) {
  const id = await createDocument(account, fields);
  const form = new FormData();
  form.append('file', file);
  await account.request('PUT', `/documents/${id}/file`, form);
}

async function openDocument(page: Page, title: RegExp) {
  const back = getButton(page, 'Back');
  if (!isTablet() && (await page.getByLabel('Title').isVisible())) {
    await back.click();
  }
  await getButton(page, title).click();
}

function createCurve(getPoint: (angle: number) => number[]) {
  return Array.from({ length: 33 }, (_, step) =>
    getPoint((step * Math.PI) / 16),
  );
}

test('documents: list and details', async ({ page, account }) => {
  const { buffer, name } = await createPagePhoto(PAGE_LINES);
  const canvasId = await createDocument(account, {
    title: 'Floor plan ideas',
    kind: 'canvas',
  });
  await account.request('POST', `/documents/${canvasId}/strokes`, {
    added: buildHandwriting(200).filter((_, index) => index % 40 < 12),
    removedIds: [],
  });
  await uploadFile(
    account,
    { title: 'Quarterly figures' },
    new File([new Uint8Array(48_000)], 'Quarterly figures.numbers'),
  );
  await createDocument(account, {
    title: 'A field guide to daylight in open-plan offices',
    text: 'A field guide to daylight in open-plan offices\nhttps://example.com/guides/daylight',
  });
  await uploadFile(
    account,
    { title: 'Harbor site visit', kind: 'photo' },
    new File([new Uint8Array(buffer)], name),
  );
  await signIn(page, account);
  await openDestination(page, 'Documents');
  await expect(page.getByText(/Met Ana Ruiz/)).toBeVisible({ timeout: 45_000 });
  await captureScene(page, 'documents-list');
  await openDocument(page, /^Harbor site visit/);
  await captureScene(page, 'documents-photo');
  await page.getByRole('textbox', { name: 'Text' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'documents-text');
  await openDocument(page, /^Quarterly figures/);
  await captureScene(page, 'documents-unread');
  await openDocument(page, /^A field guide/);
  await captureScene(page, 'documents-link');
  await openDocument(page, /^Floor plan ideas/);
  await captureScene(page, 'documents-canvas');
  await getButton(page, 'Open canvas').click();
  await captureScene(page, 'canvas-saved');
});

test('documents: empty, camera denied and offline', async ({
  page,
  account,
}) => {
  await signIn(page, account, { permissions: { camera: 'denied' } });
  await openDestination(page, 'Documents');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScene(page, 'documents-empty');
  await getButton(page, 'Add a document').click();
  await captureScene(page, 'documents-add');
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await openLink(page, 'daymark://capture');
  await captureScene(page, 'documents-camera-denied');
  await page.context().setOffline(true);
  await supplyFile(page, await createPagePhoto(PAGE_LINES), () =>
    getButton(page, 'Choose a photo').click(),
  );
  await captureScene(page, 'documents-offline');
});

test('documents: drawing', async ({ page, account }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await signIn(page, account);
  await openDestination(page, 'Documents');
  await chooseAddAction(page, 'New canvas');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await drawStroke(
    page,
    createCurve(angle => [
      180 + 100 * Math.cos(angle),
      170 + 70 * Math.sin(angle),
      0.2 + angle / 8,
    ]),
  );
  await page.getByRole('radio', { name: 'Blue' }).click();
  await drawStroke(
    page,
    createCurve(angle => [320 + angle * 50, 170 + 40 * Math.sin(angle * 2)]),
  );
  await page.getByRole('radio', { name: 'Highlighter' }).click();
  await drawStroke(
    page,
    createCurve(angle => [320 + angle * 50, 172]),
  );
  await captureScene(page, 'canvas-drawing');
});
