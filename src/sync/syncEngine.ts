import {
  ApiError,
  type ApiClient,
  type LimitKind,
  type Pomodoro,
  type ServerClock,
} from '../api';
import type { Platform } from '../platform/Platform';
import { createEmitter, type Unsubscribe } from '../platform/subscription';
import type { AccountStorage } from '../store/accountStorage';
import type { RecordStore } from '../store/recordStore';
import { SINGLETON_ID } from '../store/recordTypes';
import { isUnsent } from './mutation';
import { openOutbox } from './outbox';
import { openPull } from './pull';
import { pushMutations } from './push';
import { createRetryLoop } from './retryLoop';
import { createRealtimeSocket } from './socket';
import type { SyncStatusStore } from './syncStatus';
import { isOnlyCopy, openUploadQueue } from './uploads';

interface Options {
  platform: Pick<
    Platform,
    'configuration' | 'connectivity' | 'lifecycle' | 'files'
  >;
  api: ApiClient;
  clock: ServerClock;
  storage: AccountStorage;
  records: RecordStore;
  status: SyncStatusStore;
  getTodayNoteId: () => string;
}

/** Decides when the outbox, the pull, the uploads and the socket run. */
export async function openSyncEngine(options: Options) {
  const { platform, api, clock, storage, records, status } = options;
  const { configuration, connectivity, lifecycle, files } = platform;
  const limitEvents = createEmitter<LimitKind>();
  const onLimitReached = limitEvents.emit;
  let subscriptions: Unsubscribe[] = [];
  const canRun = () => subscriptions.length > 0 && connectivity.isOnline();

  function onError(error: unknown) {
    status.setState({ isConnected: false });
    if (!(error instanceof ApiError)) {
      console.error('Sync failed with an unexpected error', error);
    }
  }

  const outbox = await openOutbox(storage, records, clock);
  const pullChanges = await openPull({ ...options, outbox, canRun });
  const pullLoop = createRetryLoop({
    canRun,
    onError,
    async run() {
      await pullChanges();
      status.setState({ isConnected: connectivity.isOnline() });
    },
  });
  const pushLoop = createRetryLoop({
    canRun,
    onError,
    async run() {
      if (outbox.getMutations().some(isUnsent)) {
        await pushMutations({ api, outbox, canRun, onLimitReached });
        pullLoop.runNow();
      }
    },
  });
  const uploads = await openUploadQueue({
    api,
    files,
    storage,
    outbox,
    canRun,
    onLimitReached,
    onAccepted: pullLoop.runNow,
  });
  const uploadLoop = createRetryLoop({ canRun, onError, run: uploads.sendAll });
  const loops = [pushLoop, pullLoop, uploadLoop];

  function receivePomodoro(record: Pomodoro) {
    const current = records.tables.pomodoro.get(SINGLETON_ID);
    if (Date.parse(record.updatedAt) > Date.parse(current?.updatedAt ?? '')) {
      records.confirm([{ type: 'pomodoro', id: SINGLETON_ID, record }]);
    }
  }

  const socket = createRealtimeSocket({
    serverUrl: configuration.serverUrl,
    api,
    canRun,
    onWorkspaceChanged: pullLoop.runNow,
    onPomodoro: receivePomodoro,
    // The pull reports whether the API is reachable, and covers missed events.
    onError: pullLoop.request,
    onConnect() {
      loops.forEach(loop => loop.runNow());
      api.send({ route: 'GET /pomodoro' }).then(receivePomodoro, onError);
    },
  });

  function syncNow() {
    socket.connect();
    return Promise.all(loops.map(loop => loop.runNow()));
  }

  function updateUnsentCount() {
    const mutations = outbox.getMutations();
    const unsentCount =
      mutations.filter(item => item.status !== 'acknowledged').length +
      uploads.getUploads().filter(isOnlyCopy).length;
    if (unsentCount !== status.getState().unsentCount) {
      status.setState({ unsentCount });
    }
  }

  function handleConnectivityChange(isOnline: boolean) {
    status.setState({ isConnected: isOnline });
    if (isOnline) {
      syncNow();
    } else {
      socket.disconnect();
    }
  }

  records.tables.user.subscribe(([{ previous, current }]) => {
    if (previous && previous.plan !== current?.plan) {
      uploads.retryOverLimit();
    }
  });
  records.tables.usage.subscribe(([{ previous, current }]) => {
    if (previous && previous.month !== current?.month) {
      uploads.retryOverLimit();
    }
  });
  outbox.store.subscribe(updateUnsentCount);
  uploads.store.subscribe(updateUnsentCount);
  updateUnsentCount();

  return {
    outbox,
    uploads,
    syncNow,
    pullChanges: pullLoop.runNow,
    sendPomodoro: socket.sendPomodoro,
    subscribeToLimits: limitEvents.subscribe,

    start() {
      subscriptions = [
        outbox.store.subscribe(pushLoop.request),
        outbox.store.subscribe(uploadLoop.request),
        uploads.store.subscribe(uploadLoop.request),
        connectivity.subscribe(handleConnectivityChange),
        lifecycle.subscribe(appStatus => appStatus === 'active' && syncNow()),
      ];
      handleConnectivityChange(connectivity.isOnline());
    },

    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      loops.forEach(loop => loop.stop());
      socket.stop();
      uploads.abortTransfers();
    },
  };
}

export type SyncEngine = Awaited<ReturnType<typeof openSyncEngine>>;
