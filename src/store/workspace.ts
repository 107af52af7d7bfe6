import { v5 as createNamedUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { ApiClient, ServerClock, User } from '../api';
import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { createDownloads } from '../sync/downloads';
import { createRetryLoop } from '../sync/retryLoop';
import { openSyncEngine } from '../sync/syncEngine';
import { createSyncStatusStore } from '../sync/syncStatus';
import { createAccountStorage } from './accountStorage';
import { createActions } from './actions/createActions';
import type { Runtime, StorePlatform } from './environment';
import { hydrateRecords } from './hydration';
import { createRecordStore } from './recordStore';
import { SINGLETON_ID, SINGLETON_TYPES } from './recordTypes';
import { resolveEntity } from './tables';

interface Options {
  platform: StorePlatform;
  runtime: Runtime;
  api: ApiClient;
  clock: ServerClock;
  /** The account as of sign-in; the stored record supersedes it. */
  user: User;
  /** False right after a sign-in, which has already proved the user's identity. */
  isRestored: boolean;
}

export function createNoteId(userId: string, date: CalendarDate): string {
  return createNamedUuid(date, userId);
}

/** Reads what today's note needs, by key. `start` reads the rest and begins to sync. */
export async function openWorkspace(options: Options) {
  const { platform, runtime, api, clock, user } = options;
  const userId = user.id;
  const status = createSyncStatusStore(platform.connectivity.isOnline());
  function setStorageFailure(hasStorageFailure: boolean) {
    if (hasStorageFailure !== status.getState().hasStorageFailure) {
      status.setState({ hasStorageFailure });
    }
  }
  const storage = createAccountStorage({
    storage: platform.storage,
    userId,
    onFailureChange: setStorageFailure,
  });
  const records = createRecordStore(storage);
  const { tables } = records;
  const getNoteId = (date: CalendarDate) => createNoteId(userId, date);
  const getTodayNoteId = () =>
    getNoteId(toCalendarDate(runtime.getDeviceTime()));
  const getUser = () => tables.user.get(SINGLETON_ID) ?? user;

  const [sync] = await Promise.all([
    openSyncEngine({ ...options, storage, records, status, getTodayNoteId }),
    records.load([
      ...SINGLETON_TYPES.map(type => ({ type, id: SINGLETON_ID })),
      { type: 'notes', id: getTodayNoteId() },
    ]),
  ]);
  if (!tables.user.get(SINGLETON_ID)) {
    records.confirm([{ type: 'user', id: SINGLETON_ID, record: user }]);
  }
  const actions = createActions({ tables, clock, sync, getNoteId });
  const downloads = createDownloads({
    userId,
    api,
    files: platform.files,
    documents: tables.documents,
    uploads: sync.uploads,
  });

  let isStopped = false;
  let unsubscribeFromLifecycle = () => {};
  const hydration = createRetryLoop({
    run: () => hydrateRecords(storage, records, () => isStopped),
    onError: () => setStorageFailure(true),
  });

  /** Runs only on launch and foreground, so that devices in two zones do not alternate. */
  function updateTimeZone() {
    const timeZone = runtime.getTimeZone();
    const isActive = platform.lifecycle.getStatus() !== 'background';
    const wasRejected = sync.outbox
      .getMutations()
      .some(
        ({ request, status: state }) =>
          state === 'rejected' &&
          request.route === 'PATCH /me' &&
          request.body.timeZone === timeZone,
      );
    if (isActive && !wasRejected && timeZone !== getUser().timeZone) {
      actions.updateUser({ timeZone });
    }
  }

  return {
    userId,
    api,
    clock,
    storage,
    records,
    tables,
    status,
    sync,
    actions,
    downloads,
    lock: createStore(() => ({
      isLocked: options.isRestored && getUser().biometricLock,
    })),
    getUser,
    getNoteId,
    resolveEntity: (id: string) => resolveEntity(tables.entities, id),
    pullChanges: sync.pullChanges,
    whenSaved: storage.flush,

    start() {
      updateTimeZone();
      unsubscribeFromLifecycle = platform.lifecycle.subscribe(updateTimeZone);
      sync.start();
      hydration.runNow();
    },

    /** Ends network and background work. Actions are still stored. */
    stop() {
      isStopped = true;
      unsubscribeFromLifecycle();
      sync.stop();
      hydration.stop();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
