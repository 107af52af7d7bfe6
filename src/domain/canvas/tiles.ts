import type { NewStroke } from '../../api/schema.gen';
import { compareText } from '../compareText';
import { getBounds } from './stroke';

/**
 * The page is drawn as full-width tiles of this height, in page units, so that
 * a new stroke redraws its own tile and tiles out of view are not drawn.
 */
export const TILE_HEIGHT = 250;

/** Highlighter lies under ink; within each, later strokes lie on top. */
export function compareDrawingOrder(left: NewStroke, right: NewStroke) {
  return (
    Number(left.tool === 'pen') - Number(right.tool === 'pen') ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

/** Each tile's strokes, unordered, down to the last tile that has any. */
export function groupIntoTiles(strokes: readonly NewStroke[]): NewStroke[][] {
  const tiles: NewStroke[][] = [];
  for (const stroke of strokes) {
    const { top, bottom } = getBounds(stroke);
    const firstIndex = Math.max(0, Math.floor(top / TILE_HEIGHT));
    for (let index = firstIndex; index * TILE_HEIGHT <= bottom; index++) {
      (tiles[index] ??= []).push(stroke);
    }
  }
  return Array.from(tiles, tile => tile ?? []);
}
