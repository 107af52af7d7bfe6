import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function CalendarScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Calendar')} isInset>
      <Skeleton />
    </Screen>
  );
}
