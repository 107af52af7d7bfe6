import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function AtlasScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Atlas')} isInset>
      <Skeleton />
    </Screen>
  );
}
