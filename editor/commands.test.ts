/** @jest-environment jsdom */
import { parseNoteBlocks } from '../src/domain/noteHtml';
import { EditorHarness } from './EditorHarness';

const ENTITY_ID = '0b9f6f2e-5c1d-4b7a-9a39-3a6e1f0c2d11';
const MENTION = `<span data-type="mention" data-entity-id="${ENTITY_ID}">Harbor</span>`;
const TABLE =
  '<table><tr><td>a</td><td>b</td></tr><tr><td>c</td><td>d</td></tr></table>';

const listTexts = (harness: EditorHarness) =>
  parseNoteBlocks(harness.html).map(block => block.text);

test.each([
  ['addRow', ['a\tb', '\t', 'c\td']],
  ['deleteRow', ['c\td']],
  ['addColumn', ['a\t\tb', 'c\t\td']],
  ['deleteColumn', ['b', 'd']],
  ['deleteTable', []],
] as const)('%s edits the table at the cursor', (command, expected) => {
  const harness = new EditorHarness(TABLE);
  harness.setCursor('a');

  harness.runCommand(command);

  expect(listTexts(harness)).toEqual(expected);
});

test('a new table follows the current line and takes the cursor', () => {
  const harness = new EditorHarness('<p>One two</p>');
  harness.setCursor('One');

  harness.runCommand('table');
  harness.typeText('x');

  expect(listTexts(harness)).toEqual(['One two', 'x\t', '\t', '\t']);
});

test('Enter moves down a table, extends it, and leaves it from an empty last row', () => {
  const harness = new EditorHarness(TABLE);
  harness.setCursor('a');

  harness.typeText('\n1\n2\n\nEnd');

  expect(listTexts(harness)).toEqual(['a\tb', 'c1\td', '2\t', 'End']);
});

test('the reminder marker starts a line of its own', () => {
  const harness = new EditorHarness('<p>One</p>');

  harness.runCommand('reminder');
  harness.typeText('9:05');

  expect(listTexts(harness)).toEqual(['One', '⏰ 9:05']);
});

test('the mention trigger is separated from the previous word', () => {
  const harness = new EditorHarness('<p>Met</p>');

  harness.runCommand('mention');

  expect(harness.bridge.status.getState().textBeforeCursor).toBe('Met @');
});

test.each([
  ['the query', 'On @Har', `<p>On ${MENTION} </p>`],
  ['letters typed since the query', 'On @Harb', `<p>On ${MENTION} </p>`],
  ['nothing once another word has started', 'On @Har x', '<p>On @Har x</p>'],
])('an entity link replaces %s', (_name, text, expected) => {
  const harness = new EditorHarness();
  harness.typeText(text);

  harness.send({
    type: 'insertMention',
    entityId: ENTITY_ID,
    name: 'Harbor',
    replacedText: '@Har',
  });

  expect(harness.htmlWithoutIds).toBe(expected);
});

test.each([
  [', he said', ', he said'],
  ["'s plan", "'s plan"],
  ["'soon'", " 'soon'"],
])('typing %j after an inserted entity link gives %j', (text, expected) => {
  const harness = new EditorHarness();
  harness.typeText('@Har');
  harness.send({
    type: 'insertMention',
    entityId: ENTITY_ID,
    name: 'Harbor',
    replacedText: '@Har',
  });

  harness.typeText(text);

  expect(harness.htmlWithoutIds).toBe(`<p>${MENTION}${expected}</p>`);
});

test('a link without a selection inserts its address, and later text is not linked', () => {
  const harness = new EditorHarness();

  harness.send({ type: 'setLink', href: 'https://example.com' });
  harness.typeText('!');

  expect(harness.htmlWithoutIds).toBe(
    '<p><a href="https://example.com">example.com</a>!</p>',
  );
});

test('removing a link keeps its text', () => {
  const harness = new EditorHarness(
    '<p><a href="https://example.com">site</a></p>',
  );
  harness.setCursor('si');

  harness.send({ type: 'setLink', href: null });

  expect(harness.htmlWithoutIds).toBe('<p>site</p>');
});
