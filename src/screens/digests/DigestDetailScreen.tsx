import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function DigestDetailScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Digests')} isInset>
      <Skeleton />
    </Screen>
  );
}
