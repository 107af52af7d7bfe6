import { useStore } from 'zustand';
import type { CanvasEditor } from '../../domain/canvas/editor';
import { getBounds } from '../../domain/canvas/stroke';
import { PageRegion } from './PageRegion';
import { StrokePath } from './StrokePath';

/** The region grows in steps, because Android allocates a bitmap for each size. */
const REGION_STEP = 125;

const roundDown = (edge: number) =>
  Math.floor(edge / REGION_STEP) * REGION_STEP;

/** The only part of the canvas that renders while the pointer moves. */
export function LiveStroke({
  editor,
  scale,
}: {
  editor: CanvasEditor;
  scale: number;
}) {
  const stroke = useStore(editor.store, state => state.liveStroke);
  if (!stroke) {
    return null;
  }
  const { left, top, right, bottom } = getBounds(stroke);
  const bounds = {
    left: roundDown(left),
    top: roundDown(top),
    right: roundDown(right) + REGION_STEP,
    bottom: roundDown(bottom) + REGION_STEP,
  };
  return (
    <PageRegion bounds={bounds} scale={scale}>
      <StrokePath stroke={stroke} />
    </PageRegion>
  );
}
