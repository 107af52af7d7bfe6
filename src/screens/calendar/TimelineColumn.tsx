import { StyleSheet, View } from 'react-native';
import type { PositionedSegment } from '../../domain/calendarEvents';
import { createStyleHook } from '../../theme';
import { describeSegment } from './describeEvents';
import { TimelineEvent } from './TimelineEvent';

/** A shorter event has room for one line. */
const TWO_LINE_MINUTES = 45;

type Props = {
  segments: PositionedSegment[];
  isNarrow: boolean;
  /** Null unless the current time is in this column. */
  currentMinute: number | null;
  getOffset: (minute: number) => number;
};

function getEventLayout(
  { startMinute, endMinute, columnIndex }: PositionedSegment,
  isNarrow: boolean,
) {
  if (endMinute - startMinute < TWO_LINE_MINUTES) {
    return isNarrow ? 'title' : 'inline';
  }
  if (isNarrow) {
    return columnIndex > 0 ? 'title' : 'wrapped';
  }
  return 'stacked';
}

/** A narrow column cascades overlapping events, because side by side their titles would not fit. */
function getHorizontalFrame(
  { columnIndex, columnCount }: PositionedSegment,
  isNarrow: boolean,
) {
  const leftPercent = (100 * columnIndex) / (columnCount + (isNarrow ? 1 : 0));
  const widthPercent = isNarrow ? 100 - leftPercent : 100 / columnCount;
  return {
    left: `${leftPercent}%`,
    width: `${widthPercent}%`,
    zIndex: columnIndex,
  } as const;
}

/** One day's timed events, and the line that marks the current time. */
export function TimelineColumn({
  segments,
  isNarrow,
  currentMinute,
  getOffset,
}: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.column, isNarrow && styles.bordered]}>
      {segments.map(segment => (
        <TimelineEvent
          key={segment.event.id}
          event={describeSegment(segment)}
          layout={getEventLayout(segment, isNarrow)}
          frame={{
            top: getOffset(segment.startMinute),
            height:
              getOffset(segment.endMinute) - getOffset(segment.startMinute),
            ...getHorizontalFrame(segment, isNarrow),
          }}
        />
      ))}
      {currentMinute !== null && (
        <View
          style={[
            styles.nowLine,
            { top: getOffset(currentMinute), zIndex: segments.length },
          ]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  column: { flex: 1 },
  bordered: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.hairline,
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    height: sizes.border,
    backgroundColor: colors.danger,
  },
  nowDot: {
    width: sizes.dot,
    height: sizes.dot,
    marginLeft: -sizes.dot / 2,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
