import io from 'socket.io-client';
import type { ApiClient, Pomodoro } from '../api';
import { createRetryLoop } from './retryLoop';

const CONNECT_TIMEOUT_MS = 10_000;
/** A connection that drops sooner counts as a failure, so that its backoff grows. */
const MIN_STABLE_CONNECTION_MS = 5000;

interface Options {
  serverUrl: string;
  api: ApiClient;
  canRun: () => boolean;
  onConnect: () => void;
  onWorkspaceChanged: () => void;
  onPomodoro: (pomodoro: Pomodoro) => void;
  onError: (error: unknown) => void;
}

/** Reconnects by itself, because each attempt needs a new short-lived token. */
export function createRealtimeSocket(options: Options) {
  const { serverUrl, api, canRun } = options;
  let socket: SocketIOClient.Socket | null = null;
  let closeConnection = () => {};

  function runConnection(token: string) {
    return new Promise<void>((resolve, reject) => {
      const startedAt = Date.now();
      const connection = io(serverUrl, {
        query: { token },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
        timeout: CONNECT_TIMEOUT_MS,
      });
      socket = connection;
      closeConnection = () => {
        socket = null;
        connection.removeAllListeners();
        connection.close();
        resolve();
      };
      function handleFailure(reason: unknown) {
        if (Date.now() - startedAt < MIN_STABLE_CONNECTION_MS) {
          reject(new Error(`The socket closed: ${String(reason)}`));
        } else {
          loop.request();
        }
        closeConnection();
      }
      connection.on('connect', options.onConnect);
      connection.on('workspace:changed', options.onWorkspaceChanged);
      connection.on('pomodoro:set', options.onPomodoro);
      for (const event of ['connect_error', 'error', 'disconnect']) {
        connection.on(event, handleFailure);
      }
    });
  }

  const loop = createRetryLoop({
    canRun,
    onError: options.onError,
    async run() {
      const { token } = await api.send({ route: 'POST /auth/socket-token' });
      if (canRun()) {
        await runConnection(token);
      }
    },
  });

  return {
    connect() {
      if (!socket) {
        loop.runNow();
      }
    },
    disconnect: () => closeConnection(),
    /** Dropped without a connection; the outbox delivers the same state. */
    sendPomodoro(pomodoro: Pomodoro) {
      if (socket?.connected) {
        socket.emit('pomodoro:set', pomodoro);
      }
    },
    stop() {
      loop.stop();
      closeConnection();
    },
  };
}
