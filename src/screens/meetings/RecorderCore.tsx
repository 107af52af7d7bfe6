import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components';
import { usePlatform } from '../../platform';
import { createStyleHook, durationsMs } from '../../theme';
import { recorderHalos } from '../../theme/meetingTokens';

/** The red core, with halos that follow the input level without a React render. */
export function RecorderCore({ isLive }: { isLive: boolean }) {
  const styles = useStyles();
  const { recorder } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(0);
  useEffect(
    () =>
      recorder.subscribe(status => {
        const isAnimated = status.state === 'recording' && !isMotionReduced;
        level.set(
          withTiming(isAnimated ? status.level : 0, {
            duration: durationsMs.fade,
          }),
        );
      }),
    [isMotionReduced, level, recorder],
  );

  return (
    <View aria-hidden style={styles.container}>
      {isLive &&
        recorderHalos.map(halo => (
          <Halo key={halo.scale} halo={halo} level={level} />
        ))}
      <View style={[styles.disc, !isLive && styles.pausedDisc]}>
        <Icon
          name={isLive ? 'microphone' : 'microphone-off'}
          size="xl"
          color={isLive ? 'onRecording' : 'muted'}
        />
      </View>
    </View>
  );
}

type HaloProps = {
  halo: (typeof recorderHalos)[number];
  level: SharedValue<number>;
};

function Halo({ halo: { scale, gain, opacity }, level }: HaloProps) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity,
    transform: [{ scale: scale + gain * level.get() }],
  }));
  return <Animated.View style={[styles.disc, animatedStyle]} />;
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.recorderCore * 2,
    height: sizes.recorderCore * 2,
  },
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.recorderCore,
    height: sizes.recorderCore,
    borderRadius: radii.full,
    backgroundColor: colors.recording,
  },
  pausedDisc: { backgroundColor: colors.surfaceMuted },
}));
