/* Custom properties come from src/theme through appearance.ts. */
* {
  box-sizing: border-box;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--color-canvas);
  color: var(--color-text);
  font: var(--font-body) / var(--line-height) -apple-system, BlinkMacSystemFont,
    Roboto, system-ui, sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

main {
  --page-margin: max(
    var(--space-xl),
    calc((100% - var(--size-readingWidth)) / 2)
  );
  position: relative;
  height: 100%;
  overflow: hidden auto;
  overscroll-behavior: contain;
  cursor: text;
}

.ProseMirror,
.placeholder {
  padding: var(--space-md) var(--page-margin) var(--size-floatingReserve);
}

.ProseMirror {
  min-height: 100%;
  outline: none;
  caret-color: var(--color-link);
  overflow-wrap: anywhere;
}

.placeholder {
  position: absolute;
  inset: 0 0 auto;
  color: var(--color-muted);
  white-space: pre-line;
  pointer-events: none;
}

p,
pre,
ul,
ol,
blockquote {
  margin: 0 0 var(--space-sm);
}

p,
h1,
h2,
h3 {
  border-radius: var(--radius-badge);
  unicode-bidi: plaintext;
}

h1,
h2,
h3 {
  margin: var(--space-xl) 0 var(--space-sm);
  color: var(--color-heading);
  line-height: 1.25;
  letter-spacing: -0.015em;
}

.ProseMirror > :first-child {
  margin-top: 0;
}

h1 {
  font-size: var(--font-heading1);
}

h2 {
  font-size: var(--font-heading2);
}

h3 {
  font-size: var(--font-heading3);
  font-weight: 600;
}

a {
  color: var(--color-link);
  text-underline-offset: 0.2em;
  cursor: pointer;
}

blockquote {
  padding-left: var(--space-lg);
  border-left: var(--size-borderThick) solid var(--color-border);
  color: var(--color-secondary);
}

hr {
  margin: var(--space-lg) 0;
  border: 0;
  border-top: var(--size-border) solid var(--color-border);
}

hr.ProseMirror-selectednode {
  border-color: var(--color-link);
}

.ProseMirror .ProseMirror-gapcursor::after {
  border-color: var(--color-link);
}

code {
  padding: var(--space-xxs) var(--space-xs);
  border-radius: var(--radius-badge);
  background: var(--color-activeTab);
  font-family: ui-monospace, Menlo, monospace;
  font-size: 0.875em;
}

pre {
  padding: var(--space-md);
  border-radius: var(--radius-input);
  background: var(--color-activeTab);
}

pre code {
  padding: 0;
}

/* Lists */
ul,
ol {
  padding-left: 1.875em;
}

li p,
li ul,
li ol {
  margin-bottom: var(--space-xs);
}

li::marker {
  color: var(--color-muted);
}

li[data-type='taskItem'] {
  position: relative;
  list-style: none;
}

li[data-type='taskItem'] > div > p {
  margin-bottom: var(--space-sm);
}

li[data-type='taskItem'] > label {
  position: absolute;
  top: calc(var(--space-xs) * -1);
  right: 100%;
  display: flex;
  align-items: center;
  justify-content: flex-end;
  width: max(var(--size-touchTarget), 1.875em);
  height: calc(1em * var(--line-height) + var(--space-sm));
  padding-right: 0.625em;
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
}

li[data-type='taskItem'] > label input {
  -webkit-appearance: none;
  appearance: none;
  width: 1.25em;
  height: 1.25em;
  margin: 0;
  border: var(--size-borderThick) solid var(--color-controlBorder);
  border-radius: var(--radius-full);
  font: inherit;
  cursor: inherit;
}

li[data-type='taskItem'] > label input:checked {
  border-color: var(--color-success);
  background: var(--color-success);
}

li[data-type='taskItem'] > label input:checked::before {
  content: '';
  display: block;
  height: 100%;
  background: var(--color-onPrimary);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16' fill='none' stroke='black' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M4 8.4l2.7 2.7L12 5.3'/%3E%3C/svg%3E");
}

li[data-checked='true'] > div > p {
  color: var(--color-muted);
  text-decoration: line-through;
}

/* Tables */
.table-scroller {
  margin: var(--space-md) 0;
  overflow-x: auto;
  border: var(--size-border) solid var(--color-border);
  border-radius: var(--radius-button);
  background: var(--color-surface);
}

table {
  width: 100%;
  border-collapse: collapse;
  border-style: hidden;
  font-size: var(--font-table);
}

th,
td {
  min-width: min(7em, 40vw);
  padding: var(--space-sm) var(--space-md);
  border: var(--size-border) solid var(--color-border);
  text-align: start;
  vertical-align: top;
}

th {
  background: var(--color-surfaceMuted);
  font-weight: 600;
}

th p,
td p {
  margin: 0;
}

.selectedCell {
  background: var(--color-linkFill);
}

/* Entities */
[data-kind='person'] {
  --tone: var(--color-person);
  --tone-fill: var(--color-personFill);
}

[data-kind='project'] {
  --tone: var(--color-project);
  --tone-fill: var(--color-projectFill);
}

[data-kind='organization'] {
  --tone: var(--color-organization);
  --tone-fill: var(--color-organizationFill);
}

.underline {
  text-decoration: underline var(--tone);
  text-decoration-thickness: var(--size-borderThick);
  text-underline-offset: 0.25em;
  cursor: pointer;
}

[data-type='mention'][data-kind] {
  padding: var(--size-border) var(--space-xs);
  border-radius: var(--radius-badge);
  background: var(--tone-fill);
  color: var(--tone);
  font-weight: 500;
  cursor: pointer;
  box-decoration-break: clone;
}

/* Reminder chips */
[data-reminder]::after {
  content: attr(data-reminder-label);
  display: inline-block;
  margin-left: var(--space-sm);
  padding: 0 0.65em 0 1.85em;
  border-radius: var(--radius-full);
  background: var(--tone-icon) 0.55em center / 1.05em no-repeat var(--tone-fill);
  color: var(--tone);
  font-size: var(--font-chip);
  font-style: normal;
  font-weight: 600;
  line-height: 1.7;
  letter-spacing: normal;
  white-space: normal;
}

[data-reminder='scheduled']::after {
  --tone: var(--color-link);
  --tone-fill: var(--color-linkFill);
  --tone-icon: var(--icon-bell);
}

[data-reminder='warning']::after {
  --tone: var(--color-warning);
  --tone-fill: var(--color-warningFill);
  --tone-icon: var(--icon-warning);
}

[data-reminder='hint']::after {
  --tone: var(--color-secondary);
  --tone-fill: var(--color-activeTab);
  --tone-icon: var(--icon-clock);
}
