import { spacing, type ColorName } from '../theme';
import type { Action } from './action';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

/** A text action that takes no more room than its label; its touch target extends beyond it. */
export function TextLink({
  label,
  onPress,
  color = 'link',
}: Action & { color?: ColorName }) {
  return (
    <SpringPressable hitSlop={spacing.lg} onPress={onPress}>
      <Text variant="section" color={color}>
        {label}
      </Text>
    </SpringPressable>
  );
}
