import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function TaskDetailScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Tasks')} isInset>
      <Skeleton />
    </Screen>
  );
}
