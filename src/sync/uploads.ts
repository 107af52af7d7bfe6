import { createStore } from 'zustand/vanilla';
import {
  ApiError,
  isRejection,
  type ApiClient,
  type ApiErrorCode,
  type LimitKind,
} from '../api';
import type { Files, LocalFile } from '../platform/files';
import type { AccountStorage } from '../store/accountStorage';
import type { Outbox } from './outbox';

const STORAGE_KEY = 'uploads';
const HTTP_ACCEPTED = 202;

const ROUTES = {
  meetings: 'PUT /meetings/{id}/audio',
  documents: 'PUT /documents/{id}/file',
  imports: 'PUT /imports/{id}',
} as const;

export interface Upload {
  type: keyof typeof ROUTES;
  /** The id of the meeting, document or import. */
  id: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  /** Why the upload is not retried automatically. */
  failure: ApiErrorCode | 'missing_file' | null;
}

/** False where dropping it loses nothing: an import is a copy, and an unsupported recording has no audio. */
export function isOnlyCopy({ type, failure }: Upload): boolean {
  return type !== 'imports' && failure !== 'unsupported_file';
}

interface Options {
  api: ApiClient;
  files: Files;
  storage: AccountStorage;
  outbox: Outbox;
  canRun: () => boolean;
  /** Awaited before the upload leaves the queue, so that its record is current by then. */
  onAccepted: () => Promise<unknown>;
  onLimitReached: (limit: LimitKind) => void;
}

/** The persistent queue of files. A file is removed only after the server has accepted it. */
export async function openUploadQueue(options: Options) {
  const { api, files, storage, outbox, canRun } = options;
  const [storedUploads = []] = await storage.read<Upload[]>([STORAGE_KEY]);
  const store = createStore(() => ({ uploads: storedUploads }));
  const getUploads = () => store.getState().uploads;
  const getUpload = (id: string) => getUploads().find(item => item.id === id);
  const abortControllers = new Map<string, AbortController>();

  function saveUploads(uploads: Upload[]) {
    storage.write(
      STORAGE_KEY,
      uploads.map(upload => ({ ...upload, progress: 0 })),
    );
    store.setState({ uploads });
  }

  function patchUpload(id: string, changes: Partial<Upload>) {
    return getUploads().map(item =>
      item.id === id ? { ...item, ...changes } : item,
    );
  }

  async function removeUpload(id: string) {
    const upload = getUpload(id);
    if (upload) {
      abortControllers.get(id)?.abort();
      saveUploads(getUploads().filter(item => item.id !== id));
      // Stored first, or a crash would leave an upload without its file.
      await Promise.allSettled([storage.flush()]);
      await files
        .remove(upload.file.path)
        .catch(error =>
          console.warn(`Removing the file of upload ${id} failed`, error),
        );
    }
  }

  async function transferUpload({ type, id, file }: Upload) {
    const controller = new AbortController();
    abortControllers.set(id, controller);
    const route = ROUTES[type];
    const status = await api
      .transferFile({ route, id }, endpoint =>
        files.upload({
          ...endpoint,
          method: 'PUT',
          fieldName: 'file',
          path: file.path,
          fileName: file.name,
          mimeType: file.mimeType,
          signal: controller.signal,
          onProgress: progress =>
            store.setState({ uploads: patchUpload(id, { progress }) }),
        }),
      )
      .finally(() => abortControllers.delete(id));
    if (status !== HTTP_ACCEPTED) {
      throw new ApiError('unreachable', `${route} answered ${status}`, status);
    }
  }

  async function sendUpload(upload: Upload) {
    const { id, file } = upload;
    if ((await files.getByteCount(file.path)) === null) {
      saveUploads(patchUpload(id, { failure: 'missing_file' }));
      return;
    }
    try {
      await transferUpload(upload);
      await options.onAccepted();
      await removeUpload(id);
    } catch (error) {
      if (!getUpload(id)) {
        // The transfer was aborted by `removeUpload`.
        return;
      }
      if (!isRejection(error)) {
        // Moving it to the end keeps one failing file from blocking the others.
        saveUploads([...getUploads().filter(item => item.id !== id), upload]);
        throw error;
      }
      if (error.code === 'deleted') {
        await removeUpload(id);
        return;
      }
      saveUploads(patchUpload(id, { failure: error.code, progress: 0 }));
      if (error.limit) {
        options.onLimitReached(error.limit);
      }
    }
  }

  /** The record must exist on the server before its file. */
  function findNextUpload() {
    return getUploads().find(item => !item.failure && !outbox.hasUnsent(item));
  }

  return {
    store,
    getUploads,
    getUpload,
    remove: removeUpload,
    add(type: Upload['type'], id: string, file: LocalFile) {
      const others = getUploads().filter(item => item.id !== id);
      saveUploads([...others, { type, id, file, progress: 0, failure: null }]);
    },
    retry: (id: string) => saveUploads(patchUpload(id, { failure: null })),
    /** Sends the files that the plan's limit refused again. */
    retryOverLimit: () =>
      saveUploads(
        getUploads().map(item =>
          item.failure === 'limit_reached' ? { ...item, failure: null } : item,
        ),
      ),
    abortTransfers: () => abortControllers.forEach(item => item.abort()),
    async sendAll() {
      for (
        let next = findNextUpload();
        next && canRun();
        next = findNextUpload()
      ) {
        await sendUpload(next);
      }
    },
  };
}

export type UploadQueue = Awaited<ReturnType<typeof openUploadQueue>>;
