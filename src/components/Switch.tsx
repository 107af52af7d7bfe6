import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import {
  createStyleHook,
  sizes as sizeTokens,
  spacing as spacingTokens,
  springs,
} from '../theme';

const THUMB_TRAVEL =
  sizeTokens.switchWidth - sizeTokens.switchThumb - 2 * spacingTokens.xs;

/** The indicator of a SwitchRow, which owns the touch target and the role. */
export function Switch({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springs.swipe) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  track: {
    width: sizes.switchWidth,
    padding: spacing.xs - sizes.border,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.full,
    backgroundColor: colors.controlBorder,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
