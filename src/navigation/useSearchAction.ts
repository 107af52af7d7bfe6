import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../components';
import { useWindowLayout } from '../hooks/useWindowLayout';

/** The header action that opens Search; null beside the sidebar, which has its own. */
export function useSearchAction(): IconAction | null {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (useWindowLayout().hasSidebar) {
    return null;
  }
  return {
    icon: 'magnify',
    label: t('search'),
    onPress: () => navigation.navigate('Search'),
  };
}
