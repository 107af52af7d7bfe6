import { MAX_NOTE_HTML_LENGTH } from '../../src/domain/noteHtml';
import { expect, getButton, getToday, signIn, test } from '../support';
import { getEditor, typeInNote } from '../support/note';
import { openFilledNote } from './filledNote';
import { captureScene } from './scene';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondeley';

test('daily note', async ({ page, account }) => {
  await openFilledNote(page, account);
  await captureScene(page, 'note-content');

  await page.getByRole('button', { name: 'earlier' }).click();
  await captureScene(page, 'note-day-tasks');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await typeInNote(page, '\nAsk @Har');
  await expect(getButton(page, 'Harbor')).toBeVisible();
  await captureScene(page, 'note-autocomplete');

  await page.getByRole('button', { name: 'choose a day' }).click();
  await captureScene(page, 'note-calendar');
});

test('daily note states', async ({ page, context, account }) => {
  await signIn(page, account, {
    permissions: { calendar: 'undetermined', notifications: 'denied' },
  });
  await expect(getEditor(page)).toBeVisible();
  await captureScene(page, 'note-first-run');

  await context.setOffline(true);
  await getButton(page, 'Next day').click();
  await typeInNote(page, '⏰ 9:00 call the studio\n⏰ ');
  await getButton(page, 'Process').click();
  await expect(getButton(page, 'Waiting for connection')).toBeVisible();
  await captureScene(page, 'note-offline');
});

test('daily note tools and failure', async ({ page, account }) => {
  await account.saveNote(getToday(), '<p>Budget for the pilot</p>');
  await page.route(/\/(changes|notes)\b/, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      '"processState":"idle"',
      '"processState":"failed"',
    );
    await route.fulfill({ response, body });
  });
  await signIn(page, account);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScene(page, 'note-failed');

  await page.unrouteAll({ behavior: 'wait' });
  await typeInNote(page, '\n');
  await getButton(page, 'Table').click();
  await expect(getButton(page, 'Add row')).toBeVisible();
  for (const text of ['Phase', 'Cost', 'Pilot']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Tab');
  }
  await captureScene(page, 'note-table');

  await getButton(page, 'Link').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('not a link');
  await getButton(page, 'Save').click();
  await captureScene(page, 'note-link');
});

test('daily note: every block, long names and the size limit', async ({
  page,
  account,
}) => {
  const person = await account.createEntity('person', LONG_NAME);
  await account.saveNote(
    getToday(),
    [
      '<h1>Quarterly planning</h1>',
      `<p>With <span data-type="mention" data-entity-id="${person.id}">${LONG_NAME}</span>.</p>`,
      '<ol><li><p>Scope</p><ul><li><p>Terminal lease and <code>API</code> access</p></li></ul></li></ol>',
      '<h3>Said</h3>',
      '<blockquote><p>Ship it <em>when it is ready</em>, not <s>in March</s>.</p></blockquote>',
      '<pre><code>make release VERSION=2.4.0</code></pre><hr><p>Next week.</p>',
    ].join(''),
  );
  await signIn(page, account);
  await expect(getEditor(page).getByRole('link')).toBeVisible();
  await captureScene(page, 'note-blocks');

  await typeInNote(page, ' ');
  await getEditor(page).evaluate((editor, length) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'x'.repeat(length));
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, MAX_NOTE_HTML_LENGTH);
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await captureScene(page, 'note-size-limit');
});

test('daily note: first sync, then processing', async ({
  page,
  context,
  account,
}) => {
  await page.route('**/changes*', () => {});
  await signIn(page, account);
  await expect(getEditor(page)).toBeVisible();
  await captureScene(page, 'note-loading');
  await context.setOffline(true);
  await captureScene(page, 'note-not-downloaded');
  await context.setOffline(false);

  await typeInNote(page, 'Need to call the studio tomorrow.');
  await getButton(page, 'Process').click();
  await expect(getButton(page, 'Processing')).toBeVisible();
  await captureScene(page, 'note-processing');
});
