import type { Page } from '@playwright/test';
import { scaleText } from './screenshots/scaleText';
import {
  expect,
  getButton,
  getToday,
  signIn,
  test,
  viewports,
  type TestAccount,
} from './support';
import {
  expectSavedText,
  fetchNoteHtml,
  getEditor,
  typeInNote,
} from './support/note';

const FIRST_LINE = '<p data-id="first">One</p>';
const REMOTE_LINE = '<p data-id="remote">Remote</p>';

async function openFirstLine(page: Page, account: TestAccount) {
  await account.saveNote(getToday(), FIRST_LINE);
  await signIn(page, account);
  await expect(getEditor(page)).toHaveText('One');
}

/** Drives Chromium's input method, as an Android keyboard does. */
async function createInputMethod(page: Page) {
  const session = await page.context().newCDPSession(page);
  return {
    compose: (text: string) =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    commit: (text: string) => session.send('Input.insertText', { text }),
  };
}

test('remote changes arrive during typing without moving the cursor or dropping a key', async ({
  page,
  account,
}) => {
  await openFirstLine(page, account);
  await typeInNote(page, ' two ');

  await account.saveNote(getToday(), REMOTE_LINE + FIRST_LINE, FIRST_LINE);
  await page.keyboard.type('three ', { delay: 30 });
  await expect(getEditor(page)).toContainText('Remote');
  await page.keyboard.type('four');

  await expectSavedText(account, 'Remote\nOne two three four');
});

test('a composed word survives a save and a remote change', async ({
  page,
  account,
}) => {
  await openFirstLine(page, account);
  await typeInNote(page, ' ');
  const inputMethod = await createInputMethod(page);

  await inputMethod.compose('wo');
  await expectSavedText(account, 'One wo');
  await account.saveNote(getToday(), REMOTE_LINE + FIRST_LINE, FIRST_LINE);
  await inputMethod.compose('wor');
  await expectSavedText(account, 'Remote\nOne wor');
  await expect(getEditor(page)).toHaveText('One wor');
  await inputMethod.commit('word');
  await expect(getEditor(page)).toContainText('Remote');
  await page.keyboard.type('!');

  await expectSavedText(account, 'Remote\nOne word!');
});

test('selecting a suggestion replaces the word being composed', async ({
  page,
  account,
}) => {
  await account.createEntity('project', 'Harbor');
  await signIn(page, account);
  await typeInNote(page, 'on ');
  const inputMethod = await createInputMethod(page);
  await inputMethod.compose('Har');

  await getButton(page, 'Harbor').click();
  await expect(getEditor(page).getByRole('link')).toBeVisible();
  await inputMethod.compose('no');
  await inputMethod.commit('now');

  await expectSavedText(account, 'on Harbor now');
});

test('an edit at the end of a 40,000-character note survives a killed WebView', async ({
  page,
  account,
}) => {
  const lines = Array.from({ length: 500 }, (_, index) =>
    `Line ${index} `.padEnd(80, 'x'),
  );
  await account.saveNote(
    getToday(),
    lines.map(line => `<p>${line}</p>`).join(''),
  );
  await signIn(page, account);
  await expect(getEditor(page)).toContainText('Line 499');
  await typeInNote(page, ' end');
  await expect(getButton(page, 'Hide keyboard')).toBeVisible();

  await page.evaluate(() => window.daymarkDevice.terminateWebViews());

  await expect(getButton(page, 'Hide keyboard')).toBeHidden();
  await expect(getEditor(page)).toContainText('x end');
  await expectSavedText(account, `${lines.join('\n')} end`);
});

test('rotation and split screen keep the editor, its text and its cursor', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await typeInNote(page, 'ad');
  await page.keyboard.press('ArrowLeft');

  await page.setViewportSize(viewports.tabletLandscape);
  await expect(page.getByRole('region', { name: 'Tasks due' })).toBeVisible();
  await page.keyboard.type('b');
  await page.setViewportSize(viewports.smallPhone);
  await expect(page.getByRole('region', { name: 'Tasks due' })).toBeHidden();
  await page.keyboard.type('c');

  await expectSavedText(account, 'abcd');
});

test('the text follows the system font scale, and the cursor stays in view', async ({
  page,
  account,
}) => {
  await account.saveNote(getToday(), '<p>Line</p>'.repeat(14));
  await signIn(page, account);
  await expect(getEditor(page)).toContainText('Line');
  await typeInNote(page, ' end');

  await scaleText(page, 2);

  await expect(getEditor(page)).toHaveCSS('font-size', '32px');
  await expect(getEditor(page).getByText('Line end')).toBeInViewport();
});

test('pasted HTML keeps its structure, runs nothing and loads nothing', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await getEditor(page).focus();

  await getEditor(page).evaluate(editor => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      `<p style="color:red">Hi<img src="/pasted.png" onerror="document.title='ran'"></p><script>document.title='ran'</script><ul><li>One</li></ul><table><tr><td>a</td><td>b</td></tr></table>`,
    );
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });

  await expectSavedText(account, 'Hi\nOne\na\tb');
  expect(await fetchNoteHtml(account)).not.toMatch(/style|script|img/);
  expect(await getEditor(page).evaluate(() => document.title)).toBe('Daymark');
  expect(requestedUrls.filter(url => url.includes('pasted.png'))).toEqual([]);
});

test('the toolbar formats text and adds a link, which opens outside the note', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await typeInNote(page, 'see ');
  await getButton(page, 'Link').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('example.com');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Bulleted list').click();
  await getButton(page, 'Hide keyboard').click();
  await expect(page.getByRole('toolbar')).toBeHidden();

  await getEditor(page).getByRole('listitem').getByRole('link').click();

  await expect
    .poll(() => page.evaluate(() => window.daymarkDevice.getState().openedUrls))
    .toEqual(['https://example.com']);
});
