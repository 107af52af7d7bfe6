import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { useCountdown } from './useCountdown';

export function FocusPill() {
  const { t } = useTranslation('focus');
  const navigation = useNavigation();
  const { phase, status, remainingText } = useCountdown();
  if (status === 'idle') {
    return null;
  }
  const phaseIcon = phase === 'work' ? 'timer-outline' : 'coffee-outline';
  return (
    <Pill
      icon={status === 'paused' ? 'pause' : phaseIcon}
      iconColor={phase === 'work' ? 'heading' : 'success'}
      label={remainingText}
      accessibilityLabel={t('pill', {
        phase: t(`phases.${phase}`),
        time: remainingText,
      })}
      onPress={() => navigation.navigate('Focus')}
    />
  );
}
