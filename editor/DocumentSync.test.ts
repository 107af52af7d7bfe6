/** @jest-environment jsdom */
import {
  AUTOSAVE_IDLE_MS,
  AUTOSAVE_MAX_DELAY_MS,
} from '../src/components/richText/EditSession';
import { MAX_NOTE_HTML_LENGTH } from '../src/domain/noteHtml';
import { EditorHarness } from './EditorHarness';

const createHtml = (textsById: Record<string, string>) =>
  Object.entries(textsById)
    .map(([id, text]) => `<p data-id="${id}">${text}</p>`)
    .join('');

const ORIGINAL = createHtml({ a: 'One' });
const REMOTE = createHtml({ r: 'Remote', a: 'One' });

function waitForAutosave(harness: EditorHarness) {
  harness.deliverMessages();
  jest.advanceTimersByTime(AUTOSAVE_IDLE_MS);
  harness.deliverMessages();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  test('saves once, a second after the last keystroke', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.typeText('!');
    harness.deliverMessages();
    jest.advanceTimersByTime(AUTOSAVE_IDLE_MS - 1);
    harness.typeText('?');

    waitForAutosave(harness);

    expect(harness.saves).toMatchObject([
      { baseHtml: ORIGINAL, contentHtml: createHtml({ a: 'One!?' }) },
    ]);
  });

  test('saves during typing without a pause', () => {
    const harness = new EditorHarness(ORIGINAL);

    for (
      let elapsedMs = 0;
      elapsedMs < AUTOSAVE_MAX_DELAY_MS;
      elapsedMs += 500
    ) {
      harness.typeText('x');
      harness.deliverMessages();
      jest.advanceTimersByTime(500);
    }

    expect(harness.saves).toHaveLength(1);
  });

  test('opening a note saves nothing', () => {
    const harness = new EditorHarness(
      '<p>No id</p><table><tr><td>x</td></tr></table>',
    );

    waitForAutosave(harness);

    expect(harness.saves).toEqual([]);
  });

  test('a keystroke that crosses a document switch is saved to its own document', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.typeText('1');
    harness.deliverMessages();
    harness.typeText('2');

    harness.setStoredHtml('', 'second');
    harness.deliverMessages();

    expect(harness.saves).toEqual([
      {
        documentId: 'first',
        baseHtml: ORIGINAL,
        contentHtml: createHtml({ a: 'One1' }),
      },
      {
        documentId: 'first',
        baseHtml: createHtml({ a: 'One1' }),
        contentHtml: createHtml({ a: 'One12' }),
      },
    ]);
    expect(harness.html).toBe('');
  });

  test('undo does not reach into the previous document', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.typeText('!');
    harness.setStoredHtml(REMOTE, 'second');

    harness.runCommand('undo');

    expect(harness.html).toBe(REMOTE);
  });

  test('refuses a paste past the size limit and keeps the note', () => {
    const harness = new EditorHarness(ORIGINAL);

    harness.paste({ 'text/plain': 'word '.repeat(MAX_NOTE_HTML_LENGTH / 5) });
    harness.deliverMessages();

    expect(harness.html).toBe(ORIGINAL);
    expect(harness.requests).toEqual([{ type: 'sizeLimitReached' }]);
  });

  test('a note that a merge took past the size limit can be shortened', () => {
    const harness = new EditorHarness(
      createHtml({ a: 'x'.repeat(MAX_NOTE_HTML_LENGTH), b: 'End' }),
    );
    const { length } = harness.html;

    harness.editor.commands.deleteRange({ from: 1, to: 2 });

    expect(harness.html).toHaveLength(length - 1);
  });

  test('a box can be unchecked in a note past the size limit', () => {
    const harness = new EditorHarness(
      `<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>${'x'.repeat(
        MAX_NOTE_HTML_LENGTH,
      )}</p></li></ul>`,
    );

    document.querySelector('input')?.click();

    expect(harness.html.includes('data-checked="false"')).toBe(true);
  });
});

describe('a killed page', () => {
  const longText = 'word '.repeat(8000);

  test('keeps an unsaved edit at the end of a 40,000-character note', () => {
    const harness = new EditorHarness(createHtml({ a: longText }));
    harness.typeText('end');
    harness.deliverMessages();

    harness.restartPage();
    harness.deliverMessages();

    const expected = createHtml({ a: `${longText}end` });
    expect(harness.saves).toMatchObject([{ contentHtml: expected }]);
    expect(harness.html).toBe(expected);
  });

  test('never saves before it has loaded the note', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.restartPage();

    harness.typeText('early');
    waitForAutosave(harness);

    expect(harness.saves).toEqual([]);
    expect(harness.html).toBe(ORIGINAL);
  });
});

describe('a remote change', () => {
  test('above, below and inside the current block leaves the cursor at its text', () => {
    const harness = new EditorHarness(
      createHtml({ a: 'One', b: 'Two words', c: 'Three' }),
    );
    harness.setCursor('Two');

    harness.setStoredHtml(
      createHtml({ n: 'New', a: 'One more', b: 'Now Two words', d: 'Four' }),
    );
    harness.deliverMessages();
    harness.typeText('|');

    expect(harness.html).toBe(
      createHtml({ n: 'New', a: 'One more', b: 'Now Two| words', d: 'Four' }),
    );
  });

  test('becomes the base of the next save', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.setStoredHtml(REMOTE);
    harness.deliverToPage();

    harness.typeText('!');
    waitForAutosave(harness);

    expect(harness.saves).toMatchObject([{ baseHtml: REMOTE }]);
  });

  test('that crosses a keystroke on the bridge is neither applied nor used as the base', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.typeText('!');

    harness.setStoredHtml(REMOTE);
    waitForAutosave(harness);

    expect(harness.html).toBe(createHtml({ a: 'One!' }));
    expect(harness.saves).toMatchObject([{ baseHtml: ORIGINAL }]);
  });

  test('is applied after input that cancels out', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.typeText('!');
    harness.setStoredHtml(REMOTE);

    harness.runCommand('undo');
    waitForAutosave(harness);

    expect(harness.html).toBe(REMOTE);
    expect(harness.saves).toEqual([]);
  });

  test('survives undo', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.typeText('!');
    waitForAutosave(harness);
    harness.setStoredHtml(createHtml({ r: 'Remote', a: 'One!' }));

    harness.runCommand('undo');

    expect(harness.html).toBe(REMOTE);
  });

  test('waits for the end of a composition', () => {
    const harness = new EditorHarness(ORIGINAL);
    harness.editor.view.dom.dispatchEvent(new Event('compositionstart'));
    harness.setStoredHtml(REMOTE);
    waitForAutosave(harness);
    expect(harness.html).toBe(ORIGINAL);

    harness.editor.view.dom.dispatchEvent(new Event('compositionend'));
    waitForAutosave(harness);

    expect(harness.html).toBe(REMOTE);
  });
});
