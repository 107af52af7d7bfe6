import {
  createSyncFixture,
  type SyncFixture,
} from '../../dev/memoryServer/syncFixture';
import { buildEntity, buildTask } from '../../test/builders';
// Every key that version 1.0.0 stored on a device that synced and then made edits offline.
import storedValues from '../../test/storage-1.0.0.json';

const SYNCED_TASK_ID = '00000000-0000-4000-8000-000000000101';
const SYNCED_ENTITY_ID = '00000000-0000-4000-8000-000000000102';

let fixture: SyncFixture;
beforeEach(async () => {
  fixture = await createSyncFixture();
  fixture.server.database.put('tasks', buildTask({ id: SYNCED_TASK_ID }));
  fixture.server.database.put(
    'entities',
    buildEntity({ id: SYNCED_ENTITY_ID }),
  );
});
afterEach(() => fixture.close());

async function launchUpgradedDevice() {
  const device = await fixture.addOfflineDevice();
  const { storage, files } = device.platform;
  await device.close();
  await storage.removeMany(await storage.getAllKeys());
  await storage.setMany(storedValues);
  await files.writeText('recordings/1.aac', 'audio');
  await device.launch();
  await device.waitForHydration();
  return device;
}

test('storage of version 1.0.0 opens with its records and unsent edits', async () => {
  const { tables, status } = (await launchUpgradedDevice()).workspace;

  expect(tables.tasks.get(SYNCED_TASK_ID)).toMatchObject({
    title: 'Send the deck',
    status: 'done',
  });
  expect(tables.entities.get(SYNCED_ENTITY_ID)).toMatchObject({
    name: 'Ana Ruiz',
    aliases: ['Annie'],
  });
  expect(status.getState().unsentCount).toBe(8);
});

test('requests and uploads queued by version 1.0.0 are sent unchanged', async () => {
  const queuedRequests = Object.entries(storedValues)
    .filter(([key]) => key.includes('/outbox/'))
    .map(([, value]) => JSON.parse(value).request);
  const device = await launchUpgradedDevice();
  const handleTransfer = jest.fn(async () => ({ status: 202, body: '{}' }));
  device.controls.setTransferHandler(handleTransfer);

  device.controls.setOnline(true);
  await device.sync();
  await device.sync();

  expect(queuedRequests).toHaveLength(7);
  for (const request of queuedRequests) {
    expect(fixture.server.listRequests(request.route)).toMatchObject([request]);
  }
  expect(handleTransfer).toHaveBeenCalledTimes(1);
  expect(device.workspace.sync.outbox.getMutations()).toEqual([]);
});
