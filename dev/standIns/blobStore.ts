import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../../src/platform';

/** The preview's file system: blobs in IndexedDB, keyed by path. */
export function createBlobStore() {
  const store = createStore('daymark-files', 'files');
  return {
    find: (path: string) => get<Blob>(path, store),
    async read(path: string) {
      const blob = await get<Blob>(path, store);
      if (!blob) {
        throw new Error(`File ${path} does not exist`);
      }
      return blob;
    },
    write: (path: string, blob: Blob) => set(path, blob, store),
    async importFile(file: File): Promise<LocalFile> {
      const path = `imported/${createUuid()}`;
      const mimeType = file.type || 'application/octet-stream';
      const content = await file.arrayBuffer();
      await set(path, new Blob([content], { type: mimeType }), store);
      return { path, name: file.name, mimeType, byteCount: file.size };
    },
    remove: (path: string) => del(path, store),
    removeAll: () => clear(store),
    listPaths: () => keys<string>(store),
  };
}

export type BlobStore = ReturnType<typeof createBlobStore>;

export function decodeBase64(base64: string) {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}
