import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

export function MissingDocument({ documentId }: { documentId: string }) {
  const { t } = useTranslation('documents');
  return (
    <MissingRecordScreen
      type="documents"
      id={documentId}
      icon="file-remove-outline"
      title={t('missingTitle')}
    />
  );
}
