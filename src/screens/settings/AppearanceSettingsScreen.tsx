import { useTranslation } from 'react-i18next';
import {
  ChoiceRow,
  Screen,
  ScrollContent,
  SettingsGroup,
} from '../../components';
import { usePreferences } from '../../store';
import { useUpdatePreferences } from './useUpdatePreferences';

const CHOICES = [
  { value: 'system', icon: 'circle-half-full' },
  { value: 'light', icon: 'weather-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceSettingsScreen() {
  const { t } = useTranslation('account');
  const { appearance } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <Screen title={t('settings.appearance')}>
      <ScrollContent>
        <SettingsGroup footer={t('appearance.footer')}>
          {CHOICES.map(({ value, icon }) => (
            <ChoiceRow
              key={value}
              icon={icon}
              label={t(`appearance.${value}`)}
              isChecked={value === appearance}
              onPress={() => updatePreferences({ appearance: value })}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
