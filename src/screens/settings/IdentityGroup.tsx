import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, SettingsGroup, SettingsRow, Text } from '../../components';
import { useUser } from '../../store';
import { createStyleHook } from '../../theme';

/** Who is signed in, on which plan. */
export function IdentityGroup() {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const { email, plan } = useUser();
  return (
    <SettingsGroup>
      <View style={styles.identity}>
        <Avatar name={email} size="lg" />
        <View style={styles.names}>
          <Text
            variant="bodyStrong"
            color="heading"
            align="center"
            numberOfLines={1}
            isFixedSize
            ellipsizeMode="middle"
          >
            {email}
          </Text>
          <Text variant="callout" color="muted" align="center">
            {t('planName', { plan: t(`plans.${plan}`) })}
          </Text>
        </View>
      </View>
      {plan === 'free' && (
        <SettingsRow
          icon="arrow-up-circle-outline"
          label={t('settings.upgrade')}
          description={t('settings.upgradeHint')}
          onPress={() => navigate('Paywall')}
        />
      )}
    </SettingsGroup>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  identity: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  names: { maxWidth: '100%', gap: spacing.xxs },
}));
