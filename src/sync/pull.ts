import { hasErrorCode, type ApiClient, type ServerClock } from '../api';
import type { AccountStorage } from '../store/accountStorage';
import type { RecordStore } from '../store/recordStore';
import { listUpdates } from './changes';
import type { Outbox } from './outbox';
import { recoverFromReset } from './recovery';
import type { SyncStatusStore } from './syncStatus';

const STATE_KEY = 'pull';

interface PullState {
  cursor?: string;
  /** Null once the whole history has arrived. */
  firstSyncProgress: number | null;
  /** The server time at which the stored records were last current. */
  pulledAt: string;
}

interface Options {
  api: ApiClient;
  clock: ServerClock;
  storage: AccountStorage;
  records: RecordStore;
  outbox: Outbox;
  status: SyncStatusStore;
  getTodayNoteId: () => string;
  canRun: () => boolean;
}

/** Resolves to a function that reads `GET /changes` to its end. */
export async function openPull(options: Options) {
  const { api, clock, storage, records, outbox, status, canRun } = options;
  const [storedState] = await storage.read<PullState>([STATE_KEY]);
  let state = storedState ?? {
    firstSyncProgress: 0,
    pulledAt: new Date(0).toISOString(),
  };
  status.setState({ firstSyncProgress: state.firstSyncProgress });

  /** Call in the same tick as the page's records, so that both commit together. */
  function saveState(changes: Partial<PullState>) {
    state = { ...state, ...changes };
    storage.write(STATE_KEY, state);
    status.setState({ firstSyncProgress: state.firstSyncProgress });
  }

  /** History arrives oldest first, so today's note would be last. */
  async function pullTodayNote() {
    const id = options.getTodayNoteId();
    try {
      const record = await api.send({ route: 'GET /notes/{id}', id });
      records.confirm([{ type: 'notes', id, record }]);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
  }

  /** Resolves to whether another page follows. */
  async function pullPage() {
    // Only a request that starts after an acknowledgement is sure to see its result.
    const acknowledged = outbox
      .getMutations()
      .filter(mutation => mutation.status === 'acknowledged');
    const changes = await api.send({
      route: 'GET /changes',
      query: { cursor: state.cursor },
    });
    const { cursor, hasMore, progress } = changes;
    outbox.settle(hasMore ? [] : acknowledged, listUpdates(changes));
    const isFirstSync = hasMore && state.firstSyncProgress !== null;
    saveState({
      cursor,
      firstSyncProgress: isFirstSync ? progress : null,
      pulledAt: hasMore ? state.pulledAt : clock.createTimestamp(),
    });
    return hasMore;
  }

  return async function pullChanges() {
    if (state.firstSyncProgress !== null) {
      await pullTodayNote();
    }
    let hasMore = true;
    while (hasMore && canRun()) {
      try {
        hasMore = await pullPage();
      } catch (error) {
        if (!hasErrorCode(error, 'cursor_reset')) {
          throw error;
        }
        await recoverFromReset({
          ...options,
          pulledAt: state.pulledAt,
          saveCursor: cursor => saveState({ cursor }),
        });
      }
    }
  };
}
