import { convertNoteToText, hasNoteText, parseNoteBlocks } from './noteHtml';

test('a list item excludes its sublist', () => {
  const html =
    '<ul data-type="taskList"><li data-id="a" data-type="taskItem" data-checked="true"><p>One</p><ul><li data-id="b"><p>Two</p></li></ul></li></ul>';

  expect(parseNoteBlocks(html)).toEqual([
    { id: 'a', kind: 'checkbox', text: 'One', isChecked: true },
    { id: 'b', kind: 'listItem', text: 'Two', isChecked: false },
  ]);
});

test('plain text has decoded characters, lines and tab-separated cells', () => {
  const html =
    '<h1>Tom&#39;s <em>plan</em></h1><p></p><p>a<br>b</p><table><tbody><tr><td><p>1</p></td><td><p>2</p><p>3</p></td></tr></tbody></table>';

  expect(convertNoteToText(html)).toBe("Tom's plan\na\nb\n1\t2\n3");
});

test.each([
  ['', false],
  ['<p data-id="a"> </p><p data-id="b"><br></p>', false],
  ['<p data-id="a"><strong> x</strong></p>', true],
])('hasNoteText(%j) is %s', (html, expected) => {
  expect(hasNoteText(html)).toBe(expected);
});
