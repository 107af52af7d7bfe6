import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Settings')} isInset>
      <Skeleton />
    </Screen>
  );
}
