import { Extension } from '@tiptap/core';
import {
  DOMParser as DocumentParser,
  Fragment,
  Slice,
  type ResolvedPos,
} from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';
import { convertLinesToHtml, splitLines } from './convertText';
import { normalizePastedHtml } from './normalizeHtml';

const BLOCK_MARKER_PATTERN = /^(#{1,6}|[-*+>]|\[[ xX]?\])\s/;

function getContainerType(position: ResolvedPos): string {
  return position.node(Math.max(0, position.depth - 1)).type.name;
}

function parseText(text: string, context: ResolvedPos): Slice {
  const { schema } = context.doc.type;
  const lines = splitLines(text);
  const isEmptyLine = context.depth === 1 && context.parent.childCount === 0;
  if (
    lines.length > 1 ||
    (isEmptyLine && BLOCK_MARKER_PATTERN.test(lines[0]))
  ) {
    const container = document.createElement('template');
    container.innerHTML = normalizePastedHtml(
      convertLinesToHtml(lines),
      getContainerType(context),
    );
    return Slice.maxOpen(
      DocumentParser.fromSchema(schema).parse(container.content).content,
    );
  }
  const line = schema.text(lines[0] ?? ' ', context.marks());
  return new Slice(Fragment.from(line), 0, 0);
}

/** Keeps the first of several pasted blocks from merging into the current line, unless it is a paragraph. */
function closeLeadingBlock(slice: Slice, { state }: EditorView): Slice {
  const { firstChild, childCount } = slice.content;
  const { $from } = state.selection;
  const hasSeveralBlocks =
    childCount > 1 ||
    (!firstChild?.isTextblock && (firstChild?.childCount ?? 0) > 1);
  const isAfterText = $from.depth === 1 && $from.parentOffset > 0;
  return isAfterText &&
    hasSeveralBlocks &&
    firstChild?.isBlock &&
    firstChild.type.name !== 'paragraph'
    ? new Slice(slice.content, 0, slice.openEnd)
    : slice;
}

export const PasteHandling = Extension.create({
  name: 'pasteHandling',
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        clipboardTextParser: parseText,
        transformPasted: closeLeadingBlock,
        transformPastedHTML: (html, view) =>
          normalizePastedHtml(
            html,
            getContainerType(view.state.selection.$from),
          ),
      },
    }),
  ],
});
