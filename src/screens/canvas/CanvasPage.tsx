import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { CanvasEditor } from '../../domain/canvas/editor';
import { getUsedWidth, PAGE_WIDTH } from '../../domain/canvas/stroke';
import { groupIntoTiles, TILE_HEIGHT } from '../../domain/canvas/tiles';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { CanvasTile } from './CanvasTile';
import { LiveStroke } from './LiveStroke';
import { useDrawingGesture } from './useDrawingGesture';

const OFFSCREEN_TILE_COUNT = 1;

interface Props {
  documentId: string;
  editor: CanvasEditor;
  /** A view-only page scrolls with one pointer, and is enlarged to fit its strokes. */
  isEditable: boolean;
}

function ScrollingPage({
  documentId,
  editor,
  isEditable,
  viewport,
}: Props & { viewport: LayoutRectangle }) {
  const { t } = useTranslation('canvas');
  const strokes = useIndexedRecords('strokes', 'documentId', documentId);
  const tiles = useMemo(() => groupIntoTiles(strokes), [strokes]);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [scrolledTileIndex, setScrolledTileIndex] = useState(0);
  // Outlining a dense tile takes longer than a frame, so tiles mount in an interruptible render.
  const topTileIndex = useDeferredValue<number | null>(scrolledTileIndex, null);

  const isScrollTool = useStore(editor.store, state => state.tool === 'scroll');
  const isDrawing = isEditable && !isScrollTool;
  const scale =
    viewport.width / (isEditable ? PAGE_WIDTH : getUsedWidth(strokes));
  const tileHeight = TILE_HEIGHT * scale;
  const visibleTileCount = Math.ceil(viewport.height / tileHeight);
  const isMounted = (index: number) =>
    topTileIndex !== null &&
    index >= topTileIndex - OFFSCREEN_TILE_COUNT &&
    index <= topTileIndex + visibleTileCount + OFFSCREEN_TILE_COUNT;
  // A blank screenful follows the last stroke, so the page never runs out.
  const maxScrollOffset = tiles.length * tileHeight;

  const gesture = useDrawingGesture({
    editor,
    scale,
    isEnabled: isDrawing,
    onScroll(distance) {
      const y = Math.max(0, scrollOffset.current + distance);
      scrollOffset.current = Math.min(maxScrollOffset, y);
      scrollRef.current?.scrollTo({ y: scrollOffset.current, animated: false });
    },
  });

  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={!isDrawing}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrollOffset.current = contentOffset.y;
        setScrolledTileIndex(Math.floor(contentOffset.y / tileHeight));
      }}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('page')}
          collapsable={false}
          style={{ height: maxScrollOffset + viewport.height }}
        >
          {tiles.map(
            (tileStrokes, index) =>
              isMounted(index) && (
                <CanvasTile
                  key={index}
                  index={index}
                  strokes={tileStrokes}
                  scale={scale}
                />
              ),
          )}
          <LiveStroke editor={editor} scale={scale} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

export function CanvasPage(props: Props) {
  const styles = useStyles();
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  return (
    <View
      testID="canvas-page"
      style={styles.paper}
      onLayout={event => setViewport(event.nativeEvent.layout)}
    >
      {viewport && viewport.width > 0 && (
        <ScrollingPage {...props} viewport={viewport} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
