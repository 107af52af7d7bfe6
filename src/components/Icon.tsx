import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { iconSizes, useTheme, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
};

/** Decorative: the control or text beside an icon carries its label. */
export function Icon({ name, size = 'md', color = 'secondary' }: Props) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
    />
  );
}
