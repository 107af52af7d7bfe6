import { useTranslation } from 'react-i18next';
import {
  Screen,
  ScrollContent,
  SettingsGroup,
  SwitchRow,
} from '../../components';
import { AlarmPermissionBanner } from '../../components/AlarmPermissionBanner';
import { usePermission } from '../../platform';
import { usePreferences } from '../../store';
import { useUpdatePreferences } from './useUpdatePreferences';

const SWITCHES = [
  { name: 'notifyReminders', icon: 'alarm' },
  { name: 'notifyPomodoro', icon: 'timer-outline' },
  { name: 'notifyDigests', icon: 'text-box-check-outline' },
] as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation('account');
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const permission = usePermission('notifications');

  return (
    <Screen title={t('settings.notifications')}>
      <ScrollContent>
        <AlarmPermissionBanner />
        <SettingsGroup footer={t('notifications.footer')}>
          {SWITCHES.map(({ name, icon }) => (
            <SwitchRow
              key={name}
              icon={icon}
              label={t(`notifications.${name}`)}
              description={t(`notifications.${name}Hint`)}
              isOn={preferences[name]}
              onChange={isOn => {
                updatePreferences({ [name]: isOn });
                if (isOn && permission.status === 'undetermined') {
                  permission.request();
                }
              }}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
