import { memo } from 'react';
import { Path } from 'react-native-svg';
import { getSvgPath, type StrokeShape } from '../../domain/canvas/stroke';
import { useTheme } from '../../theme';
import { getStrokeFill } from './strokeFill';

function UnmemoizedStrokePath({ stroke }: { stroke: StrokeShape }) {
  const { colors } = useTheme();
  return <Path d={getSvgPath(stroke)} {...getStrokeFill(stroke, colors)} />;
}

export const StrokePath = memo(UnmemoizedStrokePath);
