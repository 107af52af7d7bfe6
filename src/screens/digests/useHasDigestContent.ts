import { hasDigestContent } from '../../domain/digestContent';
import type { DateRange } from '../../domain/digestRange';
import { useIsHydrated, useRecords, useSyncStatus } from '../../store';

/** Returns a function that tells whether a range has anything to report; true while this device lacks some records. */
export function useHasDigestContent(): (range: DateRange) => boolean {
  const sources = {
    notes: useRecords('notes'),
    tasks: useRecords('tasks'),
    meetings: useRecords('meetings'),
    documents: useRecords('documents'),
  };
  const isComplete = [
    useIsHydrated('notes'),
    useIsHydrated('tasks'),
    useIsHydrated('meetings'),
    useIsHydrated('documents'),
    useSyncStatus(status => status.firstSyncProgress === null),
  ].every(Boolean);
  return range => !isComplete || hasDigestContent(range, sources);
}
