import { waitFor } from '@testing-library/react-native';
import {
  createSyncFixture,
  type SyncFixture,
} from '../../dev/memoryServer/syncFixture';
import type { HeadlessDevice } from '../../test/headlessDevice';

const FILE = {
  path: 'recordings/1.aac',
  name: '1.aac',
  mimeType: 'audio/aac',
  byteCount: 5,
};
const ACCEPTED = { status: 202, body: '{}' };
const LIMIT_REACHED = {
  status: 402,
  body: JSON.stringify({
    code: 'limit_reached',
    limit: 'meetingMinutes',
    message: '',
    requestId: '1',
  }),
};

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture({ pageSize: 2 });
});
afterEach(() => fixture.close());

async function recordMeeting({
  workspace: { actions },
  platform,
}: HeadlessDevice) {
  await platform.files.writeText(FILE.path, 'audio');
  const id = actions.createMeeting({
    title: 'Review',
    startedAt: new Date().toISOString(),
  });
  actions.uploadMeetingAudio(id, FILE);
  return id;
}

const hasFile = async ({ platform }: HeadlessDevice) =>
  (await platform.files.getByteCount(FILE.path)) !== null;

test('a file queued offline uploads after its record and is then removed', async () => {
  const device = await fixture.addOfflineDevice();
  const id = await recordMeeting(device);
  const handleTransfer = jest.fn(async () => {
    fixture.server.database.get('meetings', id);
    return ACCEPTED;
  });
  device.controls.setTransferHandler(handleTransfer);

  await device.restart();
  device.controls.setOnline(true);
  await waitFor(() =>
    expect(device.workspace.status.getState().unsentCount).toBe(0),
  );
  await device.sync();

  expect(handleTransfer).toHaveBeenCalledTimes(1);
  expect(await hasFile(device)).toBe(false);
});

test('a running upload reports progress and does not block the outbox', async () => {
  const device = await fixture.addDevice();
  const { actions, sync } = device.workspace;
  device.controls.setTransferHandler(
    ({ onProgress }) => new Promise(() => onProgress?.(0.4)),
  );
  const id = await recordMeeting(device);
  await waitFor(() =>
    expect(sync.uploads.getUpload(id)?.progress).toBeTruthy(),
  );

  const taskId = actions.createTask({ title: 'Meanwhile' });
  await waitFor(() =>
    expect(fixture.server.database.find('tasks', taskId)).toBeTruthy(),
  );

  expect(sync.uploads.getUpload(id)?.progress).toBe(0.4);
});

test.each([
  ['a 503', { status: 503, body: '<html>' }],
  ["a captive portal's 200", { status: 200, body: '<html>' }],
])('an upload is retried after %s', async (_name, response) => {
  const device = await fixture.addDevice();
  const handleTransfer = jest
    .fn()
    .mockResolvedValueOnce(response)
    .mockResolvedValue(ACCEPTED);
  device.controls.setTransferHandler(handleTransfer);

  const id = await recordMeeting(device);
  await waitFor(() =>
    expect(device.workspace.sync.uploads.getUpload(id)).toBeFalsy(),
  );

  expect(handleTransfer).toHaveBeenCalledTimes(2);
});

test('a refused upload keeps its file', async () => {
  const device = await fixture.addDevice();
  device.controls.setTransferHandler(async () => LIMIT_REACHED);
  const { uploads } = device.workspace.sync;

  const id = await recordMeeting(device);
  await waitFor(() => expect(uploads.getUpload(id)?.failure).toBeTruthy());

  expect(uploads.getUpload(id)?.failure).toBe('limit_reached');
  expect(await hasFile(device)).toBe(true);
});

test('a file without audio does not count as an unsent change', async () => {
  const device = await fixture.addDevice();
  const body = JSON.stringify({ code: 'unsupported_file', requestId: '1' });
  device.controls.setTransferHandler(async () => ({ status: 415, body }));
  const { status, sync } = device.workspace;

  const id = await recordMeeting(device);
  await waitFor(() => expect(sync.uploads.getUpload(id)?.failure).toBeTruthy());

  expect(status.getState().unsentCount).toBe(0);
});

test('a recording refused for the limit uploads after an upgrade', async () => {
  const device = await fixture.addDevice();
  device.controls.setTransferHandler(
    jest.fn().mockResolvedValueOnce(LIMIT_REACHED).mockResolvedValue(ACCEPTED),
  );
  const { uploads } = device.workspace.sync;
  const id = await recordMeeting(device);
  await waitFor(() => expect(uploads.getUpload(id)?.failure).toBeTruthy());

  fixture.server.database.account.user.plan = 'pro';
  await device.sync();
  await device.sync();

  expect(uploads.getUpload(id)).toBeUndefined();
});

test('a recording refused for the limit uploads in the next month', async () => {
  const device = await fixture.addDevice();
  device.controls.setTransferHandler(
    jest.fn().mockResolvedValueOnce(LIMIT_REACHED).mockResolvedValue(ACCEPTED),
  );
  const id = await recordMeeting(device);
  await waitFor(() =>
    expect(device.workspace.sync.uploads.getUpload(id)?.failure).toBeTruthy(),
  );
  await device.close();

  fixture.server.database.account.usage.month = '2999-01';
  await device.launch();
  await device.sync();
  await device.sync();

  expect(device.workspace.sync.uploads.getUpload(id)).toBeUndefined();
});

test('deleting a meeting removes its unsent recording', async () => {
  const device = await fixture.addOfflineDevice();
  const id = await recordMeeting(device);

  device.workspace.actions.deleteMeeting(id);
  await new Promise(resolve => setTimeout(resolve));

  expect(await hasFile(device)).toBe(false);
});

test('a download is authenticated and made once', async () => {
  const device = await fixture.addDevice();
  const handleTransfer = jest
    .fn()
    .mockResolvedValue({ status: 200, body: 'jpeg' });
  device.controls.setTransferHandler(handleTransfer);
  const getPath = () =>
    device.workspace.downloads.getPath('documentThumbnail', 'id');

  await Promise.all([getPath(), getPath()]);
  await getPath();

  expect(handleTransfer.mock.calls).toMatchObject([
    [{ headers: { Authorization: 'Bearer memory-token' } }],
  ]);
});
