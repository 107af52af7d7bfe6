import { Parser } from 'htmlparser2';

/** The length in characters past which the editor refuses to grow a note's HTML. A merge on the server can exceed it. */
export const MAX_NOTE_HTML_LENGTH = 500_000;

export type NoteBlockKind =
  | 'paragraph'
  | 'heading'
  | 'listItem'
  | 'checkbox'
  | 'tableRow'
  | 'code';

export interface NoteBlock {
  id: string | null;
  kind: NoteBlockKind;
  /** Without nested lists. A line break is "\n" and cells are separated by "\t". */
  text: string;
  isChecked: boolean;
}

const BLOCK_KINDS_BY_TAG: Record<string, NoteBlockKind | undefined> = {
  p: 'paragraph',
  h1: 'heading',
  h2: 'heading',
  h3: 'heading',
  li: 'listItem',
  tr: 'tableRow',
  pre: 'code',
};

/** Returns the blocks of `html` in document order, empty ones included. */
export function parseNoteBlocks(html: string): NoteBlock[] {
  const blocks: NoteBlock[] = [];
  const openBlocks: { tag: string; block: NoteBlock }[] = [];
  let cellIndex = 0;
  let lastClosedTag = '';

  function appendText(text: string) {
    const current = openBlocks[openBlocks.length - 1];
    if (current) {
      current.block.text += text;
    }
  }

  const parser = new Parser({
    onopentag(tag, attributes) {
      const kind = BLOCK_KINDS_BY_TAG[tag];
      const isInnerParagraph = tag === 'p' && openBlocks.length > 0;
      if (kind && !isInnerParagraph) {
        const block: NoteBlock = {
          id: attributes['data-id'] ?? null,
          kind: attributes['data-type'] === 'taskItem' ? 'checkbox' : kind,
          text: '',
          isChecked: attributes['data-checked'] === 'true',
        };
        blocks.push(block);
        openBlocks.push({ tag, block });
        cellIndex = 0;
      } else if (tag === 'br' || (tag === 'p' && lastClosedTag === 'p')) {
        appendText('\n');
      } else if (tag === 'td' || tag === 'th') {
        appendText(cellIndex > 0 ? '\t' : '');
        cellIndex += 1;
      }
      lastClosedTag = '';
    },
    ontext: appendText,
    onclosetag(tag) {
      lastClosedTag = tag;
      if (openBlocks[openBlocks.length - 1]?.tag === tag) {
        openBlocks.pop();
      }
    },
  });
  parser.end(html);
  return blocks;
}

/** Returns the text of `html` with one line for each block that has text. */
export function convertNoteToText(html: string): string {
  return parseNoteBlocks(html)
    .map(block => block.text.trim())
    .filter(text => text !== '')
    .join('\n');
}

/** Whether `html` has any visible text. Stops at the first character found. */
export function hasNoteText(html: string): boolean {
  return />\s*[^\s<]/.test(html);
}

/** Returns the distinct entity ids of the entity links in `html`. */
export function findLinkedEntityIds(html: string): string[] {
  const matches = html.matchAll(/data-entity-id="([0-9a-f-]{36})"/g);
  return [...new Set(Array.from(matches, match => match[1]))];
}
