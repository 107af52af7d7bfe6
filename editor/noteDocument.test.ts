/** @jest-environment jsdom */
import { EditorHarness } from './EditorHarness';

const ENTITY_ID = '0b9f6f2e-5c1d-4b7a-9a39-3a6e1f0c2d11';

test.each([
  '',
  '<p data-id="a"> two  spaces&nbsp;&lt;b&gt; &amp; </p><p data-id="b"></p>',
  '<h1 data-id="a">One</h1><h3 data-id="b">Three</h3><hr data-id="c">',
  '<p data-id="a"><strong>b<em>i</em></strong><s>s</s><code>c</code><br><a href="https://example.com/?a=1&amp;b=2">link</a><br></p>',
  `<p data-id="a"><span data-type="mention" data-entity-id="${ENTITY_ID}">Ana</span></p>`,
  '<ol start="3"><li data-id="a"><p>One</p><ul><li data-id="b"><p>Two</p></li></ul></li></ol>',
  '<ul data-type="taskList"><li data-id="a" data-type="taskItem" data-checked="true"><p>Done</p></li></ul>',
  '<table><tbody><tr data-id="a"><th><p>A</p></th><th><p></p></th></tr><tr data-id="b"><td><p>1</p></td><td><p>2</p></td></tr></tbody></table>',
  '<blockquote><p data-id="a">Quote</p></blockquote><pre data-id="b"><code>if (a &lt; b)\n  go();</code></pre>',
])('serialises %j unchanged', html => {
  expect(new EditorHarness(html).html).toBe(html);
});

test('keeps further paragraphs of a list item as lines', () => {
  const harness = new EditorHarness(
    '<ul><li data-id="a"><p>One</p><p>Two</p><p>Three</p></li></ul>',
  );

  expect(harness.html).toBe(
    '<ul><li data-id="a"><p>One<br>Two<br>Three</p></li></ul>',
  );
});

const CHECKBOX =
  '<ul data-type="taskList"><li data-type="taskItem" data-checked="false"><p>Pay</p></li></ul>';

test.each([
  ['## Plan', '<h2>Plan</h2>'],
  [
    '- One\nTwo\n\nEnd',
    '<ul><li><p>One</p></li><li><p>Two</p></li></ul><p>End</p>',
  ],
  ['1. One', '<ol><li><p>One</p></li></ol>'],
  ['[] Pay', CHECKBOX],
  ['- [ ] Pay', CHECKBOX],
  ['> Said', '<blockquote><p>Said</p></blockquote>'],
  ['a **b** *c* d', '<p>a <strong>b</strong> <em>c</em> d</p>'],
  [
    'see www.example.com now',
    '<p>see <a href="https://www.example.com">www.example.com</a> now</p>',
  ],
  ['see notes.md now', '<p>see notes.md now</p>'],
])('formats typed %j', (text, expected) => {
  const harness = new EditorHarness();

  harness.typeText(text);

  expect(harness.htmlWithoutIds).toBe(expected);
});
