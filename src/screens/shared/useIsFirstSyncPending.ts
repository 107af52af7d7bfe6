import { useSyncStatus } from '../../store';

/** True until the device holds the whole workspace; an empty list proves nothing before then. */
export function useIsFirstSyncPending(): boolean {
  return useSyncStatus(status => status.firstSyncProgress !== null);
}
