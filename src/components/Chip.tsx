import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createStyleHook,
  primaryTone,
  sizes as sizeTokens,
  tones,
  useTheme,
  type Tone,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const HIT_SLOP = (sizeTokens.touchTarget - sizeTokens.chipHeight) / 2;

type Props = {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  /** When set, the chip is one choice of several and has the radio role. */
  isSelected?: boolean;
  /** For a chip in a bar of fixed height. */
  isFixedSize?: boolean;
  onPress?: () => void;
};

export function Chip({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  tone = 'neutral',
  isSelected,
  isFixedSize,
  onPress,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, fill } = isSelected ? primaryTone : tones[tone];
  const style = [styles.chip, { backgroundColor: colors[fill] }];
  const content = (
    <>
      {icon && <Icon name={icon} size="sm" color={foreground} />}
      <Text
        variant="metadataStrong"
        color={foreground}
        numberOfLines={1}
        isFixedSize={isFixedSize}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size="xs" color={foreground} />
      )}
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={style}
    >
      {content}
    </SpringPressable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.chipHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
