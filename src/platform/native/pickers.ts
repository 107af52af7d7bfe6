import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';
import type { LocalFile, PickedFileKind, Pickers } from '../files';
import {
  fromFileUri,
  getExtension,
  moveFile,
  readByteCount,
  resolvePath,
} from './fileSystem';

/** A quality below 1 makes iOS convert HEIC to JPEG. 4096 px holds a printed page at over 300 dpi. */
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 4096,
  maxHeight: 4096,
  assetRepresentationMode: 'compatible',
} as const;

const FILE_TYPES: Record<PickedFileKind, string[]> = {
  document: [types.allFiles],
  audio: [types.audio],
  zip: [types.zip],
};

/** Resolves to null when the user dismisses a document picker. */
export async function ignoreCancellation<Result>(request: Promise<Result>) {
  try {
    return await request;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function importTemporaryFile(
  uri: string,
  name: string,
  mimeType?: string | null,
): Promise<LocalFile> {
  const path = `imported/${createUuid()}${getExtension(name)}`;
  await moveFile(fromFileUri(uri), resolvePath(path));
  return {
    path,
    name,
    mimeType: mimeType ?? 'application/octet-stream',
    byteCount: await readByteCount(resolvePath(path)),
  };
}

async function importPhoto(response: ImagePickerResponse) {
  if (response.errorCode) {
    throw new Error(
      `The image picker failed with ${response.errorCode}: ${response.errorMessage}`,
    );
  }
  const photo = response.assets?.[0];
  if (!photo?.uri) {
    return null;
  }
  // iOS reports JPEG as image/jpg.
  const mimeType = photo.type?.replace('/jpg', '/jpeg');
  // Android converts HEIC to JPEG and keeps the original's name.
  const name = (photo.fileName ?? 'photo').replace(/\.hei[cf]$/i, '.jpg');
  return importTemporaryFile(photo.uri, name, mimeType);
}

export const pickers: Pickers = {
  takePhoto: async () => importPhoto(await launchCamera(PHOTO_OPTIONS)),
  pickPhoto: async () => importPhoto(await launchImageLibrary(PHOTO_OPTIONS)),
  async pickFile(kind) {
    const picked = await ignoreCancellation(pick({ type: FILE_TYPES[kind] }));
    if (!picked) {
      return null;
    }
    const [{ uri, name, type }] = picked;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: createUuid() }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked file failed: ${copy.copyError}`);
    }
    return importTemporaryFile(copy.localUri, name ?? 'file', type);
  },
};
