import type { Changes, Pomodoro, RecordType, Usage, User } from '../src/api';
import { createAppStore } from '../src/store/appStore';
import type { Runtime } from '../src/store/environment';
import { RECORD_TYPES, SINGLETON_ID } from '../src/store/recordTypes';
import { buildUsage, buildUser } from './accountBuilders';
import type { DeviceState } from './device/deviceState';
import { createFakePlatform } from './fakePlatform';
import { getWorkspace } from './headlessDevice';

export interface TestStoreOptions {
  records?: Partial<Pick<Changes, RecordType>>;
  user?: Partial<User>;
  usage?: Partial<Usage>;
  pomodoro?: Pomodoro;
  device?: Partial<DeviceState>;
  runtime?: Partial<Runtime>;
  /** Puts the device online, against this server. */
  serverUrl?: string;
}

/** A signed-in store on a fake platform, offline unless `options.serverUrl` is set. */
export async function createTestStore(options: TestStoreOptions = {}) {
  const { platform, controls } = createFakePlatform(options.device);
  controls.setOnline(!!options.serverUrl);
  platform.configuration.serverUrl =
    options.serverUrl ?? platform.configuration.serverUrl;
  const store = createAppStore(platform, options.runtime);
  await store.session.applySignIn({
    token: 'test',
    user: buildUser(options.user),
  });
  const workspace = getWorkspace(store);
  workspace.records.confirm([
    { type: 'usage', id: SINGLETON_ID, record: buildUsage(options.usage) },
    { type: 'pomodoro', id: SINGLETON_ID, record: options.pomodoro ?? null },
    ...RECORD_TYPES.flatMap(type =>
      (options.records?.[type] ?? []).map(record => ({
        type,
        id: record.id,
        record,
      })),
    ),
  ]);
  RECORD_TYPES.forEach(type => workspace.tables[type].markHydrated());
  workspace.status.setState({ firstSyncProgress: null });
  await workspace.whenSaved();
  return { store, workspace, platform, controls };
}
