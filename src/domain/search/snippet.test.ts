import { cropSnippet, findExcerptPassage, highlightTerms } from './snippet';

test('highlighting keeps the original case and accents', () => {
  expect(
    highlightTerms('At the Straße Café.', ['strasse', 'cafe'])
      .filter(segment => segment.isMatch)
      .map(segment => segment.text),
  ).toEqual(['Straße', 'Café']);
});

test('highlighting loses no text', () => {
  const text = '🙂 Ana, <b>ana</b> and banana';

  expect(
    highlightTerms(text, ['ana'])
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});

test('the best passage has the most terms', () => {
  const passages = [
    { text: 'Harbor', blockId: 'a' },
    { text: 'Harbor budget', blockId: 'b' },
    { text: 'Friday', blockId: 'c' },
  ];

  expect(
    findExcerptPassage('', passages, ['harbor', 'budget', 'friday'])?.blockId,
  ).toBe('b');
});

test('the excerpt shows a term that the title lacks', () => {
  const passages = [
    { text: 'Harbor', blockId: 'a' },
    { text: 'The budget', blockId: 'b' },
  ];

  expect(
    findExcerptPassage('Harbor review', passages, ['harbor', 'budget'])
      ?.blockId,
  ).toBe('b');
});

test('a snippet of a long passage starts near the match', () => {
  const filler = 'word '.repeat(100);

  expect(cropSnippet(`${filler}Harbor ${filler}`, ['harbor'])).toMatch(
    /^…(word ){1,8}Harbor( word)+…$/,
  );
});
