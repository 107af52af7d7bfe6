import { createStore } from 'zustand/vanilla';
import {
  createApiClient,
  createServerClock,
  type SignInResult,
  type User,
} from '../api';
import { createTaskQueue } from '../domain/taskQueue';
import type { Runtime, StorePlatform } from './environment';
import { createSignInMethods } from './signIn';
import { createStoredValue } from './storedValue';
import { startTokenRevoker, type TokenRevoker } from './tokenRevoker';
import { wipeWorkspace } from './wipe';
import { openWorkspace, type Workspace } from './workspace';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';

type SignOutCause = {
  /** Set when the server ended the session; its data is kept. */
  expiredEmail: string | null;
  isAccountDeleted?: boolean;
};

type SessionState =
  | { status: 'loading' }
  /** The device's storage could not be read. */
  | { status: 'failed' }
  | ({ status: 'signedOut' } & SignOutCause)
  | { status: 'signedIn'; workspace: Workspace };

interface Options {
  platform: StorePlatform;
  runtime: Runtime;
  /** Resolves when the state that the first screen needs has been read. */
  loadPreferences: () => Promise<void>;
}

export function createSession({ platform, runtime, loadPreferences }: Options) {
  const { configuration, storage, secureStore, notifications } = platform;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const storedUser = createStoredValue<User>(storage, USER_KEY);
  const storedOffset = createStoredValue<number>(storage, 'clockOffsetMs');
  const clock = createServerClock({
    getDeviceTime: runtime.getDeviceTime,
    onOffsetChange: offsetMs =>
      storedOffset
        .write(offsetMs)
        .catch(() => workspace?.status.setState({ hasStorageFailure: true })),
  });
  const clientOptions = {
    serverUrl: configuration.serverUrl,
    adapter: runtime.httpAdapter,
    clock,
  };
  /** Outlives an expired session, so that an editor can still store its last input. */
  let workspace: Workspace | null = null;
  let revoker: TokenRevoker | null = null;
  /** Transitions run one at a time, because each reads what the previous one stored. */
  const runTransition = createTaskQueue();

  const setState = (state: SessionState) => store.setState(state, true);
  const getRevoker = () =>
    (revoker ??= startTokenRevoker(platform, clientOptions));

  async function closeWorkspace() {
    workspace?.stop();
    await workspace?.storage.close();
    workspace = null;
  }

  async function endSession(ended: Workspace, cause: SignOutCause) {
    ended.stop();
    setState({ status: 'signedOut', ...cause });
    await secureStore.removeItem(TOKEN_KEY).finally(notifications.cancelAll);
  }

  async function startSession(
    { token, user }: SignInResult,
    isRestored: boolean,
  ) {
    const api = createApiClient({
      ...clientOptions,
      token,
      onUnauthorized: ({ isAccountDeleted }) =>
        runTransition(async () => {
          if (workspace?.api !== api) {
            return;
          }
          if (isAccountDeleted) {
            await wipeDevice({ isAccountDeleted });
          } else if (store.getState().status === 'signedIn') {
            await endSession(workspace, { expiredEmail: user.email });
          }
        }),
    });
    workspace = await openWorkspace({
      platform,
      runtime,
      api,
      clock,
      user,
      isRestored,
    });
    workspace.start();
    setState({ status: 'signedIn', workspace });
  }

  async function readStoredSession() {
    const [token, user, offsetMs] = await Promise.all([
      secureStore.getItem(TOKEN_KEY),
      storedUser.read(),
      storedOffset.read(),
      loadPreferences(),
    ]);
    clock.setOffsetMs(offsetMs ?? 0);
    getRevoker();
    if (token && user) {
      await startSession({ token, user }, true);
    } else {
      setState({ status: 'signedOut', expiredEmail: user?.email ?? null });
    }
  }

  function applySignIn(result: SignInResult) {
    return runTransition(async () => {
      await closeWorkspace();
      // A crash between the two writes must not pair one account with another's token.
      await secureStore.removeItem(TOKEN_KEY);
      await storedUser.write(result.user);
      await secureStore.setItem(TOKEN_KEY, result.token);
      await startSession(result, false);
    });
  }

  async function wipeDevice(
    cause: Pick<SignOutCause, 'isAccountDeleted'> = {},
  ) {
    const ended = workspace;
    if (!ended) {
      return;
    }
    workspace = null;
    // A keychain or notification failure must not leave the records behind.
    await endSession(ended, { ...cause, expiredEmail: null }).finally(
      async () => {
        await storedUser.remove();
        await wipeWorkspace(ended, platform);
      },
    );
  }

  async function queueRevocation() {
    const token = await secureStore.getItem(TOKEN_KEY);
    if (token) {
      await getRevoker().addToken(token);
    }
  }

  /** Runs `endLocally`, and revokes the session's token now or when next online. */
  function revokeSession(endLocally: () => Promise<void>) {
    return runTransition(() => queueRevocation().finally(endLocally)).finally(
      () => revoker?.revokeTokens(),
    );
  }

  return {
    ...createSignInMethods({
      api: createApiClient(clientOptions),
      deviceName: configuration.deviceName,
      getTimeZone: runtime.getTimeZone,
      onSignIn: applySignIn,
    }),
    store,
    applySignIn,
    close: () =>
      runTransition(() => {
        revoker?.stop();
        revoker = null;
        return closeWorkspace();
      }),
    restore: () =>
      runTransition(() =>
        readStoredSession().catch(error => {
          console.error('Reading the stored session failed', error);
          setState({ status: 'failed' });
        }),
      ),
    signOut: () => revokeSession(() => wipeDevice()),
    /** Returns to sign-in and keeps the account's data, for a user who cannot pass the lock. */
    requireSignIn: () =>
      revokeSession(async () => {
        if (workspace) {
          await endSession(workspace, {
            expiredEmail: workspace.getUser().email,
          });
        }
      }),
    async deleteAccount() {
      await workspace?.api.send({ route: 'DELETE /me' });
      await runTransition(() => wipeDevice({ isAccountDeleted: true }));
    },
  };
}
