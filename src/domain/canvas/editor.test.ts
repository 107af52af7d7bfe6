import type { NewStroke } from '../../api/schema.gen';
import {
  createCanvasEditor,
  MAX_STROKE_POINT_COUNT,
  type CanvasEditor,
} from './editor';
import { VALUES_PER_POINT } from './stroke';

/** Like the server, the canvas refuses an id that was ever removed. */
function createCanvas() {
  const strokes = new Map<string, NewStroke>();
  const usedIds = new Set<string>();
  let idCount = 0;
  const getStrokes = () => [...strokes.values()];
  const editor = createCanvasEditor({
    getStrokes,
    createId: () => String(idCount++),
    getNow: () => idCount * 1000,
    applyChange({ added, removedIds }) {
      added
        .filter(({ id }) => !usedIds.has(id))
        .forEach(stroke => strokes.set(stroke.id, stroke));
      for (const id of removedIds) {
        strokes.delete(id);
        usedIds.add(id);
      }
    },
  });
  return { editor, getStrokes };
}

function drag(editor: CanvasEditor, points: number[][], isStylus = false) {
  const [first, ...rest] = points.map(([x, y, pressure]) => ({
    x,
    y,
    pressure,
    isStylus,
  }));
  editor.begin(first);
  rest.forEach(editor.move);
  editor.end();
}

const createLine = (y: number) => [
  [0, y],
  [100, y],
];

test("a stylus's pressure is stored with each point", () => {
  const { editor, getStrokes } = createCanvas();

  drag(
    editor,
    [
      [1.234, 2, 0.2],
      [10, 20, 0.876],
    ],
    true,
  );

  expect(getStrokes()).toMatchObject([
    { tool: 'pen', color: 'ink', points: [1.2, 2, 0.2, 10, 20, 0.88] },
  ]);
});

test('a tap leaves a dot', () => {
  const { editor, getStrokes } = createCanvas();

  drag(editor, [[5, 5]]);

  expect(getStrokes()).toMatchObject([{ points: [5, 5, 0.5] }]);
});

test('a finger draws only until a stylus is seen', () => {
  const { editor, getStrokes } = createCanvas();

  drag(editor, createLine(10));
  drag(editor, createLine(20), true);
  drag(editor, createLine(30));

  expect(getStrokes().map(stroke => stroke.points[1])).toEqual([10, 20]);
});

test('a cancelled stroke is not saved', () => {
  const { editor, getStrokes } = createCanvas();
  editor.begin({ x: 0, y: 0, isStylus: false });

  editor.cancel();
  editor.end();

  expect(getStrokes()).toEqual([]);
});

test('the pen and the highlighter each keep their colour', () => {
  const { editor, getStrokes } = createCanvas();
  editor.setColor('blue');
  editor.setTool('highlighter');
  drag(editor, createLine(10));
  editor.setTool('pen');
  drag(editor, createLine(20));

  expect(getStrokes().map(stroke => stroke.color)).toEqual(['amber', 'blue']);
});

test('a fast eraser removes each stroke that it crosses, and no other', () => {
  const { editor, getStrokes } = createCanvas();
  [100, 200, 400].forEach(y => drag(editor, createLine(y)));
  editor.setTool('eraser');

  drag(editor, [
    [50, 0],
    [50, 300],
  ]);

  expect(getStrokes().map(stroke => stroke.points[1])).toEqual([400]);
});

test('undo and redo pass through an erasure and back, twice', () => {
  const { editor, getStrokes } = createCanvas();
  const { undo, redo } = editor.history;
  drag(editor, createLine(100));
  editor.setTool('eraser');
  drag(editor, [[50, 100]]);

  const strokeCounts = [undo, undo, redo, redo, undo, undo].map(step => {
    step();
    return getStrokes().length;
  });

  expect(strokeCounts).toEqual([1, 0, 1, 0, 1, 0]);
});

test('a new stroke clears what could be redone', () => {
  const { editor, getStrokes } = createCanvas();
  drag(editor, createLine(10));
  editor.history.undo();
  drag(editor, createLine(20));

  editor.history.redo();

  expect(getStrokes()).toHaveLength(1);
});

test('a very long line is saved in joined parts and undone as one', () => {
  const { editor, getStrokes } = createCanvas();
  drag(
    editor,
    Array.from({ length: MAX_STROKE_POINT_COUNT + 10 }, (_, x) => [x, 0]),
  );
  const [first, second] = getStrokes();

  editor.history.undo();

  expect(second.points.slice(0, VALUES_PER_POINT)).toEqual(
    first.points.slice(-VALUES_PER_POINT),
  );
  expect(getStrokes()).toEqual([]);
});
