import axios, { type AxiosAdapter } from 'axios';
import { createHeadlessDevice } from '../../test/headlessDevice';
import type { SeededRandom } from '../../test/seededRandom';

const FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicate',
  'lateDuplicate',
] as const;
const FAULT_PROBABILITY = 0.25;

/** A device with a wrong clock, whose requests are lost and duplicated until `stopFaults`. */
export function createFaultyDevice(
  serverUrl: string,
  random: SeededRandom,
  clockErrorMs: number,
) {
  const send = axios.getAdapter('http');
  let hasFaults = false;
  let lateDuplicates: (() => Promise<unknown>)[] = [];

  const httpAdapter: AxiosAdapter = async config => {
    const isFaulty = hasFaults && random.getFraction() < FAULT_PROBABILITY;
    const fault = isFaulty ? random.pickItem(FAULTS) : null;
    if (fault === 'lostRequest') {
      throw new Error('Simulated loss of the request');
    }
    const [response] = await Promise.all([
      send(config),
      fault === 'duplicate' && send(config),
    ]);
    if (fault === 'lateDuplicate') {
      lateDuplicates.push(() => send(config));
    }
    if (fault === 'lostResponse') {
      throw new Error('Simulated loss of the response');
    }
    return response;
  };

  return Object.assign(
    createHeadlessDevice(serverUrl, {
      httpAdapter,
      getDeviceTime: () => Date.now() + clockErrorMs,
    }),
    {
      /** The HTML of each open editor that holds unsaved input, by date. */
      editorHtml: new Map<string, string>(),
      startFaults() {
        hasFaults = true;
      },
      stopFaults() {
        hasFaults = false;
      },
      async sendLateDuplicates() {
        const duplicates = lateDuplicates;
        lateDuplicates = [];
        await Promise.all(duplicates.map(sendDuplicate => sendDuplicate()));
      },
    },
  );
}

export type FaultyDevice = ReturnType<typeof createFaultyDevice>;
