import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { usePlatform } from '../../platform';
import { useWorkspace } from '../../store';

/** Returns a function that downloads the document's file and offers it to the system's save dialog. */
export function useSaveCopy(documentId: string) {
  const { t } = useTranslation('documents');
  const { files } = usePlatform();
  const { downloads } = useWorkspace();
  return async ({ name, mimeType }: { name: string; mimeType: string }) => {
    try {
      const path = await downloads.getPath('documentFile', documentId);
      await files.saveCopy({ path, name, mimeType });
    } catch (error) {
      console.warn(`Saving a copy of document ${documentId} failed`, error);
      showToast({ message: t('saveCopyFailed'), isError: true });
    }
  };
}
