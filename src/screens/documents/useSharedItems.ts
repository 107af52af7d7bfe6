import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { usePlatform, type Platform } from '../../platform';
import { createTaskQueue } from '../../domain/taskQueue';
import { useWorkspace, type Workspace } from '../../store';
import { useIsLocked } from '../lock/useIsLocked';
import {
  addFileDocument,
  addTextDocument,
  type AddResult,
} from './addDocument';

/** An item leaves the inbox only once its document is on disk; its id is the document's. */
async function importSharedItems(
  { sharing, files }: Platform,
  { actions, tables, whenSaved }: Workspace,
) {
  await tables.documents.whenHydrated();
  const results: AddResult[] = [];
  for (const item of await sharing.listReceived()) {
    if (!tables.documents.get(item.id)) {
      results.push(
        item.kind === 'text'
          ? await addTextDocument({ actions, files }, item.text, item.id)
          : await addFileDocument({ actions, files }, item.file, {
              id: item.id,
            }),
      );
    }
    await whenSaved();
    await sharing.acknowledge(item.id);
  }
  return results;
}

/** Turns what other apps shared into documents, once the app is unlocked. */
export function useSharedItems() {
  const { t } = useTranslation('documents');
  const platform = usePlatform();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const [enqueue] = useState(createTaskQueue);

  const announceResults = useEffectEvent((results: AddResult[]) => {
    const refused = results.find(result => 'refusal' in result);
    const added = results.filter(result => 'documentId' in result);
    if (refused) {
      showToast({ message: refused.refusal, isError: true });
    } else if (added.length > 0) {
      const openDocuments = () =>
        added.length === 1
          ? navigation.navigate('DocumentDetail', added[0])
          : navigation.navigate('Documents');
      showToast({
        message: t('received', { count: added.length }),
        action: { label: t('open'), onPress: openDocuments },
      });
    }
  });

  useEffect(() => {
    if (isLocked) {
      return;
    }
    function importAll() {
      enqueue(() => importSharedItems(platform, workspace)).then(
        results => announceResults(results),
        error => {
          console.warn('Importing shared items failed', error);
          showToast({ message: t('receiveFailed'), isError: true });
        },
      );
    }
    importAll();
    return platform.sharing.subscribe(importAll);
  }, [enqueue, isLocked, platform, t, workspace]);
}
