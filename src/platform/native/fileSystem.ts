import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

const { fs } = BlobUtil;

export const getStorageDirectory = () => `${fs.dirs.DocumentDir}/workspace`;

export const getCacheDirectory = () => `${fs.dirs.CacheDir}/workspace`;

export const resolvePath = (path: string) => `${getStorageDirectory()}/${path}`;

export const toFileUri = (absolutePath: string) =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

export const fromFileUri = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** The extension of `name` with its dot, or an empty string. */
export const getExtension = (name: string) =>
  /\.[a-z0-9]{1,10}$/i.exec(name)?.[0].toLowerCase() ?? '';

export async function readByteCount(absolutePath: string) {
  return Number((await fs.stat(absolutePath)).size);
}

export async function createParentDirectory(absolutePath: string) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir also rejects when the directory exists.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

export async function removePath(absolutePath: string) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

export async function moveFile(source: string, destination: string) {
  await createParentDirectory(destination);
  await removePath(destination);
  await fs.mv(source, destination);
}

/** Runs `action` with the path of a file in a new directory, then removes the directory. */
export async function withTemporaryFile<Result>(
  name: string,
  action: (absolutePath: string) => Promise<Result>,
) {
  const directory = `${getCacheDirectory()}/${createUuid()}`;
  await fs.mkdir(directory);
  try {
    return await action(`${directory}/${name}`);
  } finally {
    await removePath(directory);
  }
}
