import Svg, { Path } from 'react-native-svg';
import { avatarSizes, useTheme } from '../theme';
import { brandMark } from '../theme/brandMark';

export function BrandMark({ size }: { size: keyof typeof avatarSizes }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={avatarSizes[size]}
      height={avatarSizes[size]}
      viewBox={`0 0 ${brandMark.size} ${brandMark.size}`}
    >
      <Path d={brandMark.sunPath} fill={brandMark.sunColor} />
      <Path d={brandMark.linesPath} fill={colors.heading} />
    </Svg>
  );
}
