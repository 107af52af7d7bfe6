/** @jest-environment jsdom */
import { TextSelection } from '@tiptap/pm/state';
import { parseNoteBlocks } from '../../src/domain/noteHtml';
import { createSeededRandom, type SeededRandom } from '../../test/seededRandom';
import { EditorHarness } from '../EditorHarness';
import { parseDocument, serializeDocument } from '../noteDocument';

const createList = (...ids: string[]) =>
  `<ul>${ids.map(id => `<li data-id="${id}"><p>${id}</p></li>`).join('')}</ul>`;
const JOINED_LIST = '<ul><li data-id="a"><p>ab</p></li></ul>';

test('selected lines become one item each', () => {
  const harness = new EditorHarness('<p data-id="a">a</p><p data-id="b">b</p>');
  harness.editor.commands.setTextSelection({ from: 1, to: 5 });

  harness.runCommand('bulletList');

  expect(harness.html).toBe(createList('a', 'b'));
});

test('Backspace joins a line to the list above', () => {
  const harness = new EditorHarness(`${createList('a')}<p data-id="b">b</p>`);
  harness.setCursor('b', 0);

  harness.pressKey('Backspace');

  expect(harness.html).toBe(JOINED_LIST);
});

test('Delete joins the next item', () => {
  const harness = new EditorHarness(createList('a', 'b'));
  harness.setCursor('a');

  harness.pressKey('Delete');

  expect(harness.html).toBe(JOINED_LIST);
});

test('removing the line between two lists joins them', () => {
  const harness = new EditorHarness(
    `${createList('a')}<p data-id="x">x</p>${createList('b')}`,
  );
  harness.setCursor('x');

  harness.editor.commands.deleteNode('paragraph');

  expect(harness.html).toBe(createList('a', 'b'));
});

const SEED_COUNT = 25;
const EDIT_COUNT = 40;
const COMMANDS = [
  'heading',
  'bulletList',
  'orderedList',
  'taskList',
  'indent',
  'outdent',
  'table',
  'addRow',
  'deleteColumn',
  'reminder',
  'bold',
  'undo',
  'redo',
] as const;

function applyRandomEdit(harness: EditorHarness, random: SeededRandom) {
  const { state, view } = harness.editor;
  const pickPosition = () =>
    state.doc.resolve(random.getIndex(state.doc.content.size));
  const position = pickPosition();
  random.pickItem([
    () =>
      harness.typeText(
        random.pickItem(['ab', 'c\nd', '\n', '- ', '[] ', '> ', '# ']),
      ),
    () => harness.pressKey(random.pickItem(['Backspace', 'Delete'])),
    () => harness.runCommand(random.pickItem(COMMANDS)),
    () =>
      harness.paste({
        'text/plain': random.pickItem(['e\nf', '- g\n  - [x] h', 'i\tj\nk\tl']),
      }),
    () =>
      view.dispatch(
        state.tr.setSelection(
          TextSelection.between(
            position,
            random.pickItem([position, pickPosition()]),
          ),
        ),
      ),
  ])();
}

test('any editing gives unique ids and HTML that loads unchanged', () => {
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    const random = createSeededRandom(seed);
    const harness = new EditorHarness(createList('a', 'b'));

    for (let index = 0; index < EDIT_COUNT; index += 1) {
      applyRandomEdit(harness, random);
    }

    const { html, editor } = harness;
    const ids = parseNoteBlocks(html).map(block => block.id);
    expect({ seed, idCount: new Set(ids).size }).toEqual({
      seed,
      idCount: ids.length,
    });
    expect({
      seed,
      html: serializeDocument(parseDocument(editor.schema, html)),
    }).toEqual({ seed, html });
  }
});
