import type { NewStroke } from '../src/api/schema.gen';
import { roundToTenth, STROKE_WIDTHS } from '../src/domain/canvas/stroke';

const STROKES_PER_LINE = 40;
const POINT_COUNT = 40;

/** Dense looped handwriting: `strokeCount` letter-sized strokes in lines down the page. */
export function buildHandwriting(strokeCount: number): NewStroke[] {
  return Array.from({ length: strokeCount }, (_stroke, index) => {
    const left = 40 + (index % STROKES_PER_LINE) * 23;
    const top = 50 + Math.floor(index / STROKES_PER_LINE) * 50;
    const points = Array.from({ length: POINT_COUNT }, (_point, step) => [
      left + step / 2 + 7 * Math.cos(step / 4 + index),
      top + (8 + (index % 7)) * Math.sin(step / 4 + index),
      0.5 + 0.3 * Math.sin(step / 6),
    ]);
    return {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      tool: 'pen',
      color: 'ink',
      width: STROKE_WIDTHS.pen,
      points: points.flat().map(roundToTenth),
      createdAt: new Date(Date.UTC(2027, 0, 11, 9, 0, index)).toISOString(),
    };
  });
}
