import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { ApiErrorCode, RichTextEdit, ServerClock } from '../api';
import type { AccountStorage } from '../store/accountStorage';
import type { RecordStore } from '../store/recordStore';
import type { RecordKey, RecordUpdate } from '../store/recordTypes';
import {
  getActiveEffects,
  getRichTextEdit,
  hasTarget,
  isUnsent,
  type Mutation,
  type NewMutation,
} from './mutation';

const INDEX_KEY = 'outbox';
const getMutationKey = (sequence: number) => `outbox/${sequence}`;

interface OutboxIndex {
  writerId: string;
  lastSequence: number;
  sequences: number[];
}

export type HtmlChange = Pick<RichTextEdit, 'contentHtml' | 'baseHtml'> & {
  updatedAt?: string;
};

/** The persistent, ordered list of this device's writes. */
export async function openOutbox(
  storage: AccountStorage,
  records: RecordStore,
  clock: ServerClock,
) {
  const [index] = await storage.read<OutboxIndex>([INDEX_KEY]);
  const writerId = index?.writerId ?? createUuid();
  let lastSequence = index?.lastSequence ?? 0;
  const storedMutations = await storage.read<Mutation>(
    (index?.sequences ?? []).map(getMutationKey),
  );
  const store = createStore(() => ({
    // `sent` is not stored: any stored mutation may have been sent.
    mutations: storedMutations
      .filter(mutation => mutation !== undefined)
      .map(
        (mutation): Mutation =>
          isUnsent(mutation) ? { ...mutation, status: 'sent' } : mutation,
      ),
  }));
  const getMutations = () => store.getState().mutations;
  records.changeEffects(getMutations().flatMap(getActiveEffects), []);

  /** Follows the clock, so that a crash before the index is stored repeats no sequence. */
  function createSequence() {
    lastSequence = Math.max(lastSequence + 1, clock.getNow());
    return lastSequence;
  }

  function updateList(added: Mutation[], removed: Mutation[]) {
    const removedSequences = new Set(removed.map(item => item.sequence));
    const mutations = getMutations()
      .filter(item => !removedSequences.has(item.sequence))
      .concat(added);
    removed.forEach(item => storage.remove(getMutationKey(item.sequence)));
    added.forEach(item => storage.write(getMutationKey(item.sequence), item));
    const sequences = mutations.map(item => item.sequence);
    storage.write(INDEX_KEY, { writerId, lastSequence, sequences });
    store.setState({ mutations });
  }

  function commitChanges(added: Mutation[], removed: Mutation[]) {
    updateList(added, removed);
    records.changeEffects(
      added.flatMap(getActiveEffects),
      removed.flatMap(item => item.effects),
    );
  }

  function replaceMutation(mutation: Mutation) {
    if (mutation.status !== 'sent') {
      storage.write(getMutationKey(mutation.sequence), mutation);
    }
    store.setState({
      mutations: getMutations().map(item =>
        item.sequence === mutation.sequence ? mutation : item,
      ),
    });
  }

  /** The edits that lead to `baseHtml` and that the server cannot have applied, oldest first. */
  function findSupersededEdits(target: RecordKey, baseHtml: string) {
    const superseded: Mutation[] = [];
    let expectedHtml = baseHtml;
    const mutations = getMutations().filter(item => hasTarget(item, target));
    for (const mutation of mutations.reverse()) {
      const edit = getRichTextEdit(mutation);
      const isUnapplied = ['queued', 'rejected'].includes(mutation.status);
      if (edit?.contentHtml !== expectedHtml || !isUnapplied) {
        break;
      }
      superseded.unshift(mutation);
      expectedHtml = edit.baseHtml;
    }
    return { superseded, baseHtml: expectedHtml };
  }

  /** Gives the next edit of the record the base of `rejected`, whose text it contains. */
  function transferBase(rejected: Mutation) {
    const edit = getRichTextEdit(rejected);
    const next = getMutations().find(
      item =>
        isUnsent(item) &&
        item.sequence > rejected.sequence &&
        hasTarget(item, rejected.target) &&
        getRichTextEdit(item),
    );
    const nextEdit = next && getRichTextEdit(next);
    if (!edit || !next || nextEdit?.baseHtml !== edit.contentHtml) {
      return false;
    }
    nextEdit.baseHtml = edit.baseHtml;
    storage.write(getMutationKey(next.sequence), next);
    return true;
  }

  return {
    store,
    getMutations,
    hasUnsent: (target: RecordKey) =>
      getMutations().some(item => isUnsent(item) && hasTarget(item, target)),

    enqueue(mutation: NewMutation) {
      commitChanges(
        [{ ...mutation, sequence: createSequence(), status: 'queued' }],
        [],
      );
    },

    /** Coalesces `change` with the unapplied edits that it continues. */
    enqueueRichText(
      target: RecordKey,
      change: HtmlChange,
      build: (edit: RichTextEdit) => Omit<NewMutation, 'target'>,
    ) {
      const { superseded, baseHtml } = findSupersededEdits(
        target,
        change.baseHtml,
      );
      const sequence = createSequence();
      const mutation = build({
        contentHtml: change.contentHtml,
        updatedAt: change.updatedAt ?? clock.createTimestamp(),
        baseHtml,
        writerId,
        sequence,
      });
      commitChanges(
        [{ ...mutation, target, sequence, status: 'queued' }],
        superseded,
      );
    },

    /** Freezes and returns the oldest mutation that is not acknowledged. */
    takeNext() {
      const mutation = getMutations().find(isUnsent);
      if (mutation?.status === 'queued') {
        replaceMutation({ ...mutation, status: 'sent' });
      }
      return mutation;
    },

    acknowledge: (mutation: Mutation) =>
      replaceMutation({ ...mutation, status: 'acknowledged' }),

    reject(mutation: Mutation, rejectionCode: ApiErrorCode) {
      if (transferBase(mutation)) {
        commitChanges([], [mutation]);
        return;
      }
      replaceMutation({ ...mutation, status: 'rejected', rejectionCode });
      if (!getRichTextEdit(mutation)) {
        records.changeEffects([], mutation.effects);
      }
    },

    /** Queues a rejected mutation again, behind the others. */
    retry(mutation: Mutation) {
      const sequence = createSequence();
      const edit = getRichTextEdit(mutation);
      if (edit) {
        edit.sequence = sequence;
      }
      commitChanges([{ ...mutation, sequence, status: 'queued' }], [mutation]);
    },

    discard: (mutation: Mutation) => commitChanges([], [mutation]),

    /** Replaces the effects of `settled` with `updates`, which contain their results. */
    settle(settled: Mutation[], updates: RecordUpdate[]) {
      if (settled.length > 0) {
        updateList([], settled);
      }
      records.confirm(
        updates,
        settled.flatMap(item => item.effects),
      );
    },
  };
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
