import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { createStyleHook } from '../theme';
import { Text } from './Text';

export function Wordmark() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Text variant="wordmark" color="heading" isFixedSize style={styles.serif}>
      {t('appName')}
    </Text>
  );
}

const useStyles = createStyleHook(() => ({
  serif: { fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }) },
}));
