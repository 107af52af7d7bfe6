import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function EntityScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Atlas')} isInset>
      <Skeleton />
    </Screen>
  );
}
