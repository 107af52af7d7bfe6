import { waitFor } from '@testing-library/react-native';
import '../../test/nodeWebSocket';
import { HttpFailure } from '../../dev/memoryServer';
import {
  createSyncFixture,
  type SyncFixture,
} from '../../dev/memoryServer/syncFixture';
import { buildDailyNote } from '../../test/accountBuilders';
import { buildTask } from '../../test/builders';
import { getToday } from '../domain/calendarDate';
import { SINGLETON_ID } from '../store/recordTypes';

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture({ pageSize: 2 });
});
afterEach(() => fixture.close());

async function interruptFirstSync() {
  const { server } = fixture;
  Array.from({ length: 5 }, () => server.database.put('tasks', buildTask()));
  server.database.put(
    'notes',
    buildDailyNote(getToday(), { contentHtml: 'today' }),
  );
  const device = await fixture.addOfflineDevice();
  server.interceptOnce('GET /changes', handle => {
    device.controls.setOnline(false);
    return handle();
  });
  device.controls.setOnline(true);
  await waitFor(() =>
    expect(device.workspace.tables.tasks.getAll()).toHaveLength(2),
  );
  return device;
}

test("first sync delivers today's note before the history, with progress", async () => {
  const { workspace } = await interruptFirstSync();

  expect(workspace.tables.notes.getAll()).toMatchObject([
    { contentHtml: 'today' },
  ]);
  expect(workspace.status.getState().firstSyncProgress).toBeCloseTo(2 / 6);
});

test('first sync resumes from its cursor after a restart', async () => {
  const device = await interruptFirstSync();

  await device.restart();
  device.controls.setOnline(true);
  await device.sync();
  await device.waitForHydration();

  const pulls = fixture.server.listRequests('GET /changes');
  expect(pulls.filter(({ query }) => !query?.cursor)).toHaveLength(1);
  expect(device.workspace.tables.tasks.getAll()).toHaveLength(5);
  expect(device.workspace.status.getState().firstSyncProgress).toBeNull();
});

test('a failed pull is retried and reported as disconnected meanwhile', async () => {
  const { workspace } = await fixture.addDevice();
  const connectionStates: boolean[] = [];
  workspace.status.subscribe(({ isConnected }) =>
    connectionStates.push(isConnected),
  );
  fixture.server.failOnce('GET /changes', new HttpFailure(500, 'internal'));

  workspace.pullChanges();
  await waitFor(() => expect(connectionStates.includes(false)).toBeTruthy());
  await waitFor(() =>
    expect(workspace.status.getState().isConnected).toBeTruthy(),
  );

  expect(connectionStates.at(-1)).toBe(true);
});

test('an edit reaches another device through the socket', async () => {
  const [phone, tablet] = [
    await fixture.addDevice(),
    await fixture.addDevice(),
  ];
  await waitFor(() => expect(fixture.server.getSocketCount()).toBe(2));

  const id = phone.workspace.actions.createTask({ title: 'Book the hall' });
  await waitFor(() =>
    expect(tablet.workspace.tables.tasks.get(id)).toBeTruthy(),
  );

  expect(tablet.workspace.tables.tasks.get(id)?.title).toBe('Book the hall');
});

test('a dropped socket reconnects and pulls what it missed', async () => {
  const { workspace } = await fixture.addDevice();
  await waitFor(() => expect(fixture.server.getSocketCount()).toBe(1));

  fixture.server.disconnectSockets();
  const { id } = fixture.server.database.put('tasks', buildTask());
  await waitFor(() => expect(fixture.server.getSocketCount()).toBe(1));
  await waitFor(() => expect(workspace.tables.tasks.get(id)).toBeTruthy());

  expect(fixture.server.listRequests('POST /auth/socket-token')).toHaveLength(
    2,
  );
});

test('a pomodoro reaches another device through the socket', async () => {
  const [phone, tablet] = [
    await fixture.addDevice(),
    await fixture.addDevice(),
  ];
  await waitFor(() => expect(fixture.server.getSocketCount()).toBe(2));
  const getPomodoro = () => tablet.workspace.tables.pomodoro.get(SINGLETON_ID);
  const state = {
    phase: 'work',
    endsAt: null,
    pausedRemainingSec: 90,
  } as const;

  phone.workspace.actions.setPomodoro(state);
  await waitFor(() => expect(getPomodoro()?.phase).toBe('work'));

  expect(getPomodoro()).toMatchObject(state);
});

test('a restored server receives the notes and tasks that it lost', async () => {
  const { database } = fixture.server;
  const note = database.put(
    'notes',
    buildDailyNote('2027-01-04', {
      contentHtml: 'old',
      updatedAt: '2020-01-01T00:00:00Z',
    }),
  );
  const restoreBackup = database.createBackup();
  const device = await fixture.addDevice();
  const { actions } = device.workspace;
  actions.saveNote(note.date, { baseHtml: 'old', contentHtml: 'new' });
  const taskId = actions.createTask({ title: 'After the backup' });
  actions.updateTask(taskId, { status: 'done' });
  await device.sync();

  restoreBackup();
  await device.sync();
  await device.sync();

  expect(
    fixture.server.listRequests('PUT /notes/{id}').at(-1)?.body,
  ).toMatchObject({ baseHtml: 'old', contentHtml: 'new' });
  expect(database.get('notes', note.id).contentHtml).toBe('new');
  expect(database.get('tasks', taskId)).toMatchObject({
    title: 'After the backup',
    status: 'done',
  });
});
