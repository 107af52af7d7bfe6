import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../components';

export function FocusScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('destinations.Focus')} isInset>
      <Skeleton />
    </Screen>
  );
}
