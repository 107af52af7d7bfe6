import { createStore } from 'zustand/vanilla';
import {
  createApiClient,
  createServerClock,
  type SignInResult,
  type SignInVerification,
  type User,
} from '../api';
import { createTaskQueue } from '../domain/taskQueue';
import type { AppleCredential } from '../platform/authentication';
import type { Runtime, StorePlatform } from './environment';
import { createStoredValue } from './storedValue';
import { wipeWorkspace } from './wipe';
import { openWorkspace, type Workspace } from './workspace';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';
const MAX_DEVICE_NAME_LENGTH = 100;

type SessionState =
  | { status: 'loading' }
  /** The device's storage could not be read. */
  | { status: 'failed' }
  /** `expiredEmail` is set when the server ended the session; its data is kept. */
  | { status: 'signedOut'; expiredEmail: string | null }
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
  const publicApi = createApiClient(clientOptions);
  /** Outlives an expired session, so that an editor can still store its last input. */
  let workspace: Workspace | null = null;
  /** Transitions run one at a time, because each reads what the previous one stored. */
  const runTransition = createTaskQueue();

  const setState = (state: SessionState) => store.setState(state, true);

  async function closeWorkspace() {
    workspace?.stop();
    await workspace?.storage.close();
    workspace = null;
  }

  async function endSession(ended: Workspace, expiredEmail: string | null) {
    ended.stop();
    setState({ status: 'signedOut', expiredEmail });
    await secureStore.removeItem(TOKEN_KEY).finally(notifications.cancelAll);
  }

  async function startSession(
    { token, user }: SignInResult,
    isRestored: boolean,
  ) {
    const api = createApiClient({
      ...clientOptions,
      token,
      onUnauthorized: () =>
        runTransition(async () => {
          const state = store.getState();
          if (state.status === 'signedIn' && state.workspace.api === api) {
            await endSession(state.workspace, user.email);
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

  function describeDevice() {
    return {
      timeZone: runtime.getTimeZone(),
      deviceName: configuration.deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
    };
  }

  async function verifySignIn(proof: SignInVerification) {
    const body = { ...proof, ...describeDevice() };
    await applySignIn(
      await publicApi.send({ route: 'POST /auth/verify', body }),
    );
  }

  function wipeDevice() {
    return runTransition(async () => {
      const ended = workspace;
      if (!ended) {
        return;
      }
      workspace = null;
      // A keychain or notification failure must not leave the records behind.
      await endSession(ended, null).finally(async () => {
        await storedUser.remove();
        await wipeWorkspace(ended, platform);
      });
    });
  }

  /** Works offline: the token is then discarded without being revoked. */
  function revokeTokenAfter(transition: Promise<void>) {
    const api = workspace?.api;
    return transition.finally(() =>
      Promise.allSettled([api?.send({ route: 'POST /auth/sign-out' })]),
    );
  }

  return {
    store,
    applySignIn,
    close: () => runTransition(closeWorkspace),
    restore: () =>
      runTransition(() =>
        readStoredSession().catch(error => {
          console.error('Reading the stored session failed', error);
          setState({ status: 'failed' });
        }),
      ),
    sendLink: (email: string) =>
      publicApi.send({ route: 'POST /auth/link', body: { email } }),
    verifyCode: (email: string, code: string) => verifySignIn({ email, code }),
    verifyToken: (token: string) => verifySignIn({ token }),
    async signInWithApple(credential: AppleCredential) {
      const body = { ...credential, ...describeDevice() };
      await applySignIn(
        await publicApi.send({ route: 'POST /auth/apple', body }),
      );
    },
    signOut: () => revokeTokenAfter(wipeDevice()),
    /** Returns to sign-in and keeps the account's data, for a user who cannot pass the lock. */
    requireSignIn: () =>
      revokeTokenAfter(
        runTransition(async () => {
          if (workspace) {
            await endSession(workspace, workspace.getUser().email);
          }
        }),
      ),
    async deleteAccount() {
      await workspace?.api.send({ route: 'DELETE /me' });
      await wipeDevice();
    },
  };
}
