/** @jest-environment jsdom */
import { EditorHarness } from '../EditorHarness';

const createItems = (...texts: string[]) =>
  texts.map(text => `<li><p>${text}</p></li>`).join('');
const createCheckbox = (text: string, isChecked: boolean) =>
  `<ul data-type="taskList"><li data-type="taskItem" data-checked="${isChecked}"><p>${text}</p></li></ul>`;
const createTable = (...rows: string[][]) =>
  `<table><tbody>${rows
    .map(
      cells =>
        `<tr>${cells.map(cell => `<td><p>${cell}</p></td>`).join('')}</tr>`,
    )
    .join('')}</tbody></table>`;

test.each([
  [
    'CRLF lines',
    'One\r\nTwo\r\n\r\nThree\r\n',
    '<p>One</p><p>Two</p><p>Three</p>',
  ],
  [
    'CR lines after a byte order mark',
    '\ufeff# One\rTwo',
    '<h1>One</h1><p>Two</p>',
  ],
  ['one line', '2 * 3 * 4 = __init__', '<p>2 * 3 * 4 = __init__</p>'],
  [
    'markup as text',
    '<script>a()</script>\n<b>x</b>',
    '<p>&lt;script&gt;a()&lt;/script&gt;</p><p>&lt;b&gt;x&lt;/b&gt;</p>',
  ],
  ['indented lines', 'One\n\n    Two', '<p>One</p><p>Two</p>'],
  [
    'a line after a list',
    '- One\n- **Two**\nEnd',
    `<ul>${createItems('One', '<strong>Two</strong>')}</ul><p>End</p>`,
  ],
  ['typed bullets', '• One\n•\tTwo', `<ul>${createItems('One', 'Two')}</ul>`],
  [
    'a nested list',
    '1. One\n   - Two',
    `<ol><li><p>One</p><ul>${createItems('Two')}</ul></li></ol>`,
  ],
  [
    'a checkbox among bullets',
    '- One\n- [x] Two',
    `<ul>${createItems('One')}</ul>${createCheckbox('Two', true)}`,
  ],
  [
    'no-break spaces and control characters',
    '#\u00a0One\0\n\u001b[32mTwo\u001b[0m',
    '<h1>One</h1><p>Two</p>',
  ],
  [
    'a blank line between rows',
    'a\tb\n \n1\t2',
    createTable(['a', 'b'], ['1', '2']),
  ],
  ['one checkbox', '- [ ] Pay', createCheckbox('Pay', false)],
  [
    'tab-separated cells',
    'a\tb\r\n1\t\r\n',
    createTable(['a', 'b'], ['1', '']),
  ],
  [
    'a Markdown table',
    '| a | b |\n|---|---|\n| 1 | 2 |\nEnd',
    '<table><tbody><tr><th><p>a</p></th><th><p>b</p></th></tr><tr><td><p>1</p></td><td><p>2</p></td></tr></tbody></table><p>End</p>',
  ],
  ['a script link', '[a](data:text/html,x)\nb', '<p>a</p><p>b</p>'],
])('pastes text with %s', (_name, text, expected) => {
  const harness = new EditorHarness();

  harness.paste({ 'text/plain': text });

  expect(harness.htmlWithoutIds).toBe(expected);
});

test.each([
  [
    'a mail',
    '<style>p{color:red}</style><div style="color:red" onclick="a()">Hi <b>Ana</b></div><script>a()</script><div><img src="https://example.com/a.png">Bye</div>',
    '<p>Hi <strong>Ana</strong></p><p>Bye</p>',
  ],
  [
    'a mail laid out in tables',
    '<table><tr><td><table><tr><td><h4>Plan</h4></td></tr></table></td><td><ul><li>One</li></ul></td></tr></table>',
    `<h3>Plan</h3><ul>${createItems('One')}</ul>`,
  ],
  [
    'a spreadsheet with merged cells',
    '<table><col width=64><tr><td colspan=2 style="color:red">a</td><td rowspan=2>b</td></tr><tr><td><p>c</p><p>d</p></td><td>e</td></tr></table>',
    createTable(['a', '', 'b'], ['c<br>d', 'e', '']),
  ],
  [
    'a page with line breaks between tags',
    '<h2>Plan</h2>\r\n<ul>\r\n  <li>One</li>\r\n</ul>\r\n<p>End</p>\r\n',
    `<h2>Plan</h2><ul>${createItems('One')}</ul><p>End</p>`,
  ],
  [
    'links',
    '<p><a href="file:///etc/hosts">a</a> <a href="tel:123" target="_blank">b</a></p>',
    '<p>a <a href="tel:123">b</a></p>',
  ],
])('pastes the HTML of %s', (_name, html, expected) => {
  const harness = new EditorHarness();

  harness.paste({ 'text/html': html });

  expect(harness.htmlWithoutIds).toBe(expected);
});

test('lines pasted into a list become items', () => {
  const harness = new EditorHarness(`<ul>${createItems('One')}</ul>`);

  harness.paste({ 'text/plain': '!\nTwo\nThree' });

  expect(harness.htmlWithoutIds).toBe(
    `<ul>${createItems('One!', 'Two', 'Three')}</ul>`,
  );
});

test('lines pasted into a cell stay in it', () => {
  const harness = new EditorHarness(createTable(['a', 'b']));
  harness.setCursor('a');

  harness.paste({ 'text/plain': '1\n2' });

  expect(harness.htmlWithoutIds).toBe(createTable(['a1<br>2', 'b']));
});

test('a list pasted after text keeps its first item', () => {
  const harness = new EditorHarness('<p>One</p>');

  harness.paste({ 'text/plain': '- Two\n- Three' });

  expect(harness.htmlWithoutIds).toBe(
    `<p>One</p><ul>${createItems('Two', 'Three')}</ul>`,
  );
});
