import { Extension } from '@tiptap/core';
import {
  DOMParser as DocumentParser,
  Fragment,
  Slice,
  type ResolvedPos,
} from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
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

export const PasteHandling = Extension.create({
  name: 'pasteHandling',
  addProseMirrorPlugins: () => [
    new Plugin({
      props: {
        clipboardTextParser: parseText,
        transformPastedHTML: (html, view) =>
          normalizePastedHtml(
            html,
            getContainerType(view.state.selection.$from),
          ),
      },
    }),
  ],
});
