import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function DailyNoteScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Today')} isInset>
      <Skeleton />
    </Screen>
  );
}
