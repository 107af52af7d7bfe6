import { useRef } from 'react';
import {
  PointerType,
  usePanGesture,
  type PanGestureBeginEvent,
} from 'react-native-gesture-handler';
import type { CanvasEditor, PointerSample } from '../../domain/canvas/editor';

interface Options {
  editor: CanvasEditor;
  /** Dp per page unit. */
  scale: number;
  isEnabled: boolean;
  onScroll: (distance: number) => void;
}

/** One pointer draws; two fingers scroll. */
export function useDrawingGesture({
  editor,
  scale,
  isEnabled,
  onScroll,
}: Options) {
  const hasMoved = useRef(false);

  function toSample(event: PanGestureBeginEvent): PointerSample {
    const isStylus = event.pointerType === PointerType.STYLUS;
    return {
      x: event.x / scale,
      y: event.y / scale,
      isStylus,
      pressure: isStylus ? event.stylusData?.pressure : undefined,
    };
  }

  return usePanGesture({
    testID: 'drawing-gesture',
    enabled: isEnabled,
    disableReanimated: true,
    minDistance: 0,
    averageTouches: true,
    onBegin(event) {
      hasMoved.current = false;
      editor.begin(toSample(event));
    },
    onUpdate(event) {
      hasMoved.current = true;
      const sample = toSample(event);
      if (event.numberOfPointers > 1 && !sample.isStylus) {
        editor.cancel();
        onScroll(-event.changeY);
      } else {
        editor.move(sample);
      }
    },
    onFinalize(event) {
      // A pan that never moved also ends as cancelled; that is a dot.
      if (event.canceled && hasMoved.current) {
        editor.cancel();
      } else {
        editor.end();
      }
    },
  });
}
