import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function SearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Search')} isInset>
      <Skeleton />
    </Screen>
  );
}
