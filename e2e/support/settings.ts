import type { Page } from '@playwright/test';
import { buffer } from 'node:stream/consumers';
import { getButton, openDestination } from './actions';

export async function openSettingsPage(page: Page, name: string | RegExp) {
  await openDestination(page, 'Settings');
  await getButton(page, name).click();
}

export async function confirmDialog(page: Page, label: string) {
  await getButton(page.getByRole('alertdialog'), label).click();
}

export async function importArchive(page: Page, name: string, content: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a zip').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/zip', buffer: content });
}

export async function exportArchive(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export workspace').click();
  return buffer(await (await download).createReadStream());
}
