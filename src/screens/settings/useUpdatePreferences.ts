import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useAppStore, type Preferences } from '../../store';

export function useUpdatePreferences() {
  const { t } = useTranslation('account');
  const { preferences } = useAppStore();
  return (changes: Partial<Preferences>) =>
    preferences
      .update(changes)
      .catch(() =>
        showToast({ message: t('errors.preference'), isError: true }),
      );
}
