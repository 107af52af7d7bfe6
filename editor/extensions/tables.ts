import type { Editor } from '@tiptap/core';
import {
  Table,
  TableCell,
  TableHeader,
  TableRow,
} from '@tiptap/extension-table';
import { TextSelection } from '@tiptap/pm/state';
import { isInTable, nextCell, selectionCell } from '@tiptap/pm/tables';

/** Moves to the cell below, adding a row at the end; an empty last row is removed and the table is left. */
function moveToNextRow(editor: Editor): boolean {
  if (!isInTable(editor.state)) {
    return false;
  }
  const cell = selectionCell(editor.state);
  const cellBelow = nextCell(cell, 'vert', 1);
  if (cellBelow) {
    const selection = TextSelection.near(
      editor.state.doc.resolve(
        cellBelow.pos + (cellBelow.nodeAfter?.nodeSize ?? 0) - 1,
      ),
      -1,
    );
    return editor
      .chain()
      .setTextSelection(selection.from)
      .scrollIntoView()
      .run();
  }
  if (cell.parent.textContent !== '' || cell.node(-1).childCount === 1) {
    return editor.commands.addRowAfter() && moveToNextRow(editor);
  }
  const tableEnd = cell.after(-1);
  return editor
    .chain()
    .deleteRow()
    .command(({ tr, commands }) =>
      commands.insertContentAt(tr.mapping.map(tableEnd), { type: 'paragraph' }),
    )
    .scrollIntoView()
    .run();
}

// prosemirror-tables needs the span attributes; note HTML has no merged cells.
const cellConfiguration = {
  content: 'paragraph',
  addAttributes: () => ({
    colspan: { default: 1, rendered: false, parseHTML: () => 1 },
    rowspan: { default: 1, rendered: false, parseHTML: () => 1 },
    colwidth: { default: null, rendered: false, parseHTML: () => null },
  }),
};

export const tableExtensions = [
  Table.extend({
    renderHTML: () => [
      'div',
      { class: 'table-scroller' },
      ['table', ['tbody', 0]],
    ],
    addKeyboardShortcuts() {
      return {
        ...this.parent?.(),
        Enter: ({ editor }) => moveToNextRow(editor),
      };
    },
  }).configure({ View: null }),
  TableRow,
  TableHeader.extend(cellConfiguration),
  TableCell.extend(cellConfiguration),
];
