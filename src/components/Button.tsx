import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyleHook, useTheme, type ColorName } from '../theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const variants = {
  primary: {
    background: 'primary',
    border: 'primary',
    foreground: 'onPrimary',
  },
  secondary: { background: 'surface', border: 'border', foreground: 'text' },
  danger: {
    background: 'dangerFill',
    border: 'dangerFill',
    foreground: 'danger',
  },
  plain: {
    background: 'transparent',
    border: 'transparent',
    foreground: 'link',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

type Props = Action & {
  variant?: keyof typeof variants;
  /** A capsule with smaller text, for use inside rows, cards and headers. */
  isCompact?: boolean;
  /** For a button in a bar, whose label must leave room for the rest. */
  isFixedSize?: boolean;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  isFixedSize,
  icon,
  isLoading,
  isDisabled,
  style,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, border, foreground } = variants[variant];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && (
          <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={foreground} />
        )
      )}
      <Text
        variant={isCompact ? 'calloutStrong' : 'rowStrong'}
        color={foreground}
        align="center"
        isFixedSize={isFixedSize}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: sizes.border,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.full },
  label: { flexShrink: 1 },
}));
