import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fontScaleLimits,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the font scale, for text in a bar or a cell of a fixed size. */
  isFixedSize?: boolean;
};

export function Text({
  variant = 'row',
  color = 'text',
  align,
  isFixedSize,
  style,
  ...props
}: TextProps) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits[isFixedSize ? 'fixed' : 'content']}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
