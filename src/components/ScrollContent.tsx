import type { ComponentProps } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  createStyleHook,
  sizes as sizeTokens,
  spacing as spacingTokens,
} from '../theme';
import { useContentInsets } from './ScreenFrame';

/** The scrolling body of a Screen: gutters, reading width, gaps between children, and keyboard avoidance. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const styles = useStyles();
  const insets = useContentInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizeTokens.floatingReserve}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacingTokens.sm,
          paddingBottom: insets.bottom + spacingTokens.xxxl,
        },
        contentContainerStyle,
      ]}
    />
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readingWidth,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
}));
