import { createStore } from 'zustand/vanilla';
import {
  parsePageMessage,
  type Annotations,
  type EditorStatus,
  type HostMessage,
  type PageConfiguration,
  type PageMessage,
} from './bridgeProtocol';
import { EditSession, type RichTextDocument } from './EditSession';

/** Messages that the component acts on. */
export type PageRequest = Extract<
  PageMessage,
  {
    type: 'openEntity' | 'openLink' | 'sizeLimitReached' | 'suggestionSelected';
  }
>;

export const INITIAL_STATUS: EditorStatus = {
  isFocused: false,
  activeCommands: [],
  canUndo: false,
  canRedo: false,
  href: null,
  entityId: null,
  textBeforeCursor: '',
  suggestionIndex: null,
  isSuggestionDismissed: false,
};

/** Keeps the page in step with the app across document changes and page reloads. */
export class EditorBridge {
  /** A store of its own, so that a keystroke renders only the controls that depend on it. */
  readonly status = createStore(() => INITIAL_STATUS);
  /** Epoch milliseconds of the latest local change. */
  lastInputAt = 0;
  private isPageReady = false;
  private configuration: PageConfiguration | null = null;
  private annotations?: Annotations;
  private document: RichTextDocument | null = null;
  private queuedMessages: HostMessage[] = [];
  private sessionCount = 0;
  /** Oldest first. A closed session stays until the page has loaded a later one. */
  private sessions: EditSession[] = [];

  constructor(private readonly postMessage: (data: string) => void) {}

  /** Sends `message` now, or after the document when that is still loading. */
  send(message: HostMessage) {
    if (this.isPageReady && this.document) {
      this.post(message);
    } else {
      this.queuedMessages.push(message);
    }
  }

  setConfiguration(configuration: PageConfiguration) {
    this.configuration = configuration;
    this.sendConfiguration();
  }

  /** `document` is null while the next one is read from storage. */
  setContent(document: RichTextDocument | null, annotations: Annotations) {
    const previousId = this.document?.id;
    const previousAnnotations = this.annotations;
    this.document = document;
    this.annotations = annotations;
    if (!document || document.id !== previousId) {
      this.currentSession?.close();
      this.startSession();
      return;
    }
    this.currentSession?.updateDocument(document);
    if (JSON.stringify(annotations) !== JSON.stringify(previousAnnotations)) {
      this.post({ type: 'annotate', annotations });
    }
  }

  save() {
    this.currentSession?.save();
  }

  /** Saves the last reported input. The next `ready` message loads the document again. */
  handlePageLoss() {
    this.isPageReady = false;
    const session = this.currentSession;
    this.sessions = [];
    this.document = this.document && (session?.close() ?? this.document);
    this.status.setState(INITIAL_STATUS);
  }

  /** Handles `data` from the page and returns it when it is a request. Invalid data is dropped. */
  handleMessage(data: string): PageRequest | null {
    const message = parsePageMessage(data);
    switch (message?.type) {
      case 'ready':
        this.initializePage();
        return null;
      case 'applied':
        this.sessions = this.sessions.filter(
          session =>
            session.id >= message.sessionId || session === this.currentSession,
        );
        this.findSession(message.sessionId)?.handleApplied(message.html);
        return null;
      case 'change':
        this.lastInputAt = Date.now();
        this.findSession(message.sessionId)?.handleChange(
          message.revision,
          message.html,
        );
        return null;
      case 'status':
        this.status.setState(message.status);
        return null;
      default:
        return message ?? null;
    }
  }

  private get currentSession(): EditSession | undefined {
    return this.sessions[this.sessions.length - 1];
  }

  private findSession(sessionId: number) {
    return this.sessions.find(session => session.id === sessionId);
  }

  private initializePage() {
    this.handlePageLoss();
    this.isPageReady = true;
    this.sendConfiguration();
    this.startSession();
  }

  private startSession() {
    if (!this.isPageReady || !this.document) {
      return;
    }
    this.sessionCount += 1;
    this.sessions.push(
      new EditSession(this.sessionCount, this.document, message =>
        this.post(message),
      ),
    );
    this.post({
      type: 'load',
      sessionId: this.sessionCount,
      html: this.document.html,
      annotations: this.annotations,
    });
    this.queuedMessages.splice(0).forEach(message => this.post(message));
  }

  private sendConfiguration() {
    if (this.configuration) {
      this.post({ type: 'configure', configuration: this.configuration });
    }
  }

  private post(message: HostMessage) {
    if (this.isPageReady) {
      this.postMessage(JSON.stringify(message));
    }
  }
}
