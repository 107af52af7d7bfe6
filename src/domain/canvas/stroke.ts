import { getStroke } from 'perfect-freehand';
import type { NewStroke, StrokeTool } from '../../api/schema.gen';

/** Strokes are stored in page units. Each device scales this width to its window. */
export const PAGE_WIDTH = 1000;
const PAGE_MARGIN = 40;
const MIN_USED_WIDTH = 400;

/** The pressure stored for a pointer that reports none. */
export const NEUTRAL_PRESSURE = 0.5;

/** A stroke's `points` are consecutive x, y and pressure values. */
export const VALUES_PER_POINT = 3;

export const STROKE_WIDTHS: Record<StrokeTool, number> = {
  pen: 3,
  highlighter: 26,
};

export type StrokeShape = Pick<
  NewStroke,
  'tool' | 'color' | 'width' | 'points'
>;

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Strokes are immutable, so each derived value is computed once per stroke. */
function memoizeByStroke<Value>(compute: (stroke: StrokeShape) => Value) {
  const cache = new WeakMap<StrokeShape, Value>();
  return (stroke: StrokeShape) => {
    const value = cache.get(stroke) ?? compute(stroke);
    cache.set(stroke, value);
    return value;
  };
}

export const roundToTenth = (value: number) => Math.round(value * 10) / 10;

/** Includes the stroke's width. */
export const getBounds = memoizeByStroke(({ points, width }): Bounds => {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (let index = 0; index < points.length; index += VALUES_PER_POINT) {
    bounds.left = Math.min(bounds.left, points[index] - width);
    bounds.right = Math.max(bounds.right, points[index] + width);
    bounds.top = Math.min(bounds.top, points[index + 1] - width);
    bounds.bottom = Math.max(bounds.bottom, points[index + 1] + width);
  }
  return bounds;
});

function getUnionBounds(strokes: readonly StrokeShape[]): Bounds {
  return strokes.map(getBounds).reduce((union, bounds) => ({
    left: Math.min(union.left, bounds.left),
    top: Math.min(union.top, bounds.top),
    right: Math.max(union.right, bounds.right),
    bottom: Math.max(union.bottom, bounds.bottom),
  }));
}

/** The rectangle around `strokes`, which is not empty, with a margin. */
export function getCropRectangle(strokes: readonly StrokeShape[]) {
  const { left, top, right, bottom } = getUnionBounds(strokes);
  return {
    x: left - PAGE_MARGIN,
    y: top - PAGE_MARGIN,
    width: right - left + 2 * PAGE_MARGIN,
    height: bottom - top + 2 * PAGE_MARGIN,
  };
}

/** The width of the page up to its rightmost stroke, with a margin. */
export function getUsedWidth(strokes: readonly StrokeShape[]) {
  const right = strokes.length > 0 ? getUnionBounds(strokes).right : PAGE_WIDTH;
  return Math.min(PAGE_WIDTH, Math.max(MIN_USED_WIDTH, right + PAGE_MARGIN));
}

function getOutline({ points, tool, width }: StrokeShape) {
  const samples = Array.from(
    { length: Math.floor(points.length / VALUES_PER_POINT) },
    (_, index) =>
      points.slice(index * VALUES_PER_POINT, (index + 1) * VALUES_PER_POINT),
  );
  return getStroke(samples, {
    size: width,
    thinning: tool === 'pen' ? 0.55 : 0,
    smoothing: 0.6,
    streamline: 0.35,
    simulatePressure: false,
    last: true,
  });
}

/** The stroke's outline as a closed SVG path, curved through the midpoints of its edges. */
export const getSvgPath = memoizeByStroke(stroke => {
  const outline = getOutline(stroke);
  if (outline.length === 0) {
    return '';
  }
  const formatPoint = (x: number, y: number) =>
    `${roundToTenth(x)} ${roundToTenth(y)}`;
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length];
    const midpoint = formatPoint((x + nextX) / 2, (y + nextY) / 2);
    return `${formatPoint(x, y)} ${midpoint}`;
  });
  return `M${formatPoint(outline[0][0], outline[0][1])}Q${curves.join(' ')}Z`;
});

function getDistanceToSegment(point: Point, start: Point, end: Point) {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(
    point.x - start.x - fraction * deltaX,
    point.y - start.y - fraction * deltaY,
  );
}

export function isStrokeNear(
  stroke: StrokeShape,
  point: Point,
  radius: number,
) {
  const { left, top, right, bottom } = getBounds(stroke);
  if (
    point.x < left - radius ||
    point.x > right + radius ||
    point.y < top - radius ||
    point.y > bottom + radius
  ) {
    return false;
  }
  const { points, width } = stroke;
  let start = { x: points[0], y: points[1] };
  for (let index = 0; index < points.length; index += VALUES_PER_POINT) {
    const end = { x: points[index], y: points[index + 1] };
    if (getDistanceToSegment(point, start, end) <= radius + width / 2) {
      return true;
    }
    start = end;
  }
  return false;
}
