import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Screen,
  ScrollContent,
  showToast,
  Text,
} from '../../components';
import { AlarmPermissionBanner } from '../../components/AlarmPermissionBanner';
import {
  IDLE_TIMER,
  pauseTimer,
  PHASE_DURATIONS_MS,
  startTimer,
} from '../../domain/pomodoro';
import { formatDate } from '../../i18n/formatDate';
import type { StackScreenProps } from '../../navigation';
import { usePlatform } from '../../platform';
import {
  useActions,
  usePomodoro,
  usePreferences,
  useWorkspace,
} from '../../store';
import { createStyleHook } from '../../theme';
import { CountdownRing } from './CountdownRing';
import { useCountdown } from './useCountdown';

export function FocusScreen({ navigation }: StackScreenProps<'Focus'>) {
  const styles = useStyles();
  const { t } = useTranslation('focus');
  const { notifyPomodoro } = usePreferences();
  const { phase, status, remainingMs, remainingText } = useCountdown();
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
            fraction={remainingMs / PHASE_DURATIONS_MS[phase]}
            color={ringColors[status]}
          >
            <Text variant="section" color={phaseColor} isFixedSize>
              {t(`phases.${phase}`)}
            </Text>
            <Text
              role="timer"
              variant="timer"
              color="heading"
              isFixedSize
              style={styles.time}
            >
              {remainingText}
            </Text>
            <Text variant="callout" color="muted" isFixedSize>
              {statusTexts[status]}
            </Text>
          </CountdownRing>
          <TimerControls />
          <Text variant="metadata" color="muted" align="center">
            {t('hint')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

function TimerControls() {
  const styles = useStyles();
  const { t } = useTranslation(['focus', 'common']);
  const { haptics } = usePlatform();
  const { clock } = useWorkspace();
  const { setPomodoro } = useActions();
  const timer = usePomodoro();
  const { status } = useCountdown();
  const isRunning = status === 'running';
  const mainLabels = {
    idle: t('start'),
    running: t('pause'),
    paused: t('resume'),
  };

  const toggleTimer = () => {
    haptics.trigger('light');
    setPomodoro((isRunning ? pauseTimer : startTimer)(timer, clock.getNow()));
  };
  const resetTimer = () => {
    setPomodoro(IDLE_TIMER);
    showToast({
      message: t('wasReset'),
      action: { label: t('common:undo'), onPress: () => setPomodoro(timer) },
    });
  };

  return (
    <View style={styles.controls}>
      {status !== 'idle' && (
        <Button
          variant="secondary"
          icon="restore"
          label={t('reset')}
          onPress={resetTimer}
          style={styles.control}
        />
      )}
      <Button
        icon={isRunning ? 'pause' : 'play'}
        label={mainLabels[status]}
        onPress={toggleTimer}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  timer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
  },
  time: { fontVariant: ['tabular-nums'] },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.emptyStateWidth,
  },
  control: { flexGrow: 1 },
}));
