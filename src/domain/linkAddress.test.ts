import { parseLinkAddress } from './linkAddress';

test.each([
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['HTTP://example.com', 'HTTP://example.com'],
  ['ana@example.com', 'mailto:ana@example.com'],
  ['+34 (91) 555-0100', 'tel:+34915550100'],
  ['data:text/html,a.b', null],
  ['daymark://record', null],
  ['two words.com', null],
  ['', null],
])('%j becomes %j', (input, expected) => {
  expect(parseLinkAddress(input)).toBe(expected);
});
