import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  ScrollContent,
  SettingsGroup,
  SettingsRow,
} from '../../components';
import { formatDate } from '../../i18n/formatDate';
import { usePlatform } from '../../platform';
import { useUser } from '../../store';
import { LockSwitch } from './LockSwitch';
import { showRequestError } from './requestErrors';
import { SessionEndGroup } from './SessionEndGroup';
import { UsageGroup } from './UsageGroup';

export function AccountSettingsScreen() {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const { billing } = usePlatform();
  const { email, plan, planExpiresAt } = useUser();
  const isPaid = plan !== 'free';
  const paidUntil =
    isPaid && planExpiresAt
      ? t('account.paidUntil', {
          date: formatDate(planExpiresAt, 'dayMonthYear'),
        })
      : undefined;

  return (
    <Screen title={t('settings.account')}>
      <ScrollContent>
        <SettingsGroup footer={paidUntil}>
          <SettingsRow
            icon="email-outline"
            label={t('account.email')}
            value={email}
          />
          <SettingsRow
            icon="star-outline"
            label={t('account.plan')}
            value={t(`plans.${plan}`)}
            onPress={() => navigate('Paywall')}
          />
          {isPaid && (
            <SettingsRow
              icon="credit-card-outline"
              label={t('account.manage')}
              onPress={() => billing.openManagement().catch(showRequestError)}
            />
          )}
        </SettingsGroup>
        <UsageGroup />
        <SettingsGroup caption={t('account.security')}>
          <LockSwitch />
          <SettingsRow
            icon="devices"
            label={t('account.devices')}
            onPress={() => navigate('Devices')}
          />
        </SettingsGroup>
        <SessionEndGroup />
      </ScrollContent>
    </Screen>
  );
}
