import { Marked } from 'marked';

const LIST_ITEM_PATTERN = /^\s*([-*+]|\d+[.)])\s/;
const FENCE_PATTERN = /^\s*(```|~~~)/;

function escapeHtml(text: string): string {
  const element = document.createElement('div');
  element.textContent = text;
  return element.innerHTML;
}

// Pasted text is often not Markdown, so the rules that would hide or reinterpret ordinary text are off.
const markdown = new Marked({
  gfm: true,
  breaks: true,
  tokenizer: {
    code: () => undefined,
    def: () => undefined,
    html: () => undefined,
    tag: () => undefined,
  },
  renderer: {
    paragraph({ tokens }) {
      const lines = this.parser.parseInline(tokens).split('<br>');
      return lines.map(line => `<p>${line}</p>`).join('');
    },
    image: ({ text, href }) => escapeHtml(`${text} ${href}`.trim()),
  },
});

function isTabSeparated(lines: string[]): boolean {
  const columnCounts = new Set(lines.map(line => line.split('\t').length));
  return (
    lines.length > 1 &&
    columnCounts.size === 1 &&
    !columnCounts.has(1) &&
    lines.some(line => !line.startsWith('\t')) &&
    !lines.every(line => /^\s*([-*+•◦▪·]|\d+[.)])\t/.test(line))
  );
}

function convertTabSeparated(lines: string[]): string {
  const rows = lines.map(line =>
    line
      .split('\t')
      .map(cell => `<td>${escapeHtml(cell)}</td>`)
      .join(''),
  );
  return `<table>${rows.map(row => `<tr>${row}</tr>`).join('')}</table>`;
}

/** Rewrites typed bullets as Markdown, and ends a list, quote or table at the first line that is not part of it. */
function normalizeLines(lines: string[]): string[] {
  let isInFence = false;
  let previous = '';
  return lines.map(rawLine => {
    isInFence = FENCE_PATTERN.test(rawLine) ? !isInFence : isInFence;
    if (isInFence) {
      return rawLine;
    }
    const line = rawLine
      .replace(/^(\s*)[•◦▪·]\s+/, '$1- ')
      .replace(/^(\s*)(?:- )?(?:☐|\[ ?\])\s+/, '$1- [ ] ')
      .replace(/^(\s*)(?:- )?(?:[☑☒]|\[[xX]\])\s+/, '$1- [x] ');
    const endsContainer =
      (LIST_ITEM_PATTERN.test(previous) &&
        /^\S/.test(line) &&
        !LIST_ITEM_PATTERN.test(line)) ||
      (previous.startsWith('>') && !line.startsWith('>')) ||
      (previous.includes('|') && !line.includes('|'));
    previous = line;
    return endsContainer ? `\n${line}` : line;
  });
}

/** Removes terminal colour codes, control characters and byte order marks, and makes no-break spaces ordinary. */
function cleanText(text: string): string {
  return text
    .replace(/(?!\s)\p{Cc}\[[\d;]*m/gu, '')
    .replace(/(?![\t\n\r])[\p{Cc}\ufeff]/gu, '')
    .replace(/\u00a0/g, ' ');
}

/** Splits `text` at every kind of line ending, without blank lines at either end. */
export function splitLines(text: string): string[] {
  const lines = cleanText(text).split(/\r\n|[\n\r\u2028\u2029]/);
  const isFilled = lines.map(line => line.trim() !== '');
  return lines.slice(
    Math.max(0, isFilled.indexOf(true)),
    isFilled.lastIndexOf(true) + 1,
  );
}

/** Converts plain text, Markdown or tab-separated cells to HTML with one block for each line. */
export function convertLinesToHtml(lines: string[]): string {
  const rows = lines.filter(line => line.trim() !== '');
  return isTabSeparated(rows)
    ? convertTabSeparated(rows)
    : markdown.parse(normalizeLines(lines).join('\n'), { async: false });
}
