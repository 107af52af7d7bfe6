import axios from 'axios';
import type { Files, PickedFileKind, Pickers } from '../../src/platform';
import type { BlobStore } from './blobStore';

export function createPreviewFiles(blobs: BlobStore): Files {
  const getUri = async (path: string) =>
    URL.createObjectURL(await blobs.read(path));

  return {
    getUri,
    getByteCount: async path => (await blobs.find(path))?.size ?? null,
    list: async directory =>
      (await blobs.listPaths()).filter(path =>
        path.startsWith(`${directory}/`),
      ),
    writeText: (path, text) => blobs.write(path, new Blob([text])),
    remove: blobs.remove,
    removeAll: blobs.removeAll,
    async upload({ url, method, headers, signal, onProgress, ...part }) {
      const form = new FormData();
      const content = [await blobs.read(part.path)];
      form.append(
        part.fieldName,
        new File(content, part.fileName, { type: part.mimeType }),
      );
      const { status, data } = await axios<string>({
        url,
        method,
        headers,
        signal,
        data: form,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      return { status, body: data };
    },
    async download({ url, headers, signal, onProgress, path }) {
      const { status, data } = await axios<Blob>({
        url,
        headers,
        signal,
        responseType: 'blob',
        validateStatus: null,
        onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      if (status >= 300) {
        return { status, body: await data.text() };
      }
      await blobs.write(path, data);
      return { status, body: '' };
    },
    async saveCopy({ path, name }) {
      const anchor = document.createElement('a');
      anchor.href = await getUri(path);
      anchor.download = name;
      anchor.click();
      return true;
    },
  };
}

const ACCEPTED_TYPES: Record<PickedFileKind, string> = {
  document: '',
  audio: 'audio/*',
  zip: '.zip',
};

/** Opens the browser's file chooser, which Playwright answers through its `filechooser` event. */
export function createPreviewPickers(blobs: BlobStore): Pickers {
  async function chooseFile(accept: string) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? blobs.importFile(file) : null;
  }

  return {
    takePhoto: () => chooseFile('image/*'),
    pickPhoto: () => chooseFile('image/*'),
    pickFile: kind => chooseFile(ACCEPTED_TYPES[kind]),
  };
}
