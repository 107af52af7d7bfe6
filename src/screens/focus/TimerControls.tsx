import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, showToast } from '../../components';
import {
  IDLE_TIMER,
  pauseTimer,
  startTimer,
  type Countdown,
} from '../../domain/pomodoro';
import { usePlatform } from '../../platform';
import { useActions, usePomodoro, useWorkspace } from '../../store';
import { createStyleHook } from '../../theme';
import { focusSizes } from '../../theme/focusTokens';

export function TimerControls({ status }: Pick<Countdown, 'status'>) {
  const styles = useStyles();
  const { t } = useTranslation(['focus', 'common']);
  const { haptics } = usePlatform();
  const { clock } = useWorkspace();
  const { setPomodoro } = useActions();
  const timer = usePomodoro();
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

const useStyles = createStyleHook(({ spacing }) => ({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    width: focusSizes.ringDiameter,
  },
  control: { flexGrow: 1 },
}));
