/** @jest-environment jsdom */
import { Transform } from '@tiptap/pm/transform';
import { createSeededRandom } from '../test/seededRandom';
import { EditorHarness } from './EditorHarness';
import { parseDocument, serializeDocument } from './noteDocument';
import { patchDocument } from './patchDocument';

const SEED_COUNT = 300;

/** Returns note HTML whose ids and words come from small pools, so that two notes partly match. */
function createRandomNote(seed: number): string {
  const getRandom = createSeededRandom(seed).getIndex;
  const repeat = (limit: number, create: () => string) =>
    Array.from({ length: 1 + getRandom(limit) }, create).join('');
  let idCount = 0;
  const createId = () => ` data-id="b${(idCount += 1 + getRandom(2))}"`;
  const createText = () =>
    repeat(
      3,
      () =>
        ['a', 'aa ', '<strong>a</strong>', '<br>', '😀', '😁', ''][
          getRandom(7)
        ],
    );
  const createList = (depth: number): string => {
    const isTaskList = getRandom(2) === 0;
    const items = repeat(3, () => {
      const type = isTaskList
        ? ` data-type="taskItem" data-checked="${getRandom(2) === 0}"`
        : '';
      const sublist =
        depth < 2 && getRandom(3) === 0 ? createList(depth + 1) : '';
      return `<li${createId()}${type}><p>${createText()}</p>${sublist}</li>`;
    });
    return `<ul${isTaskList ? ' data-type="taskList"' : ''}>${items}</ul>`;
  };
  const createRow = () =>
    `<tr${createId()}>${repeat(
      3,
      () => `<td><p>${createText()}</p></td>`,
    )}</tr>`;
  const creators = [
    () => `<p${createId()}>${createText()}</p>`,
    () => `<h${1 + getRandom(2)}${createId()}>${createText()}</h1>`,
    () => `<blockquote><p${createId()}>${createText()}</p></blockquote>`,
    () => `<table>${repeat(2, createRow)}</table>`,
    () => `<hr${createId()}>`,
    () => createList(0),
  ];
  return repeat(4, () => creators[getRandom(creators.length)]());
}

test('turns any note into any other', () => {
  const { schema } = new EditorHarness().editor;

  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    const transform = new Transform(
      parseDocument(schema, createRandomNote(seed)),
    );
    const target = parseDocument(schema, createRandomNote(seed + SEED_COUNT));

    patchDocument(transform, target);

    expect({ seed, html: serializeDocument(transform.doc) }).toEqual({
      seed,
      html: serializeDocument(target),
    });
  }
});

test('checks a checkbox in one step', () => {
  const { schema } = new EditorHarness().editor;
  const html =
    '<ul data-type="taskList"><li data-id="a" data-type="taskItem" data-checked="false"><p>Pay</p></li></ul>';
  const transform = new Transform(parseDocument(schema, html));

  patchDocument(
    transform,
    parseDocument(schema, html.replace('false', 'true')),
  );

  expect(transform.steps.map(step => step.toJSON().stepType)).toEqual(['attr']);
});
