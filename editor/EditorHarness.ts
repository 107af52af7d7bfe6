import { TextSelection } from '@tiptap/pm/state';
import {
  parseHostMessage,
  type Annotations,
  type EditorCommand,
  type HostMessage,
} from '../src/components/richText/bridgeProtocol';
import {
  EditorBridge,
  type PageRequest,
} from '../src/components/richText/EditorBridge';
import type {
  RichTextChange,
  RichTextDocument,
} from '../src/components/richText/EditSession';
import { EditorPage } from './EditorPage';
import { serializeDocument } from './noteDocument';

const LABELS = {
  editor: 'Note',
  placeholder: 'Write here',
  checkbox: 'Checkbox',
  reminderSet: 'Rings at {time}',
  reminderPast: 'Past',
  reminderMissingTime: 'No time',
  reminderInvalidTime: 'Invalid',
};

const NO_ANNOTATIONS: Annotations = {
  underlines: [],
  linkedEntities: {},
  elapsedMinute: null,
};

/** For tests under jsdom: the real page and the real bridge, joined by queues that the test delivers. */
export class EditorHarness {
  readonly saves: (RichTextChange & { documentId: string })[] = [];
  readonly requests: PageRequest[] = [];
  readonly bridge = new EditorBridge(data => this.pageQueue.push(data));
  private readonly pageQueue: string[] = [];
  private readonly hostQueue: string[] = [];
  private document: RichTextDocument | null = null;
  private annotations = NO_ANNOTATIONS;
  private page = this.createPage();

  constructor(html = '') {
    this.bridge.setConfiguration({
      scheme: 'light',
      fontScale: 1,
      labels: LABELS,
    });
    this.setStoredHtml(html);
    this.deliverMessages();
  }

  get editor() {
    return this.page.editor;
  }

  get html(): string {
    return serializeDocument(this.editor.state.doc);
  }

  get htmlWithoutIds(): string {
    return this.html.replace(/ data-id="[^"]+"/g, '');
  }

  setStoredHtml(html: string, documentId = 'first') {
    this.document = {
      id: documentId,
      html,
      onSave: change => {
        this.saves.push({ ...change, documentId });
      },
    };
    this.bridge.setContent(this.document, this.annotations);
  }

  deliverToPage() {
    for (const data of this.pageQueue.splice(0)) {
      const message = parseHostMessage(data);
      if (!message) {
        throw new Error(`invalid host message: ${data}`);
      }
      this.page.handleMessage(message);
    }
  }

  deliverToHost() {
    for (const data of this.hostQueue.splice(0)) {
      const request = this.bridge.handleMessage(data);
      this.requests.push(...(request ? [request] : []));
    }
  }

  deliverMessages() {
    while (this.pageQueue.length + this.hostQueue.length > 0) {
      this.deliverToPage();
      this.deliverToHost();
    }
  }

  send(message: HostMessage) {
    this.bridge.send(message);
    this.deliverMessages();
  }

  runCommand(command: EditorCommand) {
    this.send({ type: 'command', command });
  }

  annotate(annotations: Partial<Annotations>) {
    this.annotations = { ...NO_ANNOTATIONS, ...annotations };
    this.bridge.setContent(this.document, this.annotations);
    this.deliverMessages();
  }

  /** Replaces the page with a new one, as after its process was killed. */
  restartPage() {
    this.pageQueue.length = 0;
    this.hostQueue.length = 0;
    this.bridge.handlePageLoss();
    this.page = this.createPage();
  }

  /** Puts the cursor `offset` characters after the start of `text`. */
  setCursor(text: string, offset = text.length) {
    const { state, view } = this.editor;
    state.doc.descendants((node, position) => {
      if (node.text?.includes(text)) {
        const cursor = position + node.text.indexOf(text) + offset;
        view.dispatch(
          state.tr.setSelection(TextSelection.create(state.doc, cursor)),
        );
      }
    });
  }

  /** Types `text` with input rules; "\n" presses Enter. */
  typeText(text: string) {
    const { view } = this.editor;
    for (const character of text) {
      const { from, to } = view.state.selection;
      const createInsertion = () => view.state.tr.insertText(character);
      if (character === '\n') {
        this.pressKey('Enter');
      } else if (
        !view.someProp('handleTextInput', handle =>
          handle(view, from, to, character, createInsertion),
        )
      ) {
        view.dispatch(createInsertion());
      }
    }
  }

  pressKey(key: string) {
    this.editor.view.dom.dispatchEvent(new KeyboardEvent('keydown', { key }));
  }

  paste(dataByType: { 'text/plain'?: string; 'text/html'?: string }) {
    const getData = (type: keyof typeof dataByType) => dataByType[type] ?? '';
    this.editor.view.dom.dispatchEvent(
      Object.assign(new Event('paste'), { clipboardData: { getData } }),
    );
  }

  private createPage(): EditorPage {
    // jsdom has no layout, which ProseMirror reads to scroll the cursor into view.
    Range.prototype.getClientRects = () => document.body.getClientRects();
    Range.prototype.getBoundingClientRect = () =>
      document.body.getBoundingClientRect();
    const scroller = document.createElement('main');
    document.body.replaceChildren(scroller);
    this.hostQueue.push(JSON.stringify({ type: 'ready' }));
    return new EditorPage(scroller, message =>
      this.hostQueue.push(JSON.stringify(message)),
    );
  }
}
