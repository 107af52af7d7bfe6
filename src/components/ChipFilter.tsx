import { ScrollView } from 'react-native';
import { createStyleHook } from '../theme';
import { Chip } from './Chip';
import type { ChoiceProps } from './SegmentedControl';

/** A single choice among chips in a row that scrolls sideways. It brings its own gutters. */
export function ChipFilter<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
