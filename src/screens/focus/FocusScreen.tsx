import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Screen, ScrollContent, Text } from '../../components';
import { AlarmPermissionBanner } from '../../components/AlarmPermissionBanner';
import { PHASE_DURATIONS_MS } from '../../domain/pomodoro';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatDate } from '../../i18n/formatDate';
import type { StackScreenProps } from '../../navigation';
import { usePreferences } from '../../store';
import { createStyleHook } from '../../theme';
import { focusSizes } from '../../theme/focusTokens';
import { CountdownRing } from './CountdownRing';
import { TimerControls } from './TimerControls';
import { useCountdown } from './useCountdown';

export function FocusScreen({ navigation }: StackScreenProps<'Focus'>) {
  const styles = useStyles();
  const { t } = useTranslation('focus');
  const { notifyPomodoro } = usePreferences();
  const { phase, status, remainingMs, remainingText } = useCountdown();
  const { isSplit, isShort } = useWindowLayout();
  const isLarge = isSplit && !isShort;
  const phaseColor = phase === 'work' ? 'primary' : 'success';
  const ringColors = {
    idle: 'border',
    paused: 'controlBorder',
    running: phaseColor,
  } as const;
  const statusTexts = {
    idle: t('ready'),
    paused: t('paused'),
    running: t('endsAt', {
      time: formatDate(Date.now() + remainingMs, 'time'),
    }),
  };
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        {notifyPomodoro ? (
          <AlarmPermissionBanner />
        ) : (
          <Banner
            icon="bell-off-outline"
            message={t('alarmOff')}
            action={{
              label: t('alarmSettings'),
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        )}
        <View style={styles.timer}>
          <CountdownRing
            diameter={
              isLarge ? focusSizes.largeRingDiameter : focusSizes.ringDiameter
            }
            fraction={remainingMs / PHASE_DURATIONS_MS[phase]}
            color={ringColors[status]}
          >
            <Text
              variant={isLarge ? 'heading' : 'section'}
              color={phaseColor}
              isFixedSize
            >
              {t(`phases.${phase}`)}
            </Text>
            <Text
              role="timer"
              variant={isLarge ? 'timerLarge' : 'timer'}
              color="heading"
              isFixedSize
              style={styles.time}
            >
              {remainingText}
            </Text>
            <Text
              variant={isLarge ? 'body' : 'callout'}
              color="muted"
              isFixedSize
            >
              {statusTexts[status]}
            </Text>
          </CountdownRing>
          <TimerControls status={status} />
          <Text variant="metadata" color="muted" align="center">
            {t('hint')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  timer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
