import type { Editor } from '@tiptap/core';
import { EditorState, Selection } from '@tiptap/pm/state';
import type {
  HostMessage,
  PageMessage,
} from '../src/components/richText/bridgeProtocol';
import { REMOTE_META } from './extensions/sizeLimit';
import { parseDocument, serializeDocument } from './noteDocument';
import { patchDocument } from './patchDocument';

export type LoadMessage = Extract<HostMessage, { type: 'load' }>;
type ReplaceMessage = Extract<HostMessage, { type: 'replace' }>;

/** The page's half of saving: reports every local change, and applies the app's HTML when that loses no input. */
export class DocumentSync {
  private session: { id: number; revision: number; html: string } | null = null;
  private deferredReplace: ReplaceMessage | null = null;

  constructor(
    private readonly editor: Editor,
    private readonly send: (message: PageMessage) => void,
  ) {
    editor.on('update', ({ transaction }) => {
      if (!transaction.getMeta(REMOTE_META)) {
        this.reportChange();
      }
    });
  }

  get isEmpty(): boolean {
    return this.session?.html === '';
  }

  /** `decorate` adds decorations to the new state before it is first drawn. */
  load(
    { sessionId, html }: LoadMessage,
    decorate: (state: EditorState) => EditorState,
  ) {
    const { editor } = this;
    if (editor.view.composing) {
      editor.view.dom.blur();
    }
    const doc = parseDocument(editor.schema, html);
    // A new state has an empty undo history, so undo cannot bring in another document's text.
    editor.view.updateState(
      decorate(
        EditorState.create({
          doc,
          plugins: editor.state.plugins,
          selection: Selection.atEnd(doc),
        }),
      ),
    );
    editor.setEditable(true, false);
    this.session = { id: sessionId, revision: 0, html };
    this.reportApplied();
  }

  replace(message: ReplaceMessage) {
    const { editor, session } = this;
    this.deferredReplace = null;
    // A different revision means that a local change crossed this message; the server will merge the two.
    if (
      session?.id !== message.sessionId ||
      session.revision !== message.revision
    ) {
      return;
    }
    if (editor.view.composing) {
      this.deferredReplace = message;
      return;
    }
    if (message.html !== session.html) {
      const transaction = editor.state.tr;
      patchDocument(transaction, parseDocument(editor.schema, message.html));
      editor.view.dispatch(
        transaction
          .setMeta(REMOTE_META, true)
          .setMeta('addToHistory', false)
          .setMeta('preventAutolink', true)
          .setStoredMarks(editor.state.storedMarks),
      );
    }
    this.reportApplied();
  }

  applyDeferredReplace() {
    if (this.deferredReplace) {
      this.replace(this.deferredReplace);
    }
  }

  private reportApplied() {
    if (this.session) {
      this.session.html = serializeDocument(this.editor.state.doc);
      this.send({
        type: 'applied',
        sessionId: this.session.id,
        html: this.session.html,
      });
    }
  }

  private reportChange() {
    const { session } = this;
    const html = serializeDocument(this.editor.state.doc);
    if (session && html !== session.html) {
      session.html = html;
      session.revision += 1;
      this.send({
        type: 'change',
        sessionId: session.id,
        revision: session.revision,
        html,
      });
    }
  }
}
