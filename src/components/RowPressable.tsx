import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyleHook } from '../theme';

type Props = Omit<PressableProps, 'style'> & {
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Highlights its background while pressed or selected. */
export function RowPressable({ isSelected, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || isSelected) && styles.highlighted,
      ]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  highlighted: { backgroundColor: colors.activeTab },
}));
