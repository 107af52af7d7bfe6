import { waitFor } from '@testing-library/react-native';
import { HttpFailure } from '../../dev/memoryServer';
import {
  createSyncFixture,
  type SyncFixture,
} from '../../dev/memoryServer/syncFixture';
import { buildTask } from '../../test/builders';

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
});
afterEach(() => fixture.close());

const countRevocations = () =>
  fixture.server.listRequests('POST /auth/sign-out').length;

test('signing out removes the token, the records and the files', async () => {
  fixture.server.database.put('tasks', buildTask());
  const { session, platform, controls, workspace } = await fixture.addDevice();
  await platform.files.writeText('recordings/1.aac', 'audio');

  await session.signOut();
  workspace.actions.createTask({ title: 'Written while unmounting' });
  await new Promise(resolve => setTimeout(resolve));

  const keys = await platform.storage.getAllKeys();
  expect(keys.filter(key => key !== 'clockOffsetMs')).toEqual([]);
  expect(controls.getState().secrets).toEqual({});
  expect(await platform.files.list('recordings')).toEqual([]);
  expect(countRevocations()).toBe(1);
});

test('signing out removes the records even when the keychain fails', async () => {
  fixture.server.database.put('tasks', buildTask());
  const { session, platform } = await fixture.addDevice();
  jest
    .spyOn(platform.secureStore, 'removeItem')
    .mockRejectedValue(new Error('keychain failed'));

  await expect(session.signOut()).rejects.toThrow('keychain failed');

  const keys = await platform.storage.getAllKeys();
  expect(keys.filter(key => key !== 'clockOffsetMs')).toEqual([]);
  expect(countRevocations()).toBe(1);
});

test('returning to sign-in from the lock revokes the token', async () => {
  const { session } = await fixture.addDevice();

  await session.requireSignIn();

  expect(countRevocations()).toBe(1);
});

test('a token signed out offline is revoked once online, after a restart too', async () => {
  const device = await fixture.addOfflineDevice();
  await device.session.signOut();
  await device.restart();
  const offlineCount = countRevocations();

  device.controls.setOnline(true);
  await waitFor(() => expect(device.controls.getState().secrets).toEqual({}));

  expect([offlineCount, countRevocations()]).toEqual([0, 1]);
  expect(device.session.store.getState().status).toBe('signedOut');
});

test.each([
  ['repeated after a 503', new HttpFailure(503, 'unavailable'), 2],
  ['not repeated after a 401', new HttpFailure(401, 'unauthorized'), 1],
])('a revocation is %s', async (_name, failure, expectedCount) => {
  const { session, controls } = await fixture.addDevice();
  fixture.server.failOnce('POST /auth/sign-out', failure);

  await session.signOut();
  await waitFor(() => expect(controls.getState().secrets).toEqual({}));

  expect(countRevocations()).toBe(expectedCount);
});

test("a deleted account's other device removes its records and files", async () => {
  fixture.server.database.put('tasks', buildTask());
  const { session, platform, workspace } = await fixture.addDevice();
  await platform.files.writeText('recordings/1.aac', 'audio');
  fixture.server.failOnce(
    'GET /changes',
    new HttpFailure(401, 'unauthorized', { isAccountDeleted: true }),
  );

  await workspace.pullChanges();
  await session.close();

  const keys = await platform.storage.getAllKeys();
  expect(keys.filter(key => key !== 'clockOffsetMs')).toEqual([]);
  expect(await platform.files.list('recordings')).toEqual([]);
  expect(session.store.getState()).toEqual({
    status: 'signedOut',
    expiredEmail: null,
    isAccountDeleted: true,
  });
});
