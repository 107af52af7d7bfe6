import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import type { NewStroke } from '../../api';
import { PAGE_WIDTH } from '../../domain/canvas/stroke';
import { compareDrawingOrder, TILE_HEIGHT } from '../../domain/canvas/tiles';
import { PageRegion } from './PageRegion';
import { StrokePath } from './StrokePath';

interface Props {
  index: number;
  strokes: NewStroke[];
  scale: number;
}

function UnmemoizedCanvasTile({ index, strokes, scale }: Props) {
  const top = index * TILE_HEIGHT;
  const bounds = { left: 0, top, right: PAGE_WIDTH, bottom: top + TILE_HEIGHT };
  return (
    <PageRegion bounds={bounds} scale={scale}>
      {[...strokes].sort(compareDrawingOrder).map(stroke => (
        <StrokePath key={stroke.id} stroke={stroke} />
      ))}
    </PageRegion>
  );
}

export const CanvasTile = memo(
  UnmemoizedCanvasTile,
  (previous, next) =>
    previous.index === next.index &&
    previous.scale === next.scale &&
    shallow(previous.strokes, next.strokes),
);
