import type { KeyValueStorage } from '../platform/storage';

/** At three UTF-8 bytes per UTF-16 unit, a segment stays under the 2 MB of one value. */
const MAX_SEGMENT_LENGTH = 600_000;
/** Starts the value that stands for a segmented one. No JSON text starts with it. */
const HEADER_PREFIX = '#segments:';

function splitValue(value: string): string[] {
  const segments: string[] = [];
  for (let start = 0; start < value.length; ) {
    let end = start + MAX_SEGMENT_LENGTH;
    const isInsideSurrogatePair = (value.codePointAt(end - 1) ?? 0) > 0xffff;
    end -= isInsideSurrogatePair ? 1 : 0;
    segments.push(value.slice(start, end));
    start = end;
  }
  return segments;
}

/** Stores a JSON value that exceeds the platform's size limit under several keys. */
export function createSegmentedStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  const segmentCounts = new Map<string, number>();

  function trackSegmentKeys(key: string, count: number): string[] {
    segmentCounts.set(key, Math.max(count, segmentCounts.get(key) ?? 0));
    return listSegmentKeys(key, count);
  }

  function listSegmentKeys(key: string, length: number): string[] {
    return Array.from({ length }, (_, index) => `${key}#${index}`);
  }

  return {
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter(key => !key.includes('#')),

    async getMany(keys) {
      const values = await storage.getMany(keys);
      for (const [key, value] of Object.entries(values)) {
        if (value?.startsWith(HEADER_PREFIX)) {
          const count = Number(value.slice(HEADER_PREFIX.length));
          const segmentKeys = trackSegmentKeys(key, count);
          const segments = await storage.getMany(segmentKeys);
          values[key] = segmentKeys.map(item => segments[item]).join('');
        }
      }
      return values;
    },

    setMany(entries) {
      const values = { ...entries };
      for (const [key, value] of Object.entries(entries)) {
        if (value.length > MAX_SEGMENT_LENGTH) {
          const segments = splitValue(value);
          values[key] = HEADER_PREFIX + segments.length;
          trackSegmentKeys(key, segments.length).forEach((item, index) => {
            values[item] = segments[index];
          });
        }
      }
      return storage.setMany(values);
    },

    removeMany: keys =>
      storage.removeMany(
        keys.flatMap(key => [
          key,
          ...listSegmentKeys(key, segmentCounts.get(key) ?? 0),
        ]),
      ),
  };
}
