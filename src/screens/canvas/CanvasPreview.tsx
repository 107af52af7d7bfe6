import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import Svg from 'react-native-svg';
import { getCropRectangle } from '../../domain/canvas/stroke';
import { compareDrawingOrder, groupIntoTiles } from '../../domain/canvas/tiles';
import { useIndexedRecords } from '../../store';
import { StrokePath } from './StrokePath';

interface Props {
  documentId: string;
  /** Bounds the cost: only this many strokes, from the top of the page, are drawn. */
  maxStrokeCount: number;
}

/** The top of a canvas, cropped to its strokes and fitted to the parent. */
export function CanvasPreview({ documentId, maxStrokeCount }: Props) {
  // A preview under the open canvas would redraw with each stroke.
  const visibleId = useIsFocused() ? documentId : null;
  const allStrokes = useIndexedRecords('strokes', 'documentId', visibleId);
  const strokes = useMemo(
    () =>
      [...new Set(groupIntoTiles(allStrokes).flat())]
        .slice(0, maxStrokeCount)
        .sort(compareDrawingOrder),
    [allStrokes, maxStrokeCount],
  );
  if (strokes.length === 0) {
    return null;
  }
  const { x, y, width, height } = getCropRectangle(strokes);
  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      {strokes.map(stroke => (
        <StrokePath key={stroke.id} stroke={stroke} />
      ))}
    </Svg>
  );
}
