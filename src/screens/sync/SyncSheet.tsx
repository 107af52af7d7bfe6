import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components';
import { SyncDetails } from './SyncDetails';

export function SyncSheet(props: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('sync');
  return (
    <Sheet title={t('title')} {...props}>
      <SyncDetails />
    </Sheet>
  );
}
