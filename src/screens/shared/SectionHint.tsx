import { Text } from '../../components';
import { createStyleHook } from '../../theme';

/** The line that stands in for the rows of an empty section. */
export function SectionHint({ text }: { text: string }) {
  return (
    <Text variant="callout" color="muted" style={useStyles().hint}>
      {text}
    </Text>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  hint: {
    paddingHorizontal: sizes.rowPaddingHorizontal,
    paddingVertical: spacing.xs,
  },
}));
