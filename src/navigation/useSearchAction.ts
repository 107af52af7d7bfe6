import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../components';

/** The header action that opens Search. */
export function useSearchAction(): IconAction {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return {
    icon: 'magnify',
    label: t('search'),
    onPress: () => navigation.navigate('Search'),
  };
}
