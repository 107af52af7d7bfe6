import { View } from 'react-native';
import {
  avatarSizes,
  createStyleHook,
  tones,
  useTheme,
  type ColorName,
  type Tone,
} from '../theme';
import { Icon, type IconName } from './Icon';

export type DiscSize = keyof typeof avatarSizes;

type Props = { icon: IconName; tone?: Tone; size?: DiscSize };

/** An icon on a tinted disc, for the leading edge of a row or the top of a state. */
export function IconDisc({ icon, tone = 'neutral', size = 'md' }: Props) {
  return (
    <View style={useDiscStyle(tones[tone].fill, size)}>
      <Icon name={icon} size={size} color={tones[tone].foreground} />
    </View>
  );
}

export function useDiscStyle(fill: ColorName, size: DiscSize) {
  const { colors } = useTheme();
  const diameter = avatarSizes[size];
  return [
    useStyles().disc,
    {
      width: diameter,
      height: diameter,
      backgroundColor: colors[fill],
    },
  ];
}

const useStyles = createStyleHook(({ radii }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));
