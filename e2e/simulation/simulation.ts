import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { openTestAccount, type TestAccount } from '../../dev/testAccount';
import type { Changes } from '../../src/api';
import { createSeededRandom } from '../../test/seededRandom';
import { createFaultyDevice, type FaultyDevice } from './faultyDevice';
import { OPERATIONS, parseLines, type Model } from './operations';

const STEP_COUNT = 80;
const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, DAY_MS, -DAY_MS];
const COMPARED_TYPES = ['notes', 'tasks', 'entities', 'documents'] as const;
const MAX_SETTLE_ROUNDS = 10;

function indexById(records: readonly { id: string }[]) {
  return new Map(records.map(record => [record.id, record]));
}

function findDivergence(devices: FaultyDevice[], server: Changes): string[] {
  return devices.flatMap(({ workspace }, index) =>
    COMPARED_TYPES.filter(
      type =>
        !isDeepStrictEqual(
          indexById(workspace.tables[type].getAll()),
          indexById(server[type]),
        ),
    ).map(type => `device ${index} differs from the server in ${type}`),
  );
}

function findUnsentWrites(devices: FaultyDevice[]): string[] {
  return devices
    .flatMap(({ workspace }) => workspace.sync.outbox.getMutations())
    .map(
      ({ request, status, rejectionCode = '' }) =>
        `${request.route} is ${status} ${rejectionCode}`,
    );
}

function findLosses(model: Model, server: Changes): string[] {
  const texts = server.notes
    .flatMap(note => parseLines(note.contentHtml))
    .map(line => line.text);
  const tasks = indexById(server.tasks);
  return [
    ...[...model.typedLines]
      .filter(text => !model.deletedLines.has(text) && !texts.includes(text))
      .map(text => `"${text}" is lost`),
    ...texts
      .filter((text, index) => texts.indexOf(text) !== index)
      .map(text => `"${text}" is doubled`),
    ...[...model.keptTaskIds]
      .filter(id => !tasks.has(id))
      .map(id => `task ${id} is lost`),
  ];
}

/** Syncs without faults until the server stops changing, and returns its records. */
async function settle(devices: FaultyDevice[], account: TestAccount) {
  for (const device of devices) {
    device.stopFaults();
    device.controls.setOnline(true);
    await device.sync();
    await device.sendLateDuplicates();
  }
  for (let round = 0; round < MAX_SETTLE_ROUNDS; round += 1) {
    const before = await account.getChanges();
    for (const device of devices) {
      await device.sync();
      // The comparison then covers what the device stored.
      await device.restart();
      await device.waitForHydration();
    }
    const after = await account.getChanges();
    if (before.cursor === after.cursor) {
      return after;
    }
  }
  throw new Error(`The server still changed after ${MAX_SETTLE_ROUNDS} rounds`);
}

/**
 * Runs three devices of a new account through random operations, and returns the violated
 * invariants. `seed` fixes the random choices; the timing of real requests still varies.
 */
export async function runSimulation(
  serverUrl: string,
  seed: number,
): Promise<string[]> {
  const random = createSeededRandom(seed);
  const account = await openTestAccount(
    serverUrl,
    `simulation.${randomUUID()}@daymark.example`,
  );
  const devices = CLOCK_ERRORS_MS.map(clockErrorMs =>
    createFaultyDevice(
      serverUrl,
      createSeededRandom(1 + random.getIndex(1e9)),
      clockErrorMs,
    ),
  );
  const model: Model = {
    typedLines: new Set(),
    deletedLines: new Set(),
    keptTaskIds: new Set(),
  };
  try {
    for (const device of devices) {
      await device.signIn(account);
      device.startFaults();
    }
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const device = random.pickItem(devices);
      await random.pickItem(OPERATIONS)({ device, random, model, stepIndex });
    }
    const server = await settle(devices, account);
    return [
      ...findDivergence(devices, server),
      ...findUnsentWrites(devices),
      ...findLosses(model, server),
    ];
  } finally {
    await Promise.all(devices.map(device => device.close()));
  }
}
