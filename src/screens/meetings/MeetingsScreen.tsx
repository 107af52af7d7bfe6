import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function MeetingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Meetings')} isInset>
      <Skeleton />
    </Screen>
  );
}
