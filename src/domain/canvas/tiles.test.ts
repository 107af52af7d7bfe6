import { buildHandwriting } from '../../../test/handwriting';
import { compareDrawingOrder, groupIntoTiles, TILE_HEIGHT } from './tiles';

const [older, newer] = buildHandwriting(2);

test('a stroke is in each tile that it touches', () => {
  const stroke = {
    ...older,
    points: [0, TILE_HEIGHT * 1.5, 0.5, 0, TILE_HEIGHT * 2.5, 0.5],
  };

  expect(groupIntoTiles([stroke])).toEqual([[], [stroke], [stroke]]);
});

test('a stroke without points is in no tile', () => {
  expect(groupIntoTiles([{ ...older, points: [] }])).toEqual([]);
});

test('a highlighter lies under older ink', () => {
  const highlight = { ...newer, tool: 'highlighter' as const };

  expect([newer, older, highlight].sort(compareDrawingOrder)).toEqual([
    highlight,
    older,
    newer,
  ]);
});
