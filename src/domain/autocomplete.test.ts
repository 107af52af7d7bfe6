import { Autocompleter } from './autocomplete';

const ENTITIES = [
  { id: 'harbor', name: 'Harbor', aliases: ['HBR'] },
  { id: 'harper', name: 'Harper Lee', aliases: [] },
  { id: 'ana', name: 'Ana Ruiz', aliases: [] },
  { id: 'soren', name: 'Søren Muñoz-Éluard', aliases: [] },
];

function complete(text: string, usageById: Record<string, number> = {}) {
  return new Autocompleter(
    () => ENTITIES,
    id => usageById[id] ?? 0,
  ).complete(text);
}

test.each([
  ['Har', 'Har', ['harbor', 'harper']],
  ['Met Ana R', 'Ana R', ['ana']],
  ['Met (Rui', 'Rui', ['ana']],
  ['on Hb', 'Hb', ['harbor']],
  ['SOREN MUN', 'SOREN MUN', ['soren']],
  ['with @elu', '@elu', ['soren']],
  ['@', '@', ['ana', 'harbor', 'harper', 'soren']],
])('completes %j', (text, replacedText, ids) => {
  const completion = complete(text);

  expect(completion?.replacedText).toBe(replacedText);
  expect(completion?.entities.map(entity => entity.id)).toEqual(ids);
});

test.each([
  '',
  'har',
  'H',
  'Harbor ',
  'Harbor.',
  'Arbor',
  'me@har',
  'lunch @ noon',
  '@ana, and',
  '@one two three four five',
])('offers nothing for %j', text => {
  expect(complete(text)).toBeNull();
});

test('ranks the most recently used first', () => {
  expect(complete('Har', { harbor: 1, harper: 2 })?.entities[0].id).toBe(
    'harper',
  );
});

test.each([
  ['@Nia  Cole ', 'Nia Cole'],
  ['@hbr', null],
  ['@', null],
  ['Har', null],
])('the name to create for %j is %j', (text, newName) => {
  expect(complete(text)?.newName).toBe(newName);
});
