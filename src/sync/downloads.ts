import type { ApiClient, Document } from '../api';
import type { AudioSource } from '../platform/audio';
import type { Files } from '../platform/files';
import type { Tables } from '../store/tables';
import type { UploadQueue } from './uploads';

const ROUTES = {
  documentFile: 'GET /documents/{id}/file',
  documentThumbnail: 'GET /documents/{id}/thumbnail',
} as const;

export type DownloadKind = keyof typeof ROUTES;

interface Options {
  userId: string;
  api: ApiClient;
  files: Files;
  documents: Tables['documents'];
  uploads: UploadQueue;
}

/** Authenticated reads of the server's files, cached on the device. */
export function createDownloads(options: Options) {
  const { userId, api, files, documents, uploads } = options;
  const directory = `downloads/${userId}`;
  const activeDownloads = new Map<string, Promise<string>>();

  /** iOS derives a local file's type from its extension. */
  function getCachePath(kind: DownloadKind, id: string, document?: Document) {
    const extension =
      kind === 'documentThumbnail'
        ? '.jpg'
        : document?.file?.name.match(/\.[a-z0-9]{1,8}$/i)?.[0] ?? '';
    return `${directory}/${id}-${kind}${extension}`;
  }

  async function downloadOnce(kind: DownloadKind, id: string, path: string) {
    if ((await files.getByteCount(path)) === null) {
      await api.transferFile({ route: ROUTES[kind], id }, endpoint =>
        files.download({ ...endpoint, path }),
      );
    }
    return path;
  }

  documents.subscribe(changes => {
    for (const { id, previous, current } of changes) {
      if (previous?.file && !current) {
        Promise.all([
          files.remove(getCachePath('documentFile', id, previous)),
          files.remove(getCachePath('documentThumbnail', id, previous)),
        ]).catch(error =>
          console.warn(
            `Removing the downloads of document ${id} failed`,
            error,
          ),
        );
      }
    }
  });

  return {
    /** A `Files` path: the cached copy, or the original while it awaits upload. */
    async getPath(kind: DownloadKind, id: string): Promise<string> {
      const upload = uploads.getUpload(id);
      if (upload) {
        return upload.file.path;
      }
      const path = getCachePath(kind, id, documents.get(id));
      const download =
        activeDownloads.get(path) ??
        downloadOnce(kind, id, path).finally(() =>
          activeDownloads.delete(path),
        );
      activeDownloads.set(path, download);
      return download;
    },

    getAudioSource(meetingId: string): AudioSource {
      const upload = uploads.getUpload(meetingId);
      return upload
        ? { path: upload.file.path }
        : api.getFileEndpoint('GET /meetings/{id}/audio', meetingId);
    },

    /** Resolves to the `Files` path of a new zip, which the caller removes. */
    async downloadExport() {
      const path = `${directory}/export.zip`;
      await api.transferFile({ route: 'GET /export' }, endpoint =>
        files.download({ ...endpoint, path }),
      );
      return path;
    },

    async removeAll() {
      const paths = await files.list(directory);
      await Promise.all(paths.map(path => files.remove(path)));
    },
  };
}
