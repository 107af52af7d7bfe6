import type { HostMessage } from './bridgeProtocol';

export const AUTOSAVE_IDLE_MS = 1000;
/** Bounds what a crash can lose during typing without a pause. */
export const AUTOSAVE_MAX_DELAY_MS = 10_000;

export interface RichTextChange {
  contentHtml: string;
  /** The HTML that the page showed before this change. */
  baseHtml: string;
}

export interface RichTextDocument {
  id: string;
  /** The stored HTML; a new value is a remote change or the echo of a save. */
  html: string;
  onSave: (change: RichTextChange) => void;
}

type Timer = ReturnType<typeof setTimeout>;

/**
 * The app's half of saving, for one load of one document. The base of a save
 * is only ever HTML that the page reported, so stored HTML that the page did
 * not apply cannot become a base and erase a remote edit.
 */
export class EditSession {
  private storedHtml: string;
  /** Null until the page has loaded the document. */
  private baseHtml: string | null = null;
  private draftHtml: string | null = null;
  private revision = 0;
  private isClosed = false;
  private idleTimer?: Timer;
  private maxDelayTimer?: Timer;

  constructor(
    readonly id: number,
    private document: RichTextDocument,
    private readonly send: (message: HostMessage) => void,
  ) {
    this.storedHtml = document.html;
  }

  updateDocument(document: RichTextDocument) {
    const hasNewHtml = document.html !== this.document.html;
    this.document = document;
    if (hasNewHtml && document.html !== this.storedHtml) {
      this.storedHtml = document.html;
      this.offerStoredHtml();
    }
  }

  handleApplied(html: string) {
    this.baseHtml = html;
  }

  handleChange(revision: number, html: string) {
    if (this.baseHtml === null) {
      return;
    }
    this.revision = revision;
    this.draftHtml = html;
    if (this.isClosed) {
      this.save();
      return;
    }
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.save(), AUTOSAVE_IDLE_MS);
    this.maxDelayTimer ??= setTimeout(() => this.save(), AUTOSAVE_MAX_DELAY_MS);
  }

  save() {
    clearTimeout(this.idleTimer);
    clearTimeout(this.maxDelayTimer);
    this.maxDelayTimer = undefined;
    const { baseHtml, draftHtml } = this;
    this.draftHtml = null;
    if (baseHtml === null || draftHtml === null) {
      return;
    }
    if (draftHtml === baseHtml) {
      // The input cancelled out, but it may have held a remote change back.
      this.offerStoredHtml();
      return;
    }
    this.baseHtml = draftHtml;
    this.storedHtml = draftHtml;
    this.document.onSave({ contentHtml: draftHtml, baseHtml });
  }

  /** Saves, and returns the document with its latest HTML. A change still on the bridge is saved on arrival. */
  close(): RichTextDocument {
    this.isClosed = true;
    this.save();
    return { ...this.document, html: this.storedHtml };
  }

  private offerStoredHtml() {
    if (this.draftHtml === null && !this.isClosed) {
      const { id: sessionId, revision, storedHtml: html } = this;
      this.send({ type: 'replace', sessionId, revision, html });
    }
  }
}
