import { waitFor } from '@testing-library/react-native';
import { HttpFailure } from '../../dev/memoryServer';
import {
  createSyncFixture,
  type SyncFixture,
} from '../../dev/memoryServer/syncFixture';
import { buildDocument, buildMeeting, buildTask } from '../../test/builders';
import type { HeadlessDevice } from '../../test/headlessDevice';
import { getTypedText } from './mutation';

const DATE = '2027-01-04';
const SAVE_ROUTE = 'PUT /notes/{id}';

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture({ pageSize: 2 });
});
afterEach(() => fixture.close());

function saveNote(
  device: HeadlessDevice,
  baseHtml: string,
  contentHtml: string,
) {
  device.workspace.actions.saveNote(DATE, { baseHtml, contentHtml });
}

function getNoteHtml({ workspace }: HeadlessDevice) {
  return workspace.tables.notes.get(workspace.getNoteId(DATE))?.contentHtml;
}

function listSentEdits() {
  return fixture.server
    .listRequests(SAVE_ROUTE)
    .map(({ body }) => [body.baseHtml, body.contentHtml]);
}

async function reconnect(device: HeadlessDevice) {
  device.controls.setOnline(true);
  await device.sync();
}

test('offline writes survive a restart and replay in order', async () => {
  const device = await fixture.addOfflineDevice();
  const id = device.workspace.actions.createTask({ title: 'Draft' });
  device.workspace.actions.updateTask(id, { title: 'Final' });

  await device.restart();
  const titleAfterRestart = device.workspace.tables.tasks.get(id)?.title;
  await reconnect(device);

  expect(titleAfterRestart).toBe('Final');
  expect(fixture.server.database.get('tasks', id).title).toBe('Final');
  expect(device.workspace.sync.outbox.getMutations()).toEqual([]);
});

test('consecutive unsent note edits go out as one, from the first base', async () => {
  const device = await fixture.addOfflineDevice();
  saveNote(device, '', 'a');
  saveNote(device, 'a', 'ab');
  saveNote(device, 'ab', 'abc');

  await reconnect(device);

  expect(listSentEdits()).toEqual([['', 'abc']]);
});

test('an edit from another base is not coalesced', async () => {
  const device = await fixture.addOfflineDevice();
  saveNote(device, '', 'a');
  saveNote(device, 'x', 'xy');

  await reconnect(device);

  expect(listSentEdits()).toEqual([
    ['', 'a'],
    ['x', 'xy'],
  ]);
});

test('a sent edit is retried unchanged when typing continues', async () => {
  const device = await fixture.addDevice();
  fixture.server.interceptOnce(SAVE_ROUTE, () => {
    saveNote(device, 'a', 'ab');
    throw new HttpFailure(503, 'unavailable');
  });

  saveNote(device, '', 'a');
  await waitFor(() => expect(listSentEdits()).toHaveLength(3));

  const [first, retry, next] = fixture.server.listRequests(SAVE_ROUTE);
  expect(retry.body).toEqual(first.body);
  expect(next.body).toMatchObject({ baseHtml: 'a', contentHtml: 'ab' });
  expect(next.body.sequence).toBeGreaterThan(first.body.sequence);
});

test('an edit stored before a restart is not coalesced, since it may have been sent', async () => {
  const device = await fixture.addOfflineDevice();
  saveNote(device, '', 'a');
  await device.restart();

  saveNote(device, 'a', 'ab');
  await reconnect(device);

  expect(listSentEdits()).toEqual([
    ['', 'a'],
    ['a', 'ab'],
  ]);
});

test('a pull that started before the acknowledgement does not revert the edit', async () => {
  const device = await fixture.addDevice();
  const shownHtml = new Set<string | undefined>();
  device.workspace.tables.notes.subscribe(() =>
    shownHtml.add(getNoteHtml(device)),
  );
  fixture.server.interceptOnce('GET /changes', async handle => {
    const staleChanges = handle();
    saveNote(device, '', 'typed');
    const { getMutations } = device.workspace.sync.outbox;
    await waitFor(() => expect(getMutations()[0].status).toBe('acknowledged'));
    return staleChanges;
  });

  await device.workspace.pullChanges();
  await device.sync();

  expect([...shownHtml]).toEqual(['typed']);
});

