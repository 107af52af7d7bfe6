import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { avatarSizes, createStyleHook, durationsMs, opacities } from '../theme';

const LINE_WIDTHS: DimensionValue[] = ['72%', '54%', '84%', '62%', '46%'];

type Props = {
  rowCount?: number;
  /** The shape at the start of the real row. */
  leading?: 'avatar' | 'ring' | 'none';
};

/** Placeholder rows with the geometry of a ListRow or a task row. */
export function Skeleton({ rowCount = 6, leading = 'avatar' }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(opacities.disabled, { duration: durationsMs.pulse }),
        -1,
        true,
      ),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {leading !== 'none' && (
            <View style={[styles.shape, styles[leading]]} />
          )}
          <View style={styles.lines}>
            <View
              style={[
                styles.shape,
                styles.title,
                { width: LINE_WIDTHS[index % LINE_WIDTHS.length] },
              ]}
            />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, sizes, spacing, typography }) => ({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: sizes.rowPaddingHorizontal,
      paddingVertical: sizes.rowPaddingVertical,
    },
    shape: { borderRadius: radii.full, backgroundColor: colors.skeleton },
    avatar: { width: avatarSizes.md, height: avatarSizes.md },
    ring: { width: sizes.taskRing, height: sizes.taskRing },
    lines: { flex: 1, gap: spacing.sm },
    title: { height: typography.section.fontSize },
    subtitle: { width: '32%', height: typography.badge.fontSize },
  }),
);
