import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePlatform } from '../platform/PlatformProvider';
import type { DownloadKind } from '../sync/downloads';
import type { SyncStatus } from '../sync/syncStatus';
import { isOnlyCopy } from '../sync/uploads';
import type { TableName } from './recordTypes';
import { useWorkspace } from './StoreProvider';

export function useSyncStatus<Result>(select: (status: SyncStatus) => Result) {
  return useStore(useWorkspace().status, select);
}

export function useUpload(id: string | null | undefined) {
  const { uploads } = useWorkspace().sync;
  return useStore(uploads.store, () =>
    id ? uploads.getUpload(id) : undefined,
  );
}

export function useUploads() {
  return useStore(useWorkspace().sync.uploads.store, state => state.uploads);
}

/** Refused recordings and documents. A refused import is shown on its own screen. */
export function useRejectedUploads() {
  return useStore(
    useWorkspace().sync.uploads.store,
    useShallow(state =>
      state.uploads.filter(item => item.failure && isOnlyCopy(item)),
    ),
  );
}

export function useRejectedMutations() {
  return useStore(
    useWorkspace().sync.outbox.store,
    useShallow(state =>
      state.mutations.filter(item => item.status === 'rejected'),
    ),
  );
}

/** True while the record has unsent changes and the server cannot be reached. */
export function useIsWaiting(type: TableName, id: string): boolean {
  const { outbox, uploads } = useWorkspace().sync;
  const isConnected = useSyncStatus(status => status.isConnected);
  const hasMutation = useStore(outbox.store, () =>
    outbox.hasUnsent({ type, id }),
  );
  const hasUpload = useStore(
    uploads.store,
    () => uploads.getUpload(id)?.failure === null,
  );
  return !isConnected && (hasMutation || hasUpload);
}

interface DownloadResult {
  key: string;
  path?: string;
  uri?: string;
  hasFailed: boolean;
}

/** `path` and `uri` are set once the file is on the device. */
export function useDownload(kind: DownloadKind, id: string | null | undefined) {
  const { files } = usePlatform();
  const { downloads, sync } = useWorkspace();
  const isConnected = useSyncStatus(status => status.isConnected);
  const isUploading = useStore(
    sync.uploads.store,
    () => !!id && !!sync.uploads.getUpload(id),
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<DownloadResult | null>(null);
  const key = `${kind}/${id}/${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    async function loadFile(recordId: string) {
      const path = await downloads.getPath(kind, recordId);
      return { path, uri: await files.getUri(path), hasFailed: false };
    }
    if (id) {
      loadFile(id)
        .catch(() => ({ hasFailed: true }))
        .then(outcome => isCurrent && setResult({ ...outcome, key }));
    }
    return () => {
      isCurrent = false;
    };
  }, [downloads, files, id, isConnected, isUploading, key, kind]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  const current = result?.key === key ? result : null;
  return {
    path: current?.path,
    uri: current?.uri,
    hasFailed: current?.hasFailed ?? false,
    retry,
  };
}