test('a rejected write is rolled back and does not block the next', async () => {
  const device = await fixture.addDevice();
  const { actions, tables, sync } = device.workspace;
  fixture.server.failOnce(
    'PUT /tasks/{id}',
    new HttpFailure(400, 'invalid_request'),
  );

  actions.createTask({ title: 'Rejected' });
  actions.createTask({ title: 'Accepted' });
  await device.sync();

  expect(tables.tasks.getAll().map(task => task.title)).toEqual(['Accepted']);
  expect(sync.outbox.getMutations()).toMatchObject([
    { status: 'rejected', request: { body: { title: 'Rejected' } } },
  ]);
});

test('rejected note text stays visible after a restart', async () => {
  const device = await fixture.addDevice();
  fixture.server.failOnce(SAVE_ROUTE, new HttpFailure(413, 'too_large'));
  saveNote(device, '', 'long');
  await device.sync();

  await device.restart();

  expect(getNoteHtml(device)).toBe('long');
});

test('the edit after a rejected one starts from the rejected base', async () => {
  const device = await fixture.addDevice();
  fixture.server.failOnce(SAVE_ROUTE, new HttpFailure(413, 'too_large'));
  saveNote(device, '', 'long');
  await device.sync();

  saveNote(device, 'long', 'short');
  await device.sync();

  expect(listSentEdits()[1]).toEqual(['', 'short']);
  expect(device.workspace.status.getState().unsentCount).toBe(0);
});

test('an edit queued behind a rejected one inherits its base', async () => {
  const device = await fixture.addDevice();
  fixture.server.interceptOnce(SAVE_ROUTE, () => {
    saveNote(device, 'long', 'short');
    throw new HttpFailure(413, 'too_large');
  });

  saveNote(device, '', 'long');
  await device.sync();

  expect(listSentEdits()[1]).toEqual(['', 'short']);
});

test('editing a record that another device deleted is harmless', async () => {
  const task = fixture.server.database.put('tasks', buildTask());
  const device = await fixture.addDevice();
  device.controls.setOnline(false);
  device.workspace.actions.updateTask(task.id, { status: 'done' });
  fixture.server.database.remove('tasks', task.id);

  await reconnect(device);

  expect(device.workspace.tables.tasks.getAll()).toEqual([]);
  expect(device.workspace.status.getState().unsentCount).toBe(0);
});

async function typeInDeletedRecords() {
  const { database } = fixture.server;
  const document = database.put('documents', buildDocument());
  const meeting = database.put('meetings', buildMeeting());
  const device = await fixture.addDevice();
  device.controls.setOnline(false);
  const { actions } = device.workspace;
  actions.updateDocument(document.id, { text: 'Dra' });
  actions.updateDocument(document.id, { text: 'Draft' });
  actions.updateDocument(document.id, { title: 'Lease' });
  actions.saveMeetingNotes(meeting.id, {
    baseHtml: '',
    contentHtml: '<p>Notes</p>',
  });
  database.remove('documents', document.id);
  database.remove('meetings', meeting.id);
  return { device, document, meeting };
}

test('the last text typed into a record that another device deleted is set aside', async () => {
  const { device } = await typeInDeletedRecords();

  await reconnect(device);

  const mutations = device.workspace.sync.outbox.getMutations();
  expect(
    mutations.map(item => [item.rejectionCode, getTypedText(item)]),
  ).toEqual([
    ['deleted', 'Draft'],
    ['deleted', 'Notes'],
  ]);
  expect(device.workspace.tables.meetings.getAll()).toEqual([]);
});

test('text in a record that this device deleted too is dropped', async () => {
  const { device, document, meeting } = await typeInDeletedRecords();
  device.workspace.actions.deleteDocument(document.id);
  device.workspace.actions.deleteMeeting(meeting.id);

  await reconnect(device);

  expect(device.workspace.status.getState().unsentCount).toBe(0);
});

test('a 402 withdraws the digest and reports the limit', async () => {
  fixture.server.database.account.usage.digests = 2;
  const device = await fixture.addDevice();
  const onLimit = jest.fn();
  device.workspace.sync.subscribeToLimits(onLimit);

  device.workspace.actions.createDigest({ from: DATE, to: DATE });
  await device.sync();

  expect(onLimit).toHaveBeenCalledWith('digests');
  expect(device.workspace.tables.digests.getAll()).toEqual([]);
});

test('a device whose clock is a day ahead stamps edits with server time', async () => {
  const device = await fixture.addDevice({
    getDeviceTime: () => Date.now() + 86_400_000,
  });
  device.controls.setOnline(false);
  await device.restart();

  saveNote(device, '', 'a');
  await reconnect(device);

  const [{ body }] = fixture.server.listRequests(SAVE_ROUTE);
  expect(Math.abs(Date.parse(body.updatedAt) - Date.now())).toBeLessThan(
    60_000,
  );
});
