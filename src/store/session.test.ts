import { waitFor } from '@testing-library/react-native';
import { HttpFailure, MEMORY_SIGN_IN_CODE } from '../../dev/memoryServer';
import {
  createSyncFixture,
  type SyncFixture,
} from '../../dev/memoryServer/syncFixture';
import { buildDailyNote, buildUser } from '../../test/accountBuilders';
import { buildTask } from '../../test/builders';
import { getToday } from '../domain/calendarDate';

const OTHER_USER = buildUser({ id: '0c9d2a41-6b7e-4c1f-8d3a-5e4f6a7b8c9d' });

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture({ pageSize: 2 });
});
afterEach(() => fixture.close());

async function expireSessionWithUnsentTask() {
  const device = await fixture.addDevice();
  fixture.server.failOnce(
    'PUT /tasks/{id}',
    new HttpFailure(401, 'unauthorized'),
  );
  const taskId = device.workspace.actions.createTask({ title: 'Unsent' });
  await waitFor(() =>
    expect(device.session.store.getState().status).toBe('signedOut'),
  );
  return { device, taskId };
}

test('a 401 returns to sign-in, and the unsent edit goes out after it', async () => {
  const { device, taskId } = await expireSessionWithUnsentTask();
  const expiredState = device.session.store.getState();

  await device.session.verifyCode('sam@example.com', MEMORY_SIGN_IN_CODE);
  await device.sync();

  expect(expiredState).toEqual({
    status: 'signedOut',
    expiredEmail: 'sam@example.com',
  });
  expect(fixture.server.database.get('tasks', taskId).title).toBe('Unsent');
});

test("another account neither sees nor sends the first account's edits", async () => {
  const { device } = await expireSessionWithUnsentTask();
  device.controls.setOnline(false);

  await device.signIn({ token: 'other', user: OTHER_USER });

  expect(device.workspace.tables.tasks.getAll()).toEqual([]);
  expect(device.workspace.sync.outbox.getMutations()).toEqual([]);
});

test("a late 401 for the first account does not end another account's session", async () => {
  const device = await fixture.addOfflineDevice();
  const firstApi = device.workspace.api;
  await device.signIn({ token: 'other', user: OTHER_USER });
  fixture.server.failOnce('GET /usage', new HttpFailure(401, 'unauthorized'));

  await expect(firstApi.send({ route: 'GET /usage' })).rejects.toThrow();
  await device.restart();

  expect(device.session.store.getState().status).toBe('signedIn');
});

test("signing out keeps the files of another account's expired session", async () => {
  const { device } = await expireSessionWithUnsentTask();
  const { files } = device.platform;
  await files.writeText('recordings/unsent.aac', 'audio');
  await device.signIn({ token: 'other', user: OTHER_USER });

  await device.session.signOut();

  expect(await files.list('recordings')).toEqual(['recordings/unsent.aac']);
});

test('a wrong code rejects with its error code', async () => {
  const { session } = await fixture.addOfflineDevice();

  await expect(
    session.verifyCode('sam@example.com', '0'),
  ).rejects.toMatchObject({ code: 'invalid_code' });
});

test('an unreachable server keeps the session', async () => {
  const device = await fixture.addDevice();
  await fixture.server.close();

  await device.restart();
  await device.sync();

  expect(device.workspace.status.getState().isConnected).toBe(false);
});

test('a failed storage write is reported and stored once storage recovers', async () => {
  const device = await fixture.addOfflineDevice();
  const { actions, status } = device.workspace;
  device.controls.setState({ isStorageFailing: true });
  const id = actions.createTask({ title: 'Kept' });
  await waitFor(() => expect(status.getState().hasStorageFailure).toBeTruthy());

  device.controls.setState({ isStorageFailing: false });
  await waitFor(() => expect(status.getState().hasStorageFailure).toBeFalsy());
  await device.restart();

  expect(device.workspace.tables.tasks.get(id)?.title).toBe('Kept');
});

test("a cold start reads today's note and none of the history", async () => {
  const { database } = fixture.server;
  const note = database.put('notes', buildDailyNote(getToday()));
  database.put('notes', buildDailyNote('2020-01-01'));
  database.put('tasks', buildTask());
  const device = await fixture.addDevice();

  await device.restart();

  expect(device.workspace.tables.notes.getAll()).toEqual([note]);
  expect(device.workspace.tables.tasks.getAll()).toEqual([]);
});

test('a note above the size of one storage value survives a restart', async () => {
  const device = await fixture.addOfflineDevice();
  const setMany = jest.spyOn(device.platform.storage, 'setMany');
  const contentHtml = '漢😀'.repeat(160_000);

  device.workspace.actions.saveNote(getToday(), {
    baseHtml: contentHtml.slice(1),
    contentHtml,
  });
  await device.restart();

  const values = setMany.mock.calls.flatMap(([entries]) =>
    Object.values(entries),
  );
  expect(
    values.filter(value => Buffer.byteLength(value) > 2_000_000),
  ).toHaveLength(0);
  expect(
    values.filter(value => Buffer.from(value).toString() !== value),
  ).toHaveLength(0);
  expect(
    device.workspace.tables.notes.getAll()[0].contentHtml === contentHtml,
  ).toBe(true);
});

test('a new time zone is sent when the app returns to the foreground', async () => {
  let timeZone = 'Europe/Madrid';
  const device = await fixture.addDevice({ getTimeZone: () => timeZone });

  timeZone = 'America/Lima';
  device.controls.setAppStatus('active');
  await device.sync();

  expect(fixture.server.database.account.user.timeZone).toBe('America/Lima');
});
