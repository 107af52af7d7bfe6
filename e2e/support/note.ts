import { expect, type Locator, type Page } from '@playwright/test';
import type { TestAccount } from '../../dev/testAccount';
import { getToday } from '../../src/domain/calendarDate';
import { convertNoteToText } from '../../src/domain/noteHtml';
import { getButton } from './actions';

/** The editable text of the frontmost editor whose label is `label`. */
export function getEditor(page: Page, label = 'Daily note'): Locator {
  return page
    .locator(`iframe[title="${label}"]`)
    .last()
    .contentFrame()
    .locator('[role="textbox"][contenteditable="true"]');
}

/** Types at the end of the daily note; "\n" presses Enter. */
export async function typeInNote(page: Page, text: string): Promise<void> {
  await getEditor(page).press('ControlOrMeta+End');
  await page.keyboard.type(text);
}

/** Presses Process and waits for the result. */
export async function processNote(page: Page): Promise<void> {
  await getButton(page, 'Process').click();
  await expect(getButton(page, 'Processed')).toBeVisible();
}

/** The server's HTML of the note of `date`. */
export async function fetchNoteHtml(
  account: TestAccount,
  date = getToday(),
): Promise<string> {
  const { notes } = await account.getChanges();
  return notes.find(note => note.date === date)?.contentHtml ?? '';
}

/** Waits until the server's note of `date` reads `text`, with one line for each block. */
export async function expectSavedText(
  account: TestAccount,
  text: string,
  date = getToday(),
): Promise<void> {
  await expect
    .poll(async () => convertNoteToText(await fetchNoteHtml(account, date)))
    .toBe(text);
}

/** Writes and processes one checkbox, and returns it with the checkbox of its task. */
export async function createCheckboxTask(page: Page) {
  await typeInNote(page, '[] Book the venue');
  await processNote(page);
  const noteCheckbox = getEditor(page).getByRole('checkbox');
  const taskCheckbox = page
    .getByRole('region', { name: 'From this note' })
    .getByRole('checkbox');
  return { noteCheckbox, taskCheckbox };
}
