import type { Page, Route } from '@playwright/test';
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
  supplyFile,
} from '../support/documents';
import { buildDocument } from '../../test/builders';
import { buildHandwriting } from '../../test/handwriting';
import { captureScene, isTablet } from './scene';
import { serveRecords } from './serveRecords';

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
  await getButton(page, title).first().click();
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
  await expect(getButton(page, /Met Ana Ruiz/)).toBeVisible({
    timeout: 45_000,
  });
  await captureScene(page, 'documents-list');
  await openDocument(page, /^Harbor site visit/);
  await captureScene(page, 'documents-photo');
  await page.getByRole('textbox', { name: 'Text' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'documents-text');
  await openDocument(page, /^Quarterly figures/);
  await captureScene(page, 'documents-unread');
  await getButton(page, 'More').click();
  await captureScene(page, 'documents-menu');
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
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
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await openLink(page, 'daymark://capture');
  await captureScene(page, 'documents-camera-denied');
  await page.context().setOffline(true);
  await supplyFile(page, await createPagePhoto(PAGE_LINES), () =>
    getButton(page, 'Choose a photo').click(),
  );
  await captureScene(page, 'documents-offline');
});

test('documents: uploading, refused and being read', async ({
  page,
  account,
}) => {
  const reading = buildDocument({
    title: 'Site photo',
    kind: 'photo',
    processState: 'pending',
    file: {
      name: 'site.jpg',
      mimeType: 'image/jpeg',
      byteCount: 1000,
      hasThumbnail: false,
    },
  });
  await serveRecords(page, 'documents', [reading]);
  await signIn(page, account);
  await openDestination(page, 'Documents');
  const pendingUpload = new Promise<Route>(resolve =>
    page.route('**/documents/*/file', route =>
      route.request().method() === 'PUT' ? resolve(route) : route.abort(),
    ),
  );
  const file = {
    name: 'Lease.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(2_500_000),
  };
  await supplyFile(page, file, () => chooseAddAction(page, 'Choose a file'));
  const upload = await pendingUpload;
  await captureScene(page, 'documents-uploading');

  const response = await upload.fetch();
  const json = { code: 'too_large', message: '', requestId: '' };
  await upload.fulfill({ response, status: 413, json });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'documents-refused');

  await openLink(page, `daymark://document/${reading.id}`);
  await expect(
    page.getByText('The image couldn’t be loaded.').last(),
  ).toBeVisible();
  await captureScene(page, 'documents-reading');
});
