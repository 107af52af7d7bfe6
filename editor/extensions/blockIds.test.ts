/** @jest-environment jsdom */
import { parseNoteBlocks } from '../../src/domain/noteHtml';
import { EditorHarness } from '../EditorHarness';

function getTextById(harness: EditorHarness, id: string) {
  return parseNoteBlocks(harness.html).find(block => block.id === id)?.text;
}

test('the first half of a split block keeps the id', () => {
  const harness = new EditorHarness('<p data-id="a">OneTwo</p>');
  harness.setCursor('One');

  harness.typeText('\n');

  expect(parseNoteBlocks(harness.html)).toMatchObject([
    { id: 'a', text: 'One' },
    { id: expect.stringMatching(/^\w{14}$/), text: 'Two' },
  ]);
});

test.each([
  '<p data-id="a">One</p>',
  '<h2 data-id="a">One</h2>',
  '<ul><li data-id="a"><p>One</p></li></ul>',
  '<ul data-type="taskList"><li data-id="a" data-type="taskItem" data-checked="true"><p>One</p></li></ul>',
])('Enter at the start of %s leaves the block unchanged', html => {
  const harness = new EditorHarness(html);
  harness.setCursor('One', 0);

  harness.typeText('\n');

  expect(parseNoteBlocks(harness.html)).toEqual([
    expect.objectContaining({ text: '', isChecked: false }),
    parseNoteBlocks(html)[0],
  ]);
});

test('a joined block keeps the first id', () => {
  const harness = new EditorHarness(
    '<p data-id="a">One</p><p data-id="b">Two</p>',
  );
  harness.setCursor('Two', 0);

  harness.pressKey('Backspace');

  expect(harness.html).toBe('<p data-id="a">OneTwo</p>');
});

test('undo restores the ids of a join', () => {
  const html = '<p data-id="a">One</p><p data-id="b">Two</p>';
  const harness = new EditorHarness(html);
  harness.setCursor('Two', 0);
  harness.pressKey('Backspace');

  harness.runCommand('undo');

  expect(harness.html).toBe(html);
});

test('changing the block type keeps the id', () => {
  const harness = new EditorHarness('<p data-id="a">One</p>');

  for (const command of [
    'bulletList',
    'taskList',
    'orderedList',
    'orderedList',
    'heading',
    'taskList',
  ] as const) {
    harness.runCommand(command);

    expect(getTextById(harness, 'a')).toBe('One');
  }
});

test('a Markdown shortcut keeps the id', () => {
  const harness = new EditorHarness('<p data-id="a">One</p>');
  harness.setCursor('One', 0);

  harness.typeText('# ');

  expect(harness.html).toBe('<h1 data-id="a">One</h1>');
});

test('a copy pasted above its original gets a new id', () => {
  const harness = new EditorHarness(
    '<p data-id="top">Top</p><p data-id="a">One</p>',
  );
  harness.setCursor('Top');

  harness.paste({ 'text/html': '<p>.</p><p data-id="a">Copy</p><p>End</p>' });

  const ids = parseNoteBlocks(harness.html).map(block => block.id);
  expect(getTextById(harness, 'a')).toBe('One');
  expect(new Set(ids).size).toBe(4);
});
