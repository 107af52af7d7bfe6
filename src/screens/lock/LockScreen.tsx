import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, IconDisc, Text } from '../../components';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppStore } from '../../store';
import { createStyleHook } from '../../theme';
import { useUnlock } from './useUnlock';

export function LockScreen() {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { session } = useAppStore();
  const { unlock, failure } = useUnlock();
  const hasFailed = failure === 'failed';
  useBackButton(true, BackHandler.exitApp);

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.message}>
          <IconDisc icon="lock-outline" size="lg" />
          <Text role="heading" variant="title" color="heading" align="center">
            {t('lock.title')}
          </Text>
          <Text
            aria-live="polite"
            variant="callout"
            color={hasFailed ? 'danger' : 'muted'}
            align="center"
          >
            {t(hasFailed ? 'lock.failed' : 'lock.help')}
          </Text>
        </View>
        <Button label={t('lock.unlock')} onPress={unlock} />
        <View style={styles.alternative}>
          {failure && (
            <Button
              variant="plain"
              label={t('lock.signIn')}
              onPress={session.requireSignIn}
            />
          )}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  screen: { backgroundColor: colors.canvas },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  message: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xxl },
  alternative: { minHeight: sizes.buttonHeight },
}));
