import { saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../files';
import {
  createParentDirectory,
  getCacheDirectory,
  getStorageDirectory,
  readByteCount,
  removePath,
  resolvePath,
  toFileUri,
  withTemporaryFile,
} from './fileSystem';
import { ignoreCancellation } from './pickers';
import { downloadTo, upload } from './transfer';

const { fs } = BlobUtil;

export const files: Files = {
  async getByteCount(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath)) ? readByteCount(absolutePath) : null;
  },
  getUri: async path => toFileUri(resolvePath(path)),
  async list(directory) {
    const absolutePath = resolvePath(directory);
    const names = (await fs.isDir(absolutePath))
      ? await fs.ls(absolutePath)
      : [];
    return names.map(name => `${directory}/${name}`);
  },
  async writeText(path, text) {
    await createParentDirectory(resolvePath(path));
    await fs.writeFile(resolvePath(path), text, 'utf8');
  },
  remove: path => removePath(resolvePath(path)),
  async removeAll() {
    await removePath(getStorageDirectory());
    await removePath(getCacheDirectory());
  },
  upload,
  download: request => downloadTo(resolvePath(request.path), request),
  // iOS names the copy after the source file and ignores `fileName`.
  saveCopy: ({ path, name, mimeType }) =>
    withTemporaryFile(name.replaceAll('/', '_'), async namedPath => {
      await fs.cp(resolvePath(path), namedPath);
      const results = await ignoreCancellation(
        saveDocuments({
          sourceUris: [toFileUri(namedPath)],
          fileName: name,
          mimeType,
          copy: true,
        }),
      );
      if (results?.[0].error) {
        throw new Error(`Saving ${path} failed: ${results[0].error}`);
      }
      return results !== null;
    }),
};
