import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { z } from 'zod';
import { subscribeToForeground, type AppLifecycle } from '../lifecycle';
import type { SharedItem, Sharing } from '../sharing';
import { getExtension, moveFile, removePath, resolvePath } from './fileSystem';
import NativeApp from './specs/NativeDaymarkApp';

const { fs } = BlobUtil;

/**
 * The share targets write each item to the inbox as `<id>.json`, after a
 * file's content as `<id>.data`. An item exists while its manifest does.
 */
const MANIFEST_EXTENSION = '.json';

const manifestSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ name: z.string(), mimeType: z.string(), byteCount: z.number() }),
]);

const getInboxPath = (name: string) =>
  `${NativeApp.getInboxDirectory()}/${name}`;

/** A malformed manifest is removed, so that it cannot block later items. */
async function readManifest(id: string) {
  const path = getInboxPath(id + MANIFEST_EXTENSION);
  const json = await fs.readFile(path, 'utf8');
  try {
    return manifestSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`The manifest of shared item ${id} is malformed`, error);
    await removePath(path);
    await removePath(getInboxPath(`${id}.data`));
    return null;
  }
}

async function readItem(id: string): Promise<SharedItem | null> {
  const manifest = await readManifest(id);
  if (!manifest) {
    return null;
  }
  if ('text' in manifest) {
    return { id, kind: 'text', text: manifest.text };
  }
  const path = `imported/${id}${getExtension(manifest.name)}`;
  const dataPath = getInboxPath(`${id}.data`);
  if (await fs.exists(dataPath)) {
    await moveFile(dataPath, resolvePath(path));
  }
  return { id, kind: 'file', file: { ...manifest, path } };
}

export function createSharing(lifecycle: AppLifecycle): Sharing {
  return {
    async shareText({ title, text }) {
      await Share.share({ title, message: text }, { subject: title });
    },
    async listReceived() {
      const directory = NativeApp.getInboxDirectory();
      const names = (await fs.isDir(directory)) ? await fs.ls(directory) : [];
      const items = await Promise.all(
        names
          .filter(name => name.endsWith(MANIFEST_EXTENSION))
          .map(name => readItem(name.slice(0, -MANIFEST_EXTENSION.length))),
      );
      return items.filter(item => item !== null);
    },
    acknowledge: id => removePath(getInboxPath(id + MANIFEST_EXTENSION)),
    subscribe: listener => subscribeToForeground(lifecycle, listener),
  };
}
