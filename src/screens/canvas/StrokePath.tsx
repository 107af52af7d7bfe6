import { memo } from 'react';
import { Path } from 'react-native-svg';
import { getSvgPath, type StrokeShape } from '../../domain/canvas/stroke';
import { useTheme } from '../../theme';
import {
  highlighterColors,
  highlighterOpacity,
  strokeColors,
} from '../../theme/documentTokens';

function UnmemoizedStrokePath({ stroke }: { stroke: StrokeShape }) {
  const { colors } = useTheme();
  const { tool, color } = stroke;
  const isPen = tool === 'pen';
  return (
    <Path
      d={getSvgPath(stroke)}
      fill={isPen ? colors[strokeColors[color]] : highlighterColors[color]}
      fillOpacity={isPen ? 1 : highlighterOpacity}
    />
  );
}

export const StrokePath = memo(UnmemoizedStrokePath);
