import { createStore } from 'zustand/vanilla';
import type {
  NewStroke,
  StrokeChange,
  StrokeColor,
  StrokeTool,
} from '../../api/schema.gen';
import { createHistory } from './history';
import {
  isStrokeNear,
  NEUTRAL_PRESSURE,
  roundToTenth,
  STROKE_WIDTHS,
  VALUES_PER_POINT,
  type Point,
  type StrokeShape,
} from './stroke';

export type CanvasTool = StrokeTool | 'eraser' | 'scroll';

/** A longer line continues as a new stroke, which bounds the work of each frame. */
export const MAX_STROKE_POINT_COUNT = 600;
const MIN_POINT_DISTANCE = 0.75;
const ERASER_RADIUS = 10;

export interface PointerSample extends Point {
  isStylus: boolean;
  pressure?: number;
}

interface Options {
  getStrokes: () => readonly NewStroke[];
  applyChange: (change: StrokeChange) => void;
  createId: () => string;
  getNow: () => number;
}

interface EditorState {
  tool: CanvasTool;
  colors: Record<StrokeTool, StrokeColor>;
  /** The stroke under the pointer, not yet saved. */
  liveStroke: StrokeShape | null;
}

function toValues({ x, y, pressure }: PointerSample) {
  const roundedPressure =
    Math.round((pressure || NEUTRAL_PRESSURE) * 100) / 100;
  return [roundToTenth(x), roundToTenth(y), roundedPressure];
}

/** Turns pointer samples, in page units, into saved strokes and erasures. */
export function createCanvasEditor(options: Options) {
  const { getStrokes, applyChange, createId, getNow } = options;
  const history = createHistory(applyChange, createId);
  const store = createStore<EditorState>(() => ({
    tool: 'pen',
    colors: { pen: 'ink', highlighter: 'amber' },
    liveStroke: null,
  }));
  let hasSeenStylus = false;
  /** Null while no pointer is drawing or erasing. */
  let lastSample: PointerSample | null = null;
  let added: NewStroke[] = [];
  let removed: NewStroke[] = [];

  function saveStroke(shape: StrokeShape) {
    const createdAt = new Date(getNow()).toISOString();
    const stroke = { ...shape, id: createId(), createdAt };
    added.push(stroke);
    applyChange({ added: [stroke], removedIds: [] });
  }

  function extendStroke(stroke: StrokeShape, sample: PointerSample) {
    let points = [...stroke.points, ...toValues(sample)];
    if (points.length >= MAX_STROKE_POINT_COUNT * VALUES_PER_POINT) {
      saveStroke({ ...stroke, points });
      points = toValues(sample);
    }
    store.setState({ liveStroke: { ...stroke, points } });
  }

  function eraseAlong(start: Point, end: Point) {
    const distance = Math.hypot(end.x - start.x, end.y - start.y);
    const stepCount = Math.max(1, Math.ceil(distance / ERASER_RADIUS));
    const centers = Array.from({ length: stepCount }, (_, index) => ({
      x: start.x + ((end.x - start.x) * (index + 1)) / stepCount,
      y: start.y + ((end.y - start.y) * (index + 1)) / stepCount,
    }));
    const hits = getStrokes().filter(stroke =>
      centers.some(center => isStrokeNear(stroke, center, ERASER_RADIUS)),
    );
    if (hits.length > 0) {
      removed.push(...hits);
      applyChange({ added: [], removedIds: hits.map(stroke => stroke.id) });
    }
  }

  function finishEdit() {
    if (added.length > 0 || removed.length > 0) {
      history.record({ added, removed });
    }
    [added, removed, lastSample] = [[], [], null];
    store.setState({ liveStroke: null });
  }

  return {
    store,
    history,
    setTool: (tool: CanvasTool) => store.setState({ tool }),
    setColor(color: StrokeColor) {
      const { tool, colors } = store.getState();
      const strokeTool = tool === 'highlighter' ? tool : 'pen';
      store.setState({
        tool: strokeTool,
        colors: { ...colors, [strokeTool]: color },
      });
    },
    /** Once a stylus has been seen, other pointers are taken for a palm and ignored. */
    begin(sample: PointerSample) {
      const { tool, colors } = store.getState();
      hasSeenStylus ||= sample.isStylus;
      if (tool === 'scroll' || (hasSeenStylus && !sample.isStylus)) {
        return;
      }
      lastSample = sample;
      if (tool !== 'eraser') {
        const shape = { tool, color: colors[tool], width: STROKE_WIDTHS[tool] };
        store.setState({ liveStroke: { ...shape, points: toValues(sample) } });
      }
    },
    move(sample: PointerSample) {
      if (
        !lastSample ||
        sample.isStylus !== lastSample.isStylus ||
        Math.hypot(sample.x - lastSample.x, sample.y - lastSample.y) <
          MIN_POINT_DISTANCE
      ) {
        return;
      }
      const { liveStroke } = store.getState();
      if (liveStroke) {
        extendStroke(liveStroke, sample);
      } else {
        eraseAlong(lastSample, sample);
      }
      lastSample = sample;
    },
    end() {
      const { liveStroke } = store.getState();
      if (liveStroke) {
        saveStroke(liveStroke);
      } else if (lastSample) {
        eraseAlong(lastSample, lastSample);
      }
      finishEdit();
    },
    /** Discards the unsaved stroke, as when a second finger turns it into a scroll. */
    cancel: finishEdit,
  };
}

export type CanvasEditor = ReturnType<typeof createCanvasEditor>;
