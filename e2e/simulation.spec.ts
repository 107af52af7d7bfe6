import { expect, test } from '@playwright/test';
import { runSimulation } from './simulation/simulation';
import { serverUrl } from './support/environment';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`three faulty devices converge and lose no line, seed ${seed}`, async () => {
    expect(await runSimulation(serverUrl, seed)).toEqual([]);
  });
}
