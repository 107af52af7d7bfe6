import type { ApiClient } from '../api';
import type { RecordStore } from '../store/recordStore';
import {
  getRecordKey,
  RECORD_TYPES,
  type RecordUpdate,
} from '../store/recordTypes';
import { listUpdates } from './changes';
import type { Outbox } from './outbox';
import { planResend } from './resend';

interface Options {
  api: ApiClient;
  records: RecordStore;
  outbox: Outbox;
  /** The server time at which the device's records were last current. */
  pulledAt: string;
  saveCursor: (cursor: string | undefined) => void;
}

async function fetchSnapshot(api: ApiClient) {
  const updates = new Map<string, RecordUpdate>();
  let cursor: string | undefined;
  let hasMore = true;
  while (hasMore) {
    const changes = await api.send({
      route: 'GET /changes',
      query: { cursor },
    });
    listUpdates(changes).forEach(item => updates.set(getRecordKey(item), item));
    ({ cursor, hasMore } = changes);
  }
  return { updates, cursor };
}

/**
 * Adopts the state of a restored database and queues what it lacks. Nothing
 * changes on the device until the whole snapshot has arrived.
 */
export async function recoverFromReset(options: Options) {
  const { api, records, outbox, pulledAt, saveCursor } = options;
  const { tables } = records;
  await Promise.all(RECORD_TYPES.map(type => tables[type].whenHydrated()));
  const { updates, cursor } = await fetchSnapshot(api);

  const removals = RECORD_TYPES.flatMap(type =>
    tables[type].getAll().map(({ id }) => ({ type, id, record: null })),
  ).filter(removal => !updates.has(getRecordKey(removal)));
  const steps = planResend(tables, updates, pulledAt);

  steps.forEach(enqueueStep => enqueueStep(outbox));
  records.confirm([...updates.values(), ...removals]);
  saveCursor(cursor);
}
