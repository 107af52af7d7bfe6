import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, fontScaleLimits } from '../theme';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = BareTextInputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...inputProps }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="muted" />
      <BareTextInput
        aria-label={label}
        placeholder={label}
        variant="row"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={fontScaleLimits.fixed}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  field: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
