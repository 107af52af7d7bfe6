import type { AccountStorage } from './accountStorage';
import type { RecordStore } from './recordStore';
import { RECORD_TYPES } from './recordTypes';

const CHUNK_SIZE = 500;
/** A transcript can hold two hours of speech. */
const TRANSCRIPT_CHUNK_SIZE = 20;

function yieldToEventLoop() {
  return new Promise<void>(resolve => setTimeout(resolve, 0));
}

/** Reads every stored record, in chunks small enough to keep input responsive. */
export async function hydrateRecords(
  storage: AccountStorage,
  records: RecordStore,
  isCancelled: () => boolean,
) {
  await yieldToEventLoop();
  const storedKeys = isCancelled() ? [] : await storage.listKeys();
  for (const type of RECORD_TYPES) {
    const prefix = `${type}/`;
    const keys = storedKeys
      .filter(key => key.startsWith(prefix))
      .map(key => ({ type, id: key.slice(prefix.length) }));
    const size = type === 'transcripts' ? TRANSCRIPT_CHUNK_SIZE : CHUNK_SIZE;
    for (let start = 0; start < keys.length && !isCancelled(); start += size) {
      await records.load(keys.slice(start, start + size));
      await yieldToEventLoop();
    }
    if (isCancelled()) {
      return;
    }
    records.tables[type].markHydrated();
  }
}
