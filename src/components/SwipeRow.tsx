import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '../platform';
import {
  createStyleHook,
  sizes as sizeTokens,
  spacing as spacingTokens,
  springs,
  useTheme,
  type ColorName,
} from '../theme';
import type { IconAction } from './action';
import { Icon } from './Icon';
import { Text } from './Text';

const COMMIT_WIDTH_FRACTION = 0.42;
const COMMIT_VELOCITY = 380;
const ACTIVATION_DISTANCE = 12;
/** A flick commits only once its tile is readable, so a slip while scrolling does not. */
const MIN_FLICK_DISTANCE = sizeTokens.swipeTile;
const TILE_MARGIN = spacingTokens.sm;

export type SwipeAction = IconAction & { color: ColorName };

type Props = {
  rightSwipe: SwipeAction;
  leftSwipe: SwipeAction;
  testID: string;
  /** The content must ignore presses while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
};

/** Runs an action when its row is swiped far or fast enough. The row offers the same as accessibility actions. */
export function SwipeRow({ rightSwipe, leftSwipe, testID, children }: Props) {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const commitDistance = useSharedValue(Infinity);
  const signalThreshold = () => haptics.trigger('light');
  const commit = (isRight: boolean) =>
    (isRight ? rightSwipe : leftSwipe).onPress();

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => {
      if (
        Math.abs(offset.get()) < commitDistance.get() &&
        Math.abs(translationX) >= commitDistance.get()
      ) {
        scheduleOnRN(signalThreshold);
      }
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      const distance = Math.abs(translationX);
      const isFlick =
        distance >= MIN_FLICK_DISTANCE &&
        velocityX * Math.sign(translationX) >= COMMIT_VELOCITY;
      if (isSuccess && (isFlick || distance >= commitDistance.get())) {
        scheduleOnRN(commit, translationX > 0);
      }
      offset.set(
        withSpring(
          0,
          { ...springs.swipe, overshootClamping: true },
          isFinished => {
            if (isFinished) {
              scheduleOnRN(setIsSwiping, false);
            }
          },
        ),
      );
    });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        testID={testID}
        style={styles.row}
        onLayout={event =>
          commitDistance.set(
            event.nativeEvent.layout.width * COMMIT_WIDTH_FRACTION,
          )
        }
      >
        {isSwiping && (
          <>
            <SwipeTile action={rightSwipe} offset={offset} direction={1} />
            <SwipeTile action={leftSwipe} offset={offset} direction={-1} />
          </>
        )}
        <Animated.View style={contentStyle}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

type TileProps = {
  action: SwipeAction;
  offset: SharedValue<number>;
  direction: 1 | -1;
};

function SwipeTile({ action, offset, direction }: TileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: Math.max(0, offset.get() * direction - TILE_MARGIN),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.tile,
        direction > 0 ? styles.leftTile : styles.rightTile,
        { backgroundColor: colors[action.color] },
        widthStyle,
      ]}
    >
      <View style={styles.tileContent}>
        <Icon name={action.icon} size="sm" color="onPrimary" />
        <Text variant="badge" color="onPrimary" numberOfLines={1} isFixedSize>
          {action.label}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  row: { overflow: 'hidden' },
  tile: {
    position: 'absolute',
    top: spacing.xxs,
    bottom: spacing.xxs,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.group,
  },
  leftTile: { left: TILE_MARGIN, alignItems: 'flex-end' },
  rightTile: { right: TILE_MARGIN, alignItems: 'flex-start' },
  tileContent: { alignItems: 'center', width: sizes.swipeTile },
}));
