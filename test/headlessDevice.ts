import type { SignInResult } from '../src/api';
import { createAppStore, type AppStore } from '../src/store/appStore';
import type { Runtime } from '../src/store/environment';
import { RECORD_TYPES } from '../src/store/recordTypes';
import { createDeviceStore } from './device/deviceState';
import { createMemoryFiles } from './device/memoryFiles';
import { createMemoryStorage } from './device/memoryStorage';
import { createSimulatedDevice } from './device/simulatedDevice';

export function getWorkspace(store: AppStore) {
  const session = store.session.store.getState();
  if (session.status !== 'signedIn') {
    throw new Error(`Expected a signed-in session, got ${session.status}`);
  }
  return session.workspace;
}

/** The app's store and sync code on a simulated device, without React Native. */
export function createHeadlessDevice(
  serverUrl: string,
  runtime: Partial<Runtime> = {},
) {
  const { files, controls: fileControls } = createMemoryFiles();
  const { capabilities, controls } = createSimulatedDevice(
    createDeviceStore({}),
    createMemoryStorage(),
    { async open() {}, setPaused() {}, async close() {} },
  );
  const platform = {
    ...capabilities,
    files,
    configuration: {
      serverUrl,
      deviceName: 'Headless device',
      store: 'apple' as const,
      appVersion: '1.0.0',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
  };
  let store = createAppStore(platform, runtime);

  async function waitForHydration() {
    const { tables } = getWorkspace(store);
    await Promise.all(RECORD_TYPES.map(type => tables[type].whenHydrated()));
  }

  async function launch() {
    store = createAppStore(platform, runtime);
    await store.session.restore();
  }

  return {
    platform,
    controls: { ...controls, ...fileControls },
    get session() {
      return store.session;
    },
    get workspace() {
      return getWorkspace(store);
    },
    waitForHydration,
    launch,
    close: () => store.session.close(),
    async signIn(result: SignInResult) {
      await store.session.applySignIn(result);
      await waitForHydration();
    },
    async restart() {
      await store.session.close();
      await launch();
    },
    /** Resolves to whether the outbox, the uploads and then a pull all succeeded. */
    async sync() {
      const workspace = getWorkspace(store);
      const outcomes = await workspace.sync.syncNow();
      return (await workspace.pullChanges()) && outcomes.every(Boolean);
    },
  };
}

export type HeadlessDevice = ReturnType<typeof createHeadlessDevice>;
