import type { Editor } from '@tiptap/core';
import { redoDepth, undoDepth } from '@tiptap/pm/history';
import type { EditorState } from '@tiptap/pm/state';
import type {
  EditorStatus,
  SuggestionStatus,
} from '../src/components/richText/bridgeProtocol';
import { isAllowedLink } from '../src/domain/linkAddress';
import { getEntityIdAtCursor } from './extensions/annotations';
import { getOffsetText } from './extensions/blockDecorations';

const CURSOR_CONTEXT_LENGTH = 80;
const TOGGLE_COMMANDS = [
  'bold',
  'italic',
  'strike',
  'heading',
  'bulletList',
  'orderedList',
  'taskList',
  'table',
] as const;

/** Returns the end of the current block's text up to the cursor; "" for a range selection or in code. */
export function getTextBeforeCursor(state: EditorState): string {
  const { $from, empty } = state.selection;
  const isInCode =
    $from.parent.type.spec.code ||
    state.schema.marks.code.isInSet($from.marks());
  if (!empty || !$from.parent.isTextblock || isInCode) {
    return '';
  }
  const from = Math.max(0, $from.parentOffset - CURSOR_CONTEXT_LENGTH);
  return getOffsetText($from.parent, from, $from.parentOffset);
}

/** Returns the text for autocomplete, which stays closed while the cursor is inside a word. */
function getCompletionText(state: EditorState): string {
  const isInsideWord = /^[\p{L}\p{N}]/u.test(
    state.selection.$from.nodeAfter?.text ?? '',
  );
  return isInsideWord ? '' : getTextBeforeCursor(state);
}

export function getSelectionStatus(
  editor: Editor,
): Omit<EditorStatus, keyof SuggestionStatus> {
  const href: string = editor.getAttributes('link').href ?? '';
  return {
    isFocused: editor.isFocused,
    textBeforeCursor: getCompletionText(editor.state),
    activeCommands: TOGGLE_COMMANDS.filter(name => editor.isActive(name)),
    canUndo: undoDepth(editor.state) > 0,
    canRedo: redoDepth(editor.state) > 0,
    href: isAllowedLink(href) ? href : null,
    entityId: getEntityIdAtCursor(editor.state),
  };
}
