/** Reshapes foreign HTML into the structures that the schema has; the schema drops every other tag and attribute. */

const IGNORED_SELECTOR =
  'script, style, title, template, noscript, iframe, object, svg, [hidden]';
const LINE_SELECTOR = 'p, div, h1, h2, h3, h4, h5, h6, li, pre, blockquote';
const MAX_CELL_SPAN = 50;

function renameElement(element: Element, tag: string) {
  const replacement = element.ownerDocument.createElement(tag);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
}

/** Replaces the content of `container` with one paragraph whose former blocks are lines. */
function collapseToParagraph(container: Element) {
  const owner = container.ownerDocument;
  const lines: Node[][] = [[]];
  function collectLines(parent: Element) {
    for (const child of parent.childNodes) {
      const isBlock =
        child instanceof Element &&
        (child.matches(LINE_SELECTOR) || child.querySelector(LINE_SELECTOR));
      if (isBlock) {
        lines.push([]);
        collectLines(child);
        lines.push([]);
      } else {
        lines[lines.length - 1].push(child);
      }
    }
  }
  collectLines(container);
  const paragraph = owner.createElement('p');
  lines
    .filter(line => line.some(node => node.textContent?.trim()))
    .forEach((line, index) => {
      paragraph.append(
        ...(index > 0 ? [owner.createElement('br')] : []),
        ...line,
      );
    });
  container.replaceChildren(paragraph);
}

/** Mail clients lay pages out with nested and single-column tables. */
function isLayoutTable(table: HTMLTableElement): boolean {
  return (
    table.getAttribute('role') === 'presentation' ||
    table.querySelector('table') !== null ||
    [...table.rows].every(row => row.cells.length < 2)
  );
}

function unwrapTable(table: HTMLTableElement) {
  const cells = [...table.rows].flatMap(row => [...row.cells]);
  table.replaceWith(...(table.caption ? [table.caption] : []), ...cells);
  cells.forEach(cell => renameElement(cell, 'div'));
}

/** Replaces merged cells with single ones, so that later cells stay in their columns. */
function expandMergedCells(table: HTMLTableElement) {
  const rows = [...table.rows];
  rows.forEach((row, rowIndex) => {
    for (let column = 0; column < row.cells.length; column += 1) {
      const cell = row.cells[column];
      const columnCount = Math.min(cell.colSpan, MAX_CELL_SPAN);
      for (const spannedRow of rows.slice(rowIndex, rowIndex + cell.rowSpan)) {
        const offset = spannedRow === row ? 1 : 0;
        for (let index = offset; index < columnCount; index += 1) {
          spannedRow.insertCell(
            Math.min(column + offset, spannedRow.cells.length),
          );
        }
      }
    }
  });
}

function normalizeTable(table: HTMLTableElement) {
  if (table.caption) {
    const { caption } = table;
    table.before(caption);
    renameElement(caption, 'p');
  }
  expandMergedCells(table);
  table.querySelectorAll('td, th').forEach(collapseToParagraph);
}

function normalizeListItem(item: HTMLLIElement) {
  const nestedLists = [...item.querySelectorAll('ul, ol')].filter(
    list => list.closest('li') === item,
  );
  nestedLists.forEach(list => list.remove());
  const checkbox = item.querySelector('input[type="checkbox"]');
  if (checkbox) {
    item.dataset.type = 'taskItem';
    item.dataset.checked = String(checkbox.hasAttribute('checked'));
  }
  collapseToParagraph(item);
  item.append(...nestedLists);
}

/** Splits `list` into runs of checkboxes and of plain items, which the schema cannot mix. */
function splitMixedList(list: HTMLElement) {
  let run: HTMLElement | null = null;
  for (const item of [...list.children]) {
    const isCheckbox = item.getAttribute('data-type') === 'taskItem';
    const startsRun: boolean =
      item.matches('li') && isCheckbox !== (run?.dataset.type === 'taskList');
    if (!run || startsRun) {
      run = isCheckbox
        ? list.ownerDocument.createElement('ul')
        : (list.cloneNode() as HTMLElement);
      run.dataset.type = isCheckbox ? 'taskList' : '';
      list.before(run);
    }
    run.append(item);
  }
  list.remove();
}

/** Lines pasted into a list item become items of its list, and lines pasted into a cell stay in that cell. */
function fitToContainer(body: HTMLElement, containerType: string) {
  const lines = [...body.children].filter(child => !child.matches('meta'));
  if (containerType === 'tableCell' || containerType === 'tableHeader') {
    if (
      !body.querySelector('table') &&
      body.querySelectorAll(LINE_SELECTOR).length > 1
    ) {
      collapseToParagraph(body);
    }
  } else if (
    containerType.endsWith('Item') &&
    lines.length > 1 &&
    lines.every(line => line.matches('p'))
  ) {
    const list = body.appendChild(body.ownerDocument.createElement('ul'));
    list.dataset.type = containerType === 'taskItem' ? 'taskList' : '';
    for (const line of lines) {
      const item = list.appendChild(body.ownerDocument.createElement('li'));
      item.dataset.type = containerType;
      line.removeAttribute('data-pm-slice');
      item.append(line);
    }
  }
}

function normalizeStructure(body: HTMLElement) {
  body.querySelectorAll(IGNORED_SELECTOR).forEach(element => element.remove());
  for (const table of body.querySelectorAll('table')) {
    (isLayoutTable(table) ? unwrapTable : normalizeTable)(table);
  }
  body.querySelectorAll('li').forEach(normalizeListItem);
  body.querySelectorAll<HTMLElement>('ul, ol').forEach(splitMixedList);
  body
    .querySelectorAll('h4, h5, h6')
    .forEach(heading => renameElement(heading, 'h3'));
}

/** `containerType` is the node type that holds the textblock at the cursor. */
export function normalizePastedHtml(
  html: string,
  containerType: string,
): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  const isFromEditor = body.querySelector('[data-pm-slice]') !== null;
  if (!isFromEditor) {
    normalizeStructure(body);
  }
  fitToContainer(body, containerType);
  return body.innerHTML;
}
