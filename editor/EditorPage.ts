import type { Editor } from '@tiptap/core';
import type {
  Annotations,
  HostMessage,
  PageConfiguration,
  PageMessage,
} from '../src/components/richText/bridgeProtocol';
import { applyAppearance, flashElement } from './appearance';
import { insertMention, runCommand, setLink } from './commands';
import { createEditor } from './createEditor';
import { DocumentSync, type LoadMessage } from './DocumentSync';
import {
  refreshCursorAnnotations,
  setAnnotations,
} from './extensions/annotations';
import { addPointerHandlers } from './pointerHandling';
import { getSelectionStatus } from './selectionState';
import { SuggestionKeys } from './SuggestionKeys';

/** ProseMirror reads the committed text 20 ms after `compositionend`. */
const COMPOSITION_SETTLE_MS = 40;

/** Connects the editor inside `scroller` to the app's messages. */
export class EditorPage {
  readonly editor: Editor;
  private readonly sync: DocumentSync;
  private readonly suggestionKeys: SuggestionKeys;
  private readonly placeholder = document.createElement('div');
  private labels: PageConfiguration['labels'] | null = null;
  private deferredAnnotations: Annotations | null = null;

  constructor(
    private readonly scroller: HTMLElement,
    private readonly send: (message: PageMessage) => void,
  ) {
    this.placeholder.className = 'placeholder';
    this.placeholder.hidden = true;
    this.placeholder.setAttribute('aria-hidden', 'true');
    scroller.append(this.placeholder);
    this.editor = createEditor({
      element: scroller,
      getCheckboxLabel: () => this.labels?.checkbox ?? '',
      onSizeLimitReached: () => send({ type: 'sizeLimitReached' }),
    });
    this.sync = new DocumentSync(this.editor, send);
    this.suggestionKeys = new SuggestionKeys(this.editor, {
      onSelect: suggestion => send({ type: 'suggestionSelected', suggestion }),
      onStatusChange: () => this.reportStatus(),
    });

    this.editor.on('transaction', () => this.reportStatus());
    this.editor.on('update', () => this.updatePlaceholder());
    this.editor.view.dom.addEventListener('compositionend', () =>
      setTimeout(() => this.finishComposition(), COMPOSITION_SETTLE_MS),
    );
    scroller.addEventListener(
      'keydown',
      event => this.suggestionKeys.handleKeyDown(event),
      { capture: true },
    );
    addPointerHandlers(scroller, this.editor, send);
  }

  handleMessage(message: HostMessage) {
    const { editor } = this;
    switch (message.type) {
      case 'configure':
        return this.configure(message.configuration);
      case 'load':
        return this.load(message);
      case 'replace':
        this.sync.replace(message);
        return this.updatePlaceholder();
      case 'annotate':
        return this.annotate(message.annotations);
      case 'command':
        return editor.isEditable && runCommand(editor, message.command);
      case 'setLink':
        return editor.isEditable && setLink(editor, message.href);
      case 'insertMention':
        return editor.isEditable && insertMention(editor, message);
      case 'suggest':
        return this.suggestionKeys.setList(message.list);
      case 'reveal':
        return this.revealBlock(message.blockId);
    }
  }

  /** Call when the page is resized, as by the keyboard or a rotation. */
  keepCursorVisible() {
    if (this.editor.isFocused) {
      this.editor.commands.scrollIntoView();
    }
  }

  private configure(configuration: PageConfiguration) {
    const { editor, placeholder } = configuration.labels;
    applyAppearance(configuration);
    this.labels = configuration.labels;
    this.placeholder.textContent = placeholder;
    this.editor.setOptions({
      editorProps: {
        ...this.editor.options.editorProps,
        attributes: {
          role: 'textbox',
          'aria-multiline': 'true',
          'aria-label': editor,
          'aria-placeholder': placeholder,
          autocapitalize: 'sentences',
        },
      },
    });
    this.keepCursorVisible();
  }

  private load(message: LoadMessage) {
    const { labels } = this;
    const { annotations } = message;
    this.deferredAnnotations = null;
    this.sync.load(message, state =>
      annotations && labels
        ? state.apply(setAnnotations(state.tr, annotations, labels))
        : state,
    );
    this.scroller.scrollTop = 0;
    this.updatePlaceholder();
    this.reportStatus();
  }

  private annotate(annotations: Annotations) {
    const { view } = this.editor;
    this.deferredAnnotations = view.composing ? annotations : null;
    if (!view.composing && this.labels) {
      view.dispatch(setAnnotations(view.state.tr, annotations, this.labels));
    }
  }

  private finishComposition() {
    const { view } = this.editor;
    if (view.composing) {
      return;
    }
    this.sync.applyDeferredReplace();
    this.updatePlaceholder();
    if (this.deferredAnnotations) {
      this.annotate(this.deferredAnnotations);
    } else {
      view.dispatch(refreshCursorAnnotations(view.state.tr));
    }
  }

  private revealBlock(blockId: string) {
    const block = this.editor.view.dom.querySelector(
      `[data-id="${CSS.escape(blockId)}"]`,
    );
    if (block) {
      flashElement(block);
    }
  }

  private updatePlaceholder() {
    this.placeholder.hidden = !this.sync.isEmpty;
  }

  private reportStatus() {
    this.send({
      type: 'status',
      status: {
        ...getSelectionStatus(this.editor),
        ...this.suggestionKeys.status,
      },
    });
  }
}
