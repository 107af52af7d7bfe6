import { Pressable, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { createStyleHook, spacing as spacingTokens } from '../theme';
import { Text } from './Text';

export type ChoiceProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const isTextEnlarged = useFontScale() > 1;
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacingTokens.xs, bottom: spacingTokens.xs }}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isTextEnlarged && styles.sizedToLabel,
              isSelected && styles.thumb,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="section"
              color={isSelected ? 'heading' : 'muted'}
              numberOfLines={1}
              isFixedSize
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, opacities, radii, shadows, sizes, spacing }) => ({
    track: {
      flexDirection: 'row',
      height: sizes.segmentedHeight,
      padding: spacing.xxs,
      borderRadius: radii.full,
      backgroundColor: colors.track,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 0,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
    },
    sizedToLabel: { flexBasis: 'auto' },
    thumb: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
    pressed: { opacity: opacities.pressed },
  }),
);
