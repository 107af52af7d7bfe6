import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { opacities, springs } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

export type SpringPressableProps = Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> & {
  style?: StyleProp<ViewStyle>;
};

/** For buttons, chips and cards. A full-width row uses RowPressable. */
export function SpringPressable({
  style,
  disabled,
  ...props
}: SpringPressableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? opacities.disabled : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity:
      restingOpacity *
      interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed], 'clamp'),
    transform: [
      { scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) },
    ],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.release))}
      style={[style, animatedStyle]}
    />
  );
}
