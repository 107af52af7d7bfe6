import { ACCOUNT_KEY_PREFIX } from './accountStorage';
import type { StorePlatform } from './environment';
import type { Workspace } from './workspace';

/** Removes the records and files of a stopped workspace from the device. */
export async function wipeWorkspace(
  workspace: Workspace,
  { storage, files }: StorePlatform,
) {
  await workspace.storage.close();
  await workspace.storage.removeAll();
  const remainingKeys = await storage.getAllKeys();
  if (!remainingKeys.some(key => key.startsWith(ACCOUNT_KEY_PREFIX))) {
    await files.removeAll();
    return;
  }
  // Another account's session expired here, and its files may be unsent.
  await workspace.downloads.removeAll();
  for (const { file } of workspace.sync.uploads.getUploads()) {
    await files.remove(file.path);
  }
}
