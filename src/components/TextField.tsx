import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Text } from './Text';

type Props = BareTextInputProps & {
  label: string;
  error?: string | null;
  hint?: string;
};

export function TextField({
  label,
  error,
  hint,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" color="secondary">
        {label}
      </Text>
      <BareTextInput
        aria-label={label}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="metadata" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="metadata" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.inputHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: {
    minHeight: sizes.multilineInputHeight,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
