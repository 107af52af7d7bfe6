import { Extension, type Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { isInlineChange } from './blockIds';

export function isListItem(node: Node | null | undefined): boolean {
  return node?.type.name === 'listItem' || node?.type.name === 'taskItem';
}

/** Returns the start positions of the nodes that match, last first, so that an edit at one keeps the rest valid. */
function findPositions(
  root: Node,
  isMatch: (node: Node, parent: Node, index: number) => boolean,
): number[] {
  const positions: number[] = [];
  root.descendants((node, position, parent, index) => {
    if (parent && isMatch(node, parent, index)) {
      positions.push(position);
    }
    return !node.isTextblock;
  });
  return positions.reverse();
}

/** List commands pass through items with several paragraphs; note HTML has one in each. */
function splitItemsAtParagraphs(transaction: Transaction) {
  const positions = findPositions(
    transaction.doc,
    (node, parent, index) =>
      node.isTextblock && index > 0 && isListItem(parent),
  );
  for (const position of positions) {
    const { type } = transaction.doc.resolve(position).parent;
    transaction.split(position, 1, [{ type }]);
  }
}

/** The server joins adjacent lists of one type, and its reply would otherwise move the cursor. */
function joinAdjacentLists(transaction: Transaction) {
  const positions = findPositions(
    transaction.doc,
    (node, parent, index) =>
      node.type.isInGroup('list') &&
      parent.maybeChild(index - 1)?.type === node.type,
  );
  positions.forEach(position => transaction.join(position));
}

/** Joins a paragraph's text to the last item of the list above it. */
function joinToListAbove(editor: Editor): boolean {
  const { $from, empty } = editor.state.selection;
  const isAfterList =
    empty &&
    $from.parent.isTextblock &&
    $from.parentOffset === 0 &&
    $from
      .node(-1)
      .maybeChild($from.index(-1) - 1)
      ?.type.isInGroup('list');
  return !!isAfterList && editor.commands.joinTextblockBackward();
}

/** Joins the next line's text to the end of a list item. */
function joinToItemEnd(editor: Editor): boolean {
  const { $from, empty } = editor.state.selection;
  const isAtItemEnd =
    empty &&
    $from.depth > 1 &&
    isListItem($from.node(-1)) &&
    $from.parentOffset === $from.parent.content.size;
  return isAtItemEnd && editor.commands.joinTextblockForward();
}

/** Keeps lists in the shape that the server stores. */
export const ListStructure = Extension.create({
  name: 'listStructure',
  // Above the list keymap, whose joins leave two paragraphs in one item.
  priority: 200,

  addKeyboardShortcuts: () => ({
    Backspace: ({ editor }) => joinToListAbove(editor),
    Delete: ({ editor }) => joinToItemEnd(editor),
  }),

  addProseMirrorPlugins: () => [
    new Plugin({
      appendTransaction(transactions, _previousState, state) {
        if (isInlineChange(transactions)) {
          return null;
        }
        const transaction = state.tr;
        splitItemsAtParagraphs(transaction);
        joinAdjacentLists(transaction);
        return transaction.docChanged ? transaction : null;
      },
    }),
  ],
});
