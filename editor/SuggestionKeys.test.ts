/** @jest-environment jsdom */
import type { Suggestion } from '../src/components/richText/bridgeProtocol';
import { parseNoteBlocks } from '../src/domain/noteHtml';
import { EditorHarness } from './EditorHarness';

const HARBOR: Suggestion = {
  entityId: '0b9f6f2e-5c1d-4b7a-9a39-3a6e1f0c2d11',
  name: 'Harbor',
  kind: 'project',
  isNew: false,
};
const HARRIET: Suggestion = { ...HARBOR, name: 'Harriet', kind: 'person' };
const NEW_PERSON: Suggestion = { ...HARRIET, name: 'Har', isNew: true };

function offerSuggestions(
  harness: EditorHarness,
  replacedText: string,
  suggestions = [HARBOR, HARRIET],
) {
  harness.deliverMessages();
  const { textBeforeCursor } = harness.bridge.status.getState();
  harness.send({
    type: 'suggest',
    list: { textBeforeCursor, replacedText, suggestions },
  });
}

function typeQuery(query: string, suggestions?: Suggestion[]): EditorHarness {
  const harness = new EditorHarness();
  harness.typeText(`on ${query}`);
  offerSuggestions(harness, query, suggestions);
  return harness;
}

function getText(harness: EditorHarness): string {
  return parseNoteBlocks(harness.html)
    .map(block => block.text.trim())
    .join('\n');
}

test.each([
  ['@Har', ['Enter'], 'on Harbor'],
  ['@Har', ['Tab'], 'on Harbor'],
  ['@Har', ['ArrowRight', 'Enter'], 'on Harriet'],
  ['@Har', ['ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter'], 'on Harbor'],
  ['@Har', ['Escape', 'Enter'], 'on @Har\n'],
  ['Har', ['Enter'], 'on Har\n'],
  ['Har', ['ArrowDown', 'Enter'], 'on Harbor'],
  ['Har', ['ArrowDown', 'ArrowUp', 'Enter'], 'on Har\n'],
])('%s and the keys %j give %j', (query, keys, expected) => {
  const harness = typeQuery(query);

  keys.forEach(key => harness.pressKey(key));

  expect(getText(harness)).toBe(expected);
});

test('Enter alone creates no entity', () => {
  const harness = typeQuery('@Har', [NEW_PERSON]);

  harness.pressKey('Enter');

  expect(getText(harness)).toBe('on @Har\n');
});

test('the app is told of a selection', () => {
  const harness = typeQuery('@Har', [NEW_PERSON]);

  harness.pressKey('ArrowDown');
  harness.pressKey('Enter');
  harness.deliverMessages();

  expect(harness.requests).toEqual([
    { type: 'suggestionSelected', suggestion: NEW_PERSON },
  ]);
});

test('suggestions for earlier text take no key', () => {
  const harness = typeQuery('@Har');

  harness.typeText('d\n');

  expect(getText(harness)).toBe('on @Hard\n');
});

test('moving the cursor to a name leaves the arrow keys to the text', () => {
  const harness = new EditorHarness('<p>Har x</p>');
  harness.setCursor('Har');
  offerSuggestions(harness, 'Har');

  harness.pressKey('ArrowDown');
  harness.deliverMessages();

  expect(harness.bridge.status.getState().suggestionIndex).toBeNull();
});

test.each([
  ['b', '@Harb', true],
  [' @Har', '@Har', false],
])(
  'after Escape and %j, the query %s is dismissed: %s',
  (text, query, expected) => {
    const harness = typeQuery('@Har');
    harness.pressKey('Escape');

    harness.typeText(text);
    offerSuggestions(harness, query);

    expect(harness.bridge.status.getState().isSuggestionDismissed).toBe(
      expected,
    );
  },
);
