import { Extension } from '@tiptap/core';
import { Plugin } from '@tiptap/pm/state';
import { AttrStep } from '@tiptap/pm/transform';
import { MAX_NOTE_HTML_LENGTH } from '../../src/domain/noteHtml';
import { serializeDocument } from '../noteDocument';

/** Marks a transaction that applies HTML from the app and is not a local change. */
export const REMOTE_META = 'remote';

/** Refuses a local change that grows the note past the limit, so that what is shown can always be saved. */
export function createSizeLimit(onLimitReached: () => void) {
  return Extension.create({
    name: 'sizeLimit',
    addProseMirrorPlugins: () => [
      new Plugin({
        filterTransaction(transaction, state) {
          if (
            // An attribute step assigns a block id or toggles a checkbox.
            transaction.steps.every(step => step instanceof AttrStep) ||
            transaction.getMeta(REMOTE_META)
          ) {
            return true;
          }
          const { length } = serializeDocument(transaction.doc);
          const isAllowed =
            length <= MAX_NOTE_HTML_LENGTH ||
            length <= serializeDocument(state.doc).length;
          if (!isAllowed) {
            onLimitReached();
          }
          return isAllowed;
        },
      }),
    ],
  });
}
