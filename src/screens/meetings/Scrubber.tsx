import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../components';
import { formatDuration } from '../../domain/formatDuration';
import { createStyleHook } from '../../theme';
import { meetingSizes } from '../../theme/meetingTokens';

export const SKIP_MS = 15_000;

type Props = {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
};

export function Scrubber({ positionMs, durationMs, onSeek }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const gesture = useMemo(() => {
    const convertToMs = (x: number) => clampFraction(x / width) * durationMs;
    const drag = Gesture.Pan()
      .runOnJS(true)
      .onUpdate(event => setDraggedMs(convertToMs(event.x)))
      .onEnd(event => onSeek(convertToMs(event.x)))
      .onFinalize(() => setDraggedMs(null));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onEnd(event => onSeek(convertToMs(event.x)));
    return Gesture.Race(drag, tap);
  }, [durationMs, onSeek, width]);

  const shownMs = draggedMs ?? positionMs;
  const percent = `${clampFraction(shownMs / durationMs) * 100}%` as const;
  return (
    <View style={styles.row}>
      <TimeLabel offsetMs={shownMs} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationMs / 1000)}
          aria-valuenow={Math.round(shownMs / 1000)}
          aria-valuetext={formatDuration(shownMs)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const stepMs = actionName === 'increment' ? SKIP_MS : -SKIP_MS;
            onSeek(
              clampFraction((positionMs + stepMs) / durationMs) * durationMs,
            );
          }}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={styles.track}>
            <View style={[styles.fill, { width: percent }]} />
          </View>
          <View style={[styles.thumb, { left: percent }]} />
        </View>
      </GestureDetector>
      <TimeLabel offsetMs={durationMs} />
    </View>
  );
}

function TimeLabel({ offsetMs }: { offsetMs: number }) {
  return (
    <Text variant="metadata" color="muted" isFixedSize style={useStyles().time}>
      {formatDuration(offsetMs)}
    </Text>
  );
}

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0));
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { fontVariant: ['tabular-nums'] },
  target: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: meetingSizes.scrubberTrack,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    width: meetingSizes.scrubberThumb,
    height: meetingSizes.scrubberThumb,
    marginLeft: -meetingSizes.scrubberThumb / 2,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
