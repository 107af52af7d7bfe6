import { configure } from '@testing-library/react-native';
import {
  createHeadlessDevice,
  type HeadlessDevice,
} from '../../test/headlessDevice';
import type { Runtime } from '../../src/store/environment';
import { startMemoryServer } from '.';

// The default timeout of `waitFor` is shorter than the backoff of two retries.
configure({ asyncUtilTimeout: 15_000 });

/** A memory server and the devices signed in to it. */
export async function createSyncFixture(options: { pageSize?: number } = {}) {
  const server = await startMemoryServer(options);
  const devices: HeadlessDevice[] = [];

  async function addOfflineDevice(runtime: Partial<Runtime> = {}) {
    const device = createHeadlessDevice(server.url, runtime);
    devices.push(device);
    device.controls.setOnline(false);
    const user = { ...server.database.account.user };
    await device.signIn({ token: 'memory-token', user });
    return device;
  }

  return {
    server,
    addOfflineDevice,
    async addDevice(runtime: Partial<Runtime> = {}) {
      const device = await addOfflineDevice(runtime);
      device.controls.setOnline(true);
      await device.sync();
      return device;
    },
    async close() {
      await Promise.all(devices.map(device => device.close()));
      await server.close();
    },
  };
}

export type SyncFixture = Awaited<ReturnType<typeof createSyncFixture>>;
