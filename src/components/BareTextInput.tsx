import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createStyleHook,
  fontScaleLimits,
  useTheme,
  type TextVariant,
} from '../theme';
import { SheetContext } from './SheetContext';

export type BareTextInputProps = TextInputProps & {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
};

/** A themed input without a frame. It needs an `aria-label`. */
export function BareTextInput({
  variant = 'body',
  style,
  ...props
}: BareTextInputProps) {
  const styles = useStyles();
  const { colors, scheme, typography } = useTheme();
  // A sheet moves clear of the keyboard only for its own input component.
  const Input = useContext(SheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  // A line height misaligns the text of a single-line input on iOS.
  const { fontSize, fontWeight } = typography[variant];
  return (
    <Input
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      maxFontSizeMultiplier={fontScaleLimits.content}
      {...props}
      style={[styles.input, { fontSize, fontWeight }, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: { minWidth: 0, padding: 0, color: colors.text },
}));
