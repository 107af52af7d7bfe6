import { createStyleHook, type ColorName } from '../theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type Props = Action & {
  icon: IconName;
  iconColor?: ColorName;
  accessibilityLabel?: string;
};

/** A floating capsule for something in progress, shown on every screen. */
export function StatusPill({
  icon,
  iconColor,
  label,
  accessibilityLabel,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.pill}
    >
      <Icon name={icon} size="sm" color={iconColor} />
      <Text
        variant="section"
        numberOfLines={1}
        isFixedSize
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      height: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      borderWidth: sizes.border,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
    label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  }),
);
