import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranscriptSegment } from '../../api/schema.gen';
import { RowPressable, Text } from '../../components';
import { formatDuration } from '../../domain/formatDuration';
import { findSegmentIndex } from '../../domain/meeting';
import { createStyleHook } from '../../theme';
import { meetingSizes } from '../../theme/meetingTokens';
import { usePlayerValue, type Playback } from './usePlayback';

/** After a drag, the list stays where the reader left it for this long. */
const FOLLOW_DELAY_MS = 6000;
const ACTIVE_VIEW_POSITION = 0.3;

type Props = {
  segments: TranscriptSegment[];
  /** The moment to mark until playback starts. */
  initialOffsetMs?: number;
  playback: Playback;
};

export function TranscriptList({ segments, initialOffsetMs, playback }: Props) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null);
  const draggedAtRef = useRef(0);
  const activeIndex = usePlayerValue(({ state, positionMs }) =>
    findSegmentIndex(
      segments,
      state === 'idle' ? initialOffsetMs ?? -1 : positionMs,
    ),
  );

  function scrollToLine(index: number, isAnimated: boolean) {
    if (index >= 0 && Date.now() - draggedAtRef.current > FOLLOW_DELAY_MS) {
      listRef.current?.scrollToIndex({
        index,
        animated: isAnimated,
        viewPosition: ACTIVE_VIEW_POSITION,
      });
    }
  }
  useEffect(() => scrollToLine(activeIndex, true), [activeIndex]);

  return (
    <FlashList
      ref={listRef}
      data={segments}
      extraData={activeIndex}
      contentContainerStyle={styles.content}
      onLoad={() => scrollToLine(activeIndex, false)}
      onScrollBeginDrag={() => {
        draggedAtRef.current = Date.now();
      }}
      renderItem={({ item, index }) => (
        <TranscriptLine
          segment={item}
          isActive={index === activeIndex}
          onPlay={playback.playFrom}
        />
      )}
    />
  );
}

type LineProps = {
  segment: TranscriptSegment;
  isActive: boolean;
  onPlay: (offsetMs: number) => void;
};

const TranscriptLine = memo(({ segment, isActive, onPlay }: LineProps) => {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  return (
    <RowPressable
      accessibilityHint={t('player.playHint')}
      isSelected={isActive}
      onPress={() => onPlay(segment.startMs)}
      style={styles.line}
    >
      <Text
        variant="metadata"
        color={isActive ? 'heading' : 'muted'}
        isFixedSize
        style={styles.timestamp}
      >
        {formatDuration(segment.startMs)}
      </Text>
      <Text variant="reading" style={styles.text}>
        {segment.text}
      </Text>
    </RowPressable>
  );
});

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
  },
  timestamp: {
    minWidth: meetingSizes.timestampWidth,
    paddingRight: spacing.sm,
    fontVariant: ['tabular-nums'],
  },
  text: { flex: 1 },
}));
