import type { ChainedCommands, Editor } from '@tiptap/core';
import { Selection } from '@tiptap/pm/state';
import type { EditorCommand } from '../src/components/richText/bridgeProtocol';
import { REMINDER_MARKER } from '../src/domain/reminderSyntax';
import { isListItem } from './extensions/listStructure';
import { getTextBeforeCursor } from './selectionState';

type ChainBuilder = (chain: ChainedCommands, editor: Editor) => ChainedCommands;

function getListItemType(editor: Editor): string {
  const { $from } = editor.state.selection;
  return $from.depth > 1 && $from.node(-1).type.name === 'taskItem'
    ? 'taskItem'
    : 'listItem';
}

/** Steps through the heading levels and back to a paragraph. */
const cycleHeading: ChainBuilder = (chain, editor) => {
  const level = editor.getAttributes('heading').level ?? 0;
  const nextLevel = ([1, 2, 3] as const)[level];
  return nextLevel
    ? chain.setHeading({ level: nextLevel })
    : chain.setParagraph();
};

/** Moves the cursor to an empty top-level paragraph, adding one after the current top-level block if needed. */
const moveToEmptyParagraph: ChainBuilder = (chain, editor) => {
  const { $to } = editor.state.selection;
  if (
    $to.depth === 1 &&
    $to.parent.type.name === 'paragraph' &&
    $to.parent.childCount === 0
  ) {
    return chain;
  }
  return chain.insertContentAt($to.depth > 0 ? $to.after(1) : $to.pos, {
    type: 'paragraph',
  });
};

/** Moves the cursor to an empty line: the current one, a new list item, or a new paragraph. */
const moveToEmptyLine: ChainBuilder = (chain, editor) => {
  const { $to } = editor.state.selection;
  if ($to.parent.isTextblock && $to.parent.childCount === 0) {
    return chain;
  }
  return $to.depth > 1 && isListItem($to.node(-1))
    ? chain.setTextSelection($to.end()).splitListItem(getListItemType(editor))
    : moveToEmptyParagraph(chain, editor);
};

const insertReminder: ChainBuilder = (chain, editor) =>
  moveToEmptyLine(chain, editor).insertContent({
    type: 'text',
    text: `${REMINDER_MARKER} `,
  });

const insertMentionTrigger: ChainBuilder = (chain, editor) => {
  const needsSpace = /[^\s(]$/.test(getTextBeforeCursor(editor.state));
  return chain.insertContent({ type: 'text', text: needsSpace ? ' @' : '@' });
};

const CHAIN_BUILDERS: Record<Exclude<EditorCommand, 'blur'>, ChainBuilder> = {
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  strike: chain => chain.toggleStrike(),
  heading: cycleHeading,
  bulletList: chain => chain.toggleBulletList(),
  orderedList: chain => chain.toggleOrderedList(),
  taskList: chain => chain.toggleTaskList(),
  indent: (chain, editor) => chain.sinkListItem(getListItemType(editor)),
  outdent: (chain, editor) => chain.liftListItem(getListItemType(editor)),
  table: (chain, editor) =>
    moveToEmptyParagraph(chain, editor).insertTable({ rows: 3, cols: 2 }),
  addRow: chain => chain.addRowAfter(),
  deleteRow: chain => chain.deleteRow(),
  addColumn: chain => chain.addColumnAfter(),
  deleteColumn: chain => chain.deleteColumn(),
  deleteTable: chain => chain.deleteTable(),
  mention: insertMentionTrigger,
  reminder: insertReminder,
  undo: chain => chain.undo(),
  redo: chain => chain.redo(),
  focus: chain => chain,
};

/** Focuses the editor. An open composition is committed first, or the keyboard would insert its word again. */
function prepareForCommand(editor: Editor) {
  if (editor.view.composing) {
    editor.view.dom.blur();
  }
  editor.view.focus();
}

export function runCommand(editor: Editor, command: EditorCommand) {
  if (command === 'blur') {
    editor.view.dom.blur();
    window.getSelection()?.removeAllRanges();
    return;
  }
  prepareForCommand(editor);
  CHAIN_BUILDERS[command](editor.chain(), editor).scrollIntoView().run();
}

/** Links the selection to `href`, or inserts `href` as linked text at the cursor; null removes the link. */
export function setLink(editor: Editor, href: string | null) {
  prepareForCommand(editor);
  const chain = editor.chain().extendMarkRange('link');
  if (href === null) {
    chain.unsetLink().run();
  } else if (editor.state.selection.empty && !editor.isActive('link')) {
    const text = href.replace(/^(https?:\/\/|mailto:|tel:)/i, '');
    chain
      .insertContent({
        type: 'text',
        text,
        marks: [{ type: 'link', attrs: { href } }],
      })
      .run();
  } else {
    chain.setLink({ href }).run();
  }
}

/** Replaces `replacedText` before the cursor, and the rest of its word, with an entity link. */
export function insertMention(
  editor: Editor,
  {
    entityId,
    name,
    replacedText,
  }: { entityId: string; name: string; replacedText: string },
) {
  prepareForCommand(editor);
  const textBeforeCursor = getTextBeforeCursor(editor.state);
  const startIndex = textBeforeCursor.lastIndexOf(replacedText);
  // Letters typed while the message crossed the bridge belong to the name; a later word does not.
  if (
    startIndex === -1 ||
    /\s/.test(textBeforeCursor.slice(startIndex + replacedText.length))
  ) {
    return;
  }
  const { $from } = editor.state.selection;
  const textAfterCursor = $from.nodeAfter?.text ?? '';
  const from = $from.pos - (textBeforeCursor.length - startIndex);
  const to = $from.pos + (textAfterCursor.startsWith(' ') ? 1 : 0);
  editor
    .chain()
    .insertContentAt({ from, to }, [
      { type: 'mention', attrs: { entityId, name } },
      { type: 'text', text: ' ' },
    ])
    .scrollIntoView()
    .run();
}

/** Focuses the end of the note, adding a paragraph after a last block that the cursor cannot leave. */
export function focusEnd(editor: Editor) {
  const { doc } = editor.state;
  const isEnclosed = ['table', 'codeBlock', 'horizontalRule'].includes(
    doc.lastChild?.type.name ?? '',
  );
  if (isEnclosed) {
    editor.commands.insertContentAt(doc.content.size, { type: 'paragraph' });
  }
  editor.view.dispatch(
    editor.state.tr.setSelection(Selection.atEnd(editor.state.doc)),
  );
  editor.view.focus();
}
