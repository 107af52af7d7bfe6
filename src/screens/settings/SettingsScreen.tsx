import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Screen,
  ScrollContent,
  SettingsGroup,
  SettingsRow,
  Text,
} from '../../components';
import { usePlatform } from '../../platform';
import { usePreferences, useUser } from '../../store';
import { createStyleHook } from '../../theme';
import { LegalLinks } from '../paywall/LegalLinks';

export function SettingsScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'common']);
  const { navigate } = useNavigation();
  const { appVersion } = usePlatform().configuration;
  const { email, plan } = useUser();
  const { appearance } = usePreferences();

  return (
    <Screen title={t('common:destinations.Settings')}>
      <ScrollContent>
        <SettingsGroup>
          <View style={styles.identity}>
            <Avatar name={email} size="lg" />
            <View style={styles.names}>
              <Text
                variant="bodyStrong"
                color="heading"
                align="center"
                numberOfLines={1}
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
        <SettingsGroup>
          <SettingsRow
            icon="shield-account-outline"
            label={t('settings.account')}
            onPress={() => navigate('AccountSettings')}
          />
          <SettingsRow
            icon="bell-outline"
            label={t('settings.notifications')}
            onPress={() => navigate('NotificationSettings')}
          />
          <SettingsRow
            icon="circle-half-full"
            label={t('settings.appearance')}
            value={t(`appearance.${appearance}`)}
            onPress={() => navigate('AppearanceSettings')}
          />
          <SettingsRow
            icon="folder-zip-outline"
            label={t('settings.data')}
            onPress={() => navigate('DataSettings')}
          />
        </SettingsGroup>
        <View>
          <LegalLinks />
          <Text variant="metadata" color="muted" align="center">
            {t('settings.version', { version: appVersion })}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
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
