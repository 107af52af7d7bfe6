import type { ReactNode } from 'react';
import { createStyleHook, type ColorName } from '../theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type Props = Action & {
  icon?: IconName;
  iconColor?: ColorName;
  /** A small avatar or disc, shown in place of `icon`. */
  leading?: ReactNode;
  accessibilityLabel?: string;
};

/** A capsule that floats above content: a status, or a suggestion while typing. */
export function Pill({
  icon,
  iconColor,
  leading,
  label,
  accessibilityLabel = label,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.pill, !!leading && styles.withLeading]}
    >
      {leading ?? (icon && <Icon name={icon} size="sm" color={iconColor} />)}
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
      maxWidth: sizes.pillMaxWidth,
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
    withLeading: { gap: spacing.sm, paddingLeft: spacing.sm },
    label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  }),
);
