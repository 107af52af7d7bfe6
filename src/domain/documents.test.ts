import {
  findWebLink,
  getTitleFromFileName,
  getTitleFromText,
} from './documents';

test.each([
  ['\ufeff\r\n  Harbor   plan \r\nSecond line', 'Harbor plan'],
  ['https://www.example.com/guides/?utm=1', 'example.com/guides'],
  ['Read this https://example.com', 'Read this https://example.com'],
  ['🙂'.repeat(81), `${'🙂'.repeat(80)}…`],
  [' \n ', ''],
])('the title of text %j', (text, expected) => {
  expect(getTitleFromText(text)).toBe(expected);
});

test.each([
  ['Lease v1.2.PDF', 'Lease v1.2'],
  ['README', 'README'],
  ['.env', '.env'],
])('the title of file %j', (name, expected) => {
  expect(getTitleFromFileName(name)).toBe(expected);
});

test.each([
  ['See (https://example.com/a?b=1).', 'https://example.com/a?b=1'],
  ['file:///notes.txt', null],
])('the web link in %j', (text, expected) => {
  expect(findWebLink(text)).toBe(expected);
});
