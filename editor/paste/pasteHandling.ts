import { Extension } from '@tiptap/core';
import {
  DOMParser as DocumentParser,
  Fragment,
  Slice,
  type ResolvedPos,
} from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { isInTable } from '@tiptap/pm/tables';
import type { EditorView } from '@tiptap/pm/view';
import { convertLinesToHtml, splitLines } from './convertText';
import { normalizePastedHtml } from './normalizeHtml';

const BLOCK_MARKER_PATTERN = /^(#{1,6}|[-*+>]|\[[ xX]?\])\s/;

function parseText(text: string, context: ResolvedPos): Slice {
  const { schema } = context.doc.type;
  const lines = splitLines(text);
  const isEmptyLine = context.depth === 1 && context.parent.childCount === 0;
  if (
    lines.length > 1 ||
    (isEmptyLine && BLOCK_MARKER_PATTERN.test(lines[0]))
  ) {
    const container = document.createElement('template');
    container.innerHTML = normalizePastedHtml(convertLinesToHtml(lines));
    const { content } = DocumentParser.fromSchema(schema).parse(
      container.content,
    );
    // Only a paragraph at either end joins the text around the cursor.
    const [openStart, openEnd] = [content.firstChild, content.lastChild].map(
      node => (node?.type === schema.nodes.paragraph ? 1 : 0),
    );
    return new Slice(content, openStart, openEnd);
  }
  const line = schema.text(lines[0] ?? ' ', context.marks());
  return new Slice(Fragment.from(line), 0, 0);
}

/** A cell holds one paragraph and a list item one plus its sublists: several blocks become lines or items. */
function fitToContainer(slice: Slice, view: EditorView): Slice {
  const { schema, selection } = view.state;
  const blocks = slice.content.content;
  if (blocks.length < 2 || selection.$from.depth < 2) {
    return slice;
  }
  if (
    isInTable(view.state) &&
    blocks.every(block => !block.type.spec.tableRole)
  ) {
    const lines = slice.content
      .textBetween(0, slice.content.size, '\n')
      .split('\n');
    const nodes = lines.flatMap((line, index) => [
      ...(index > 0 ? [schema.nodes.hardBreak.create()] : []),
      ...(line ? [schema.text(line)] : []),
    ]);
    return new Slice(Fragment.from(nodes), 0, 0);
  }
  const itemType = selection.$from.node(-1).type;
  const isInItem = [schema.nodes.listItem, schema.nodes.taskItem].includes(
    itemType,
  );
  if (
    isInItem &&
    blocks.every(block => block.type === schema.nodes.paragraph)
  ) {
    return new Slice(
      Fragment.from(blocks.map(block => itemType.create(null, block))),
      2,
      2,
    );
  }
  return slice;
}

export const PasteHandling = Extension.create({
  name: 'pasteHandling',
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        clipboardTextParser: parseText,
        transformPastedHTML: normalizePastedHtml,
        transformPasted: fitToContainer,
      },
    }),
  ],
});
