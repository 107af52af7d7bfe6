import { Editor } from '@tiptap/core';
import { BulletList, OrderedList, TaskList } from '@tiptap/extension-list';
import StarterKit from '@tiptap/starter-kit';
import { spacing, sizes } from '../src/theme/tokens';
import { AnnotationLayer } from './extensions/annotations';
import { BlockIds } from './extensions/blockIds';
import { NoteLink } from './extensions/link';
import { createTaskItem, NoteListItem } from './extensions/lists';
import { ListStructure } from './extensions/listStructure';
import { Mention } from './extensions/mention';
import { createSizeLimit } from './extensions/sizeLimit';
import { tableExtensions } from './extensions/tables';
import { PasteHandling } from './paste/pasteHandling';

interface Options {
  element: HTMLElement;
  getCheckboxLabel: () => string;
  onSizeLimitReached: () => void;
}

/** Keeps the cursor above the suggestions, which float over the bottom of the page. */
const CURSOR_MARGIN = {
  top: spacing.xxl,
  bottom: sizes.touchTarget + spacing.xxl,
  left: 0,
  right: 0,
};

/** Creates a read-only editor; it becomes editable when a document is loaded. */
export function createEditor(options: Options): Editor {
  return new Editor({
    element: options.element,
    editable: false,
    // Pasted Markdown is parsed as a whole by PasteHandling.
    enablePasteRules: [NoteLink.name],
    editorProps: {
      scrollMargin: CURSOR_MARGIN,
      scrollThreshold: CURSOR_MARGIN,
    },
    extensions: [
      StarterKit.configure({
        heading: { levels: [1, 2, 3] },
        bulletList: false,
        orderedList: false,
        listItem: false,
        link: false,
        underline: false,
        // It would add a paragraph to a note that was only opened.
        trailingNode: false,
      }),
      BulletList,
      OrderedList.extend({ addProseMirrorPlugins: () => [] }),
      NoteListItem,
      TaskList,
      ListStructure,
      createTaskItem(options.getCheckboxLabel),
      ...tableExtensions,
      NoteLink,
      Mention,
      BlockIds,
      AnnotationLayer,
      PasteHandling,
      createSizeLimit(options.onSizeLimitReached),
    ],
  });
}
