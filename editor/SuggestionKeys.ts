import type { Editor } from '@tiptap/core';
import type { Transaction } from '@tiptap/pm/state';
import type {
  Suggestion,
  SuggestionList,
  SuggestionStatus,
} from '../src/components/richText/bridgeProtocol';
import { insertMention } from './commands';
import { REMOTE_META } from './extensions/sizeLimit';
import { getTextBeforeCursor } from './selectionState';

const NO_INDEX = -1;

interface Options {
  onSelect: (suggestion: Suggestion) => void;
  onStatusChange: () => void;
}

/**
 * Keyboard control of the suggestions that the app shows. It runs in the page,
 * because whether a key is text must be decided before the key's event ends.
 */
export class SuggestionKeys {
  private list: SuggestionList | null = null;
  private index = NO_INDEX;
  /** False once the cursor moves without input, so that arrow keys can pass a name. */
  private isTyping = false;
  /** The document position of the query that Escape dismissed. */
  private dismissedPosition: number | null = null;

  constructor(
    private readonly editor: Editor,
    private readonly options: Options,
  ) {
    editor.on('transaction', ({ transaction }) => this.trackInput(transaction));
  }

  get status(): SuggestionStatus {
    return {
      suggestionIndex:
        this.activeList && this.index !== NO_INDEX ? this.index : null,
      isSuggestionDismissed: this.dismissedPosition !== null,
    };
  }

  setList(list: SuggestionList | null) {
    this.list = list;
    this.index = this.initialIndex;
    const isDismissedQuery =
      list !== null &&
      (!this.isCurrent(list) ||
        this.getQueryPosition(list) === this.dismissedPosition);
    if (!isDismissedQuery) {
      this.dismissedPosition = null;
    }
    this.options.onStatusChange();
  }

  /** Keeps `event` from the editor when it acts on the suggestions. */
  handleKeyDown(event: KeyboardEvent) {
    const list = this.activeList;
    const hasModifier =
      event.shiftKey || event.altKey || event.ctrlKey || event.metaKey;
    if (
      list &&
      !hasModifier &&
      !event.isComposing &&
      this.applyKey(event.key, list)
    ) {
      event.preventDefault();
      event.stopPropagation();
      this.options.onStatusChange();
    }
  }

  private get activeList(): SuggestionList | null {
    const { list } = this;
    const isActive = this.isTyping && this.dismissedPosition === null;
    return list && isActive && this.isCurrent(list) ? list : null;
  }

  /** Only an existing entity after "@" is preselected, so Enter after a capitalised word stays a new line. */
  private get initialIndex(): number {
    const { list } = this;
    return list?.replacedText.startsWith('@') && !list.suggestions[0].isNew
      ? 0
      : NO_INDEX;
  }

  /** Returns whether `key` acted on `list`. */
  private applyKey(key: string, list: SuggestionList): boolean {
    const isHighlighted = this.index !== NO_INDEX;
    if (key === 'ArrowDown' || (key === 'ArrowRight' && isHighlighted)) {
      this.index = Math.min(this.index + 1, list.suggestions.length - 1);
    } else if (
      (key === 'ArrowUp' || key === 'ArrowLeft') &&
      this.index > this.initialIndex
    ) {
      this.index -= 1;
    } else if ((key === 'Enter' || key === 'Tab') && isHighlighted) {
      const suggestion = list.suggestions[this.index];
      this.options.onSelect(suggestion);
      insertMention(this.editor, {
        ...suggestion,
        replacedText: list.replacedText,
      });
    } else if (key === 'Escape') {
      this.dismissedPosition = this.getQueryPosition(list);
    } else {
      return false;
    }
    return true;
  }

  /** False when text was typed while `list` crossed the bridge. */
  private isCurrent(list: SuggestionList): boolean {
    return list.textBeforeCursor === getTextBeforeCursor(this.editor.state);
  }

  private getQueryPosition(list: SuggestionList): number {
    return this.editor.state.selection.from - list.replacedText.length;
  }

  private trackInput(transaction: Transaction) {
    const isLocal = !transaction.getMeta(REMOTE_META);
    if (isLocal && (transaction.docChanged || transaction.selectionSet)) {
      this.isTyping = transaction.docChanged;
    }
  }
}
