import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function CanvasScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Documents')} isInset>
      <Skeleton />
    </Screen>
  );
}
