import MiniSearch, { type Query } from 'minisearch';
import { splitFoldedWords } from '../words';
import { createSearchQueries } from './searchQuery';
import {
  getSearchPassages,
  getSearchTitle,
  type SearchKind,
  type SearchRecord,
} from './searchRecords';

/** `terms` are the folded words of the record that matched. */
export type SearchHit = SearchRecord & { terms: string[] };

/** Half a frame at 60 Hz, so that typing and scrolling go on while the index is built. */
export const INDEX_SLICE_MS = 8;

const MAX_HIT_COUNT = 200;
const TITLE_BOOST = 3;
const ENTITY_BOOST = 3;
const DONE_TASK_BOOST = 0.3;

function getTranscript(item: SearchRecord) {
  return item.kind === 'meeting' ? item.transcript : undefined;
}

function getBoost(item: SearchRecord | undefined): number {
  if (item?.kind === 'entity') {
    return ENTITY_BOOST;
  }
  return item?.kind === 'task' && item.record.status === 'done'
    ? DONE_TASK_BOOST
    : 1;
}

/** A full-text index that is brought up to date in short slices. Records must be immutable. */
export class SearchIndex {
  private readonly engine = new MiniSearch<{
    id: string;
    title: string;
    body: string;
  }>({
    fields: ['title', 'body'],
    tokenize: splitFoldedWords,
    processTerm: term => term,
  });
  private readonly itemsById = new Map<string, SearchRecord>();
  private pendingItems: SearchRecord[] = [];

  get isComplete(): boolean {
    return this.pendingItems.length === 0;
  }

  /** Drops the records that `items` lacks, and queues the new and changed ones in order. */
  setRecords(items: readonly SearchRecord[]): void {
    const ids = new Set(items.map(item => item.record.id));
    for (const id of this.itemsById.keys()) {
      if (!ids.has(id)) {
        this.itemsById.delete(id);
        this.engine.discard(id);
      }
    }
    this.pendingItems = items
      .filter(item => {
        const indexed = this.itemsById.get(item.record.id);
        return (
          indexed?.record !== item.record ||
          getTranscript(indexed) !== getTranscript(item)
        );
      })
      .reverse();
  }

  /** Indexes queued records until `budgetMs` has passed, and at least one. */
  indexPending(budgetMs: number): void {
    const deadline = Date.now() + budgetMs;
    for (
      let item = this.pendingItems.pop();
      item;
      item = this.pendingItems.pop()
    ) {
      this.indexRecord(item);
      if (Date.now() >= deadline) {
        return;
      }
    }
  }

  /** The best matches among the records indexed so far. */
  search(text: string, kind?: SearchKind): SearchHit[] {
    for (const query of createSearchQueries(text)) {
      const hits = this.runQuery(query, kind);
      if (hits.length > 0) {
        return hits;
      }
    }
    return [];
  }

  private runQuery(query: Query, kind?: SearchKind): SearchHit[] {
    const results = this.engine.search(query, {
      boost: { title: TITLE_BOOST },
      // MiniSearch skips a record whose boost is 0 before it scores it.
      boostDocument: id => {
        const item = this.itemsById.get(id);
        return kind && item?.kind !== kind ? 0 : getBoost(item);
      },
    });
    return results.slice(0, MAX_HIT_COUNT).flatMap(({ id, terms }) => {
      const item = this.itemsById.get(id);
      return item ? [{ ...item, terms }] : [];
    });
  }

  private indexRecord(item: SearchRecord): void {
    const { id } = item.record;
    if (this.itemsById.has(id)) {
      this.engine.discard(id);
    }
    const body = getSearchPassages(item)
      .map(passage => passage.text)
      .join('\n');
    this.engine.add({ id, title: getSearchTitle(item), body });
    this.itemsById.set(id, item);
  }
}
