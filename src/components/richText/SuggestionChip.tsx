import type { ReactNode } from 'react';
import { createStyleHook } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';
import { SpringPressable } from '../SpringPressable';
import { Text } from '../Text';

type Props = {
  leading: ReactNode;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
};

export function SuggestionChip({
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
      style={styles.chip}
    >
      {leading}
      <Text
        variant="calloutStrong"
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
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      height: sizes.touchTarget,
      maxWidth: noteSizes.chipMaxWidth,
      paddingLeft: spacing.sm,
      paddingRight: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
    label: { flexShrink: 1 },
  }),
);
