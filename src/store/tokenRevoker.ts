import {
  ApiError,
  createApiClient,
  hasErrorCode,
  type ApiClientOptions,
} from '../api';
import { createTaskQueue } from '../domain/taskQueue';
import { createRetryLoop } from '../sync/retryLoop';
import type { StorePlatform } from './environment';

const TOKENS_KEY = 'tokensToRevoke';

/**
 * Revokes the tokens of ended sessions. Each one stays in the secure store
 * until the server has answered, so that signing out works offline.
 */
export function startTokenRevoker(
  { secureStore, connectivity }: StorePlatform,
  clientOptions: ApiClientOptions,
) {
  const runUpdate = createTaskQueue();

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secureStore.getItem(TOKENS_KEY)) ?? '[]');
  }

  function updateTokens(update: (tokens: string[]) => string[]) {
    return runUpdate(async () => {
      const tokens = update(await readTokens());
      await (tokens.length > 0
        ? secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens))
        : secureStore.removeItem(TOKENS_KEY));
    });
  }

  async function revokeToken(token: string) {
    const api = createApiClient({ ...clientOptions, token });
    await api.send({ route: 'POST /auth/sign-out' }).catch(error => {
      // A 401 means that the session has already ended.
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    });
    await updateTokens(tokens => tokens.filter(other => other !== token));
  }

  const loop = createRetryLoop({
    canRun: () => connectivity.isOnline(),
    onError(error) {
      if (!(error instanceof ApiError)) {
        console.warn('Updating the tokens to revoke failed', error);
      }
    },
    async run() {
      for (const token of await readTokens()) {
        await revokeToken(token);
      }
    },
  });
  const unsubscribe = connectivity.subscribe(loop.runNow);
  loop.runNow();

  return {
    addToken: (token: string) => updateTokens(tokens => [...tokens, token]),
    /** Resolves after one attempt; a failed one is retried in the background. */
    revokeTokens: loop.runNow,
    stop() {
      unsubscribe();
      loop.stop();
    },
  };
}

export type TokenRevoker = ReturnType<typeof startTokenRevoker>;
