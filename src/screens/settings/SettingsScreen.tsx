import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Screen,
  ScrollContent,
  SettingsGroup,
  SettingsRow,
  SplitView,
  Text,
} from '../../components';
import { useSelection } from '../../hooks/useSelection';
import type { StackScreenProps } from '../../navigation';
import { usePlatform } from '../../platform';
import { usePreferences } from '../../store';
import { LegalLinks } from '../paywall/LegalLinks';
import { AccountSettingsScreen } from './AccountSettingsScreen';
import { AppearanceSettingsScreen } from './AppearanceSettingsScreen';
import { DataSettingsScreen } from './DataSettingsScreen';
import { IdentityGroup } from './IdentityGroup';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const PAGES = {
  AccountSettings: <AccountSettingsScreen />,
  NotificationSettings: <NotificationSettingsScreen />,
  AppearanceSettings: <AppearanceSettingsScreen />,
  DataSettings: <DataSettingsScreen />,
};

type PageName = keyof typeof PAGES;

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation(['account', 'common']);
  const { appVersion } = usePlatform().configuration;
  const { appearance } = usePreferences();
  const selection = useSelection<PageName>(
    name => navigation.navigate(name),
    'AccountSettings',
  );
  const getRowProps = (name: PageName) => ({
    isSelected: name === selection.selectedId,
    onPress: () => selection.open(name),
  });

  return (
    <SplitView selection={selection} renderDetail={name => PAGES[name]}>
      <Screen title={t('common:destinations.Settings')}>
        <ScrollContent>
          <IdentityGroup />
          <SettingsGroup>
            <SettingsRow
              icon="shield-account-outline"
              label={t('settings.account')}
              {...getRowProps('AccountSettings')}
            />
            <SettingsRow
              icon="bell-outline"
              label={t('settings.notifications')}
              {...getRowProps('NotificationSettings')}
            />
            <SettingsRow
              icon="circle-half-full"
              label={t('settings.appearance')}
              value={t(`appearance.${appearance}`)}
              {...getRowProps('AppearanceSettings')}
            />
            <SettingsRow
              icon="folder-zip-outline"
              label={t('settings.data')}
              {...getRowProps('DataSettings')}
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
    </SplitView>
  );
}
