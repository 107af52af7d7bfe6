/** @jest-environment jsdom */
import { EditorHarness } from '../EditorHarness';

const ENTITY_ID = '0b9f6f2e-5c1d-4b7a-9a39-3a6e1f0c2d11';

const createUnderline = (text: string, blockId = 'a') => ({
  blockId,
  text,
  entityId: ENTITY_ID,
  kind: 'person' as const,
});
const listTexts = (selector: string) =>
  [...document.querySelectorAll(selector)].map(element => element.textContent);
const listChips = () =>
  [...document.querySelectorAll<HTMLElement>('[data-reminder]')].map(
    ({ dataset }) => `${dataset.reminder}: ${dataset.reminderLabel}`,
  );

test('underlines whole words in their own block, the longest name first', () => {
  const html =
    '<p data-id="a">Ana Ruiz, Anastasia and Ana</p><p data-id="b">Ana</p>';
  const harness = new EditorHarness(html);

  harness.annotate({
    underlines: [createUnderline('Ana'), createUnderline('Ana Ruiz')],
  });

  expect(listTexts('.underline')).toEqual(['Ana Ruiz', 'Ana']);
  expect(harness.html).toBe(html);
});

test('underlines in list items and table rows', () => {
  const harness = new EditorHarness(
    '<ul><li data-id="a"><p>Ana</p></li></ul><table><tr data-id="b"><td>x</td><td>Bo</td></tr></table>',
  );

  harness.annotate({
    underlines: [createUnderline('Ana'), createUnderline('Bo', 'b')],
  });

  expect(listTexts('.underline')).toEqual(['Ana', 'Bo']);
});

test('a document is first drawn with its underlines', () => {
  const harness = new EditorHarness();
  harness.annotate({ underlines: [createUnderline('Ana')] });
  const onTransaction = jest.fn();
  harness.editor.on('transaction', onTransaction);

  harness.setStoredHtml('<p data-id="a">Ana</p>', 'second');
  harness.deliverMessages();

  expect(listTexts('.underline')).toEqual(['Ana']);
  expect(onTransaction).not.toHaveBeenCalled();
});

test('editing a name removes its underline and no other', () => {
  const harness = new EditorHarness(
    '<p data-id="a">Ana</p><p data-id="b">Bo</p><p data-id="c">Cy</p>',
  );
  harness.annotate({
    underlines: [
      createUnderline('Ana'),
      createUnderline('Bo', 'b'),
      createUnderline('Cy', 'c'),
    ],
  });
  harness.setCursor('Bo');

  harness.typeText('x');

  expect(listTexts('.underline')).toEqual(['Ana', 'Cy']);
});

test('an entity link shows the current name', () => {
  const harness = new EditorHarness(
    `<p><span data-type="mention" data-entity-id="${ENTITY_ID}">Ana</span></p>`,
  );

  harness.annotate({
    linkedEntities: { [ENTITY_ID]: { name: 'Ana Ruiz', kind: 'person' } },
  });

  expect(listTexts('[role="link"]')).toEqual(['Ana Ruiz']);
});

test('reminder chips follow the typed lines', () => {
  const harness = new EditorHarness();
  harness.annotate({ elapsedMinute: 15 * 60 });

  harness.typeText(
    '⏰ 3:30 pm call\n⏰ 15:00 now\n⏰ 25:00\n⏰ soon\nAt ⏰ 16:00',
  );

  expect(listChips()).toEqual([
    'scheduled: Rings at 15:30',
    'warning: Past',
    'warning: Invalid',
    'hint: No time',
  ]);
});

test('checking a checkbox removes its reminder chip', () => {
  const harness = new EditorHarness();
  harness.annotate({ elapsedMinute: 0 });
  harness.typeText('[] ⏰ 15:30 call');
  expect(listChips()).toHaveLength(1);

  document.querySelector('input')?.click();

  expect(harness.html).toContain('data-checked="true"');
  expect(listChips()).toEqual([]);
});
