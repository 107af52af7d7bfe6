import type { StrokeShape } from '../../domain/canvas/stroke';
import type { Palette } from '../../theme';
import {
  highlighterColors,
  highlighterOpacity,
  strokeColors,
} from '../../theme/documentTokens';

export function getStrokeFill(
  { tool, color }: Pick<StrokeShape, 'tool' | 'color'>,
  colors: Palette,
) {
  return tool === 'pen'
    ? { fill: colors[strokeColors[color]], fillOpacity: 1 }
    : { fill: highlighterColors[color], fillOpacity: highlighterOpacity };
}
