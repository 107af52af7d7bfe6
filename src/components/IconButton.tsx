import { createStyleHook, type ColorName } from '../theme';
import type { IconAction } from './action';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

type Props = IconAction & {
  /** `circle` floats on a surface; `primary` is the action button. */
  variant?: 'plain' | 'circle' | 'primary';
  color?: ColorName;
  isSelected?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  variant = 'plain',
  color,
  isSelected,
}: Props) {
  const styles = useStyles();
  const isPrimary = variant === 'primary';
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isSelected && styles.selected]}
    >
      <Icon
        name={icon}
        size={isPrimary ? 'lg' : 'md'}
        color={color ?? (isPrimary ? 'onPrimary' : 'secondary')}
      />
    </SpringPressable>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  circle: {
    width: sizes.headerButton,
    height: sizes.headerButton,
    backgroundColor: colors.surface,
    boxShadow: shadows.circle,
  },
  primary: {
    width: sizes.actionButton,
    height: sizes.actionButton,
    backgroundColor: colors.primary,
    boxShadow: shadows.menu,
  },
  selected: { backgroundColor: colors.activeTab },
}));
