import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import {
  getDayEvents,
  getMinuteOfDay,
  positionSegments,
} from '../../domain/calendarEvents';
import { formatMinuteOfDay } from '../../domain/reminderSyntax';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import type { CalendarEvent } from '../../platform';
import { createStyleHook, fontScaleLimits } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';
import { describeAllDayEvent, describeSegment } from './describeEvents';
import { TimelineEvent } from './TimelineEvent';

/** The hours that are always drawn; the range grows to hold every event. */
const FIRST_HOUR = 8;
const LAST_HOUR = 19;
/** A shorter event has room for one line. */
const TWO_LINE_MINUTES = 45;

type Props = { dates: CalendarDate[]; events: CalendarEvent[] };

/** An hour grid with one column for each of `dates`, below their all-day events. */
export function Timeline({ dates, events }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const now = useCurrentMinute();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    fontScaleLimits.fixed,
  );
  const days = dates.map(date => {
    const { allDay, timed } = getDayEvents(events, date);
    return { date, allDay, segments: positionSegments(timed) };
  });
  const segments = days.flatMap(day => day.segments);
  const firstHour = Math.min(
    FIRST_HOUR,
    ...segments.map(segment => Math.floor(segment.startMinute / 60)),
  );
  const endHour = Math.max(
    LAST_HOUR,
    ...segments.map(segment => Math.ceil(segment.endMinute / 60)),
  );
  const hours = Array.from(
    { length: endHour - firstHour },
    (_, index) => firstHour + index,
  );
  const hourHeight = noteSizes.hourHeight * Math.max(1, fontScale);
  const getOffset = (minute: number) => (minute / 60 - firstHour) * hourHeight;
  const currentMinute = getMinuteOfDay(now);
  const isNowInRange = hours.includes(Math.floor(currentMinute / 60));
  const isWeek = dates.length > 1;

  return (
    <View style={styles.timeline}>
      {days.some(day => day.allDay.length > 0) && (
        <View style={styles.row}>
          <Text
            aria-hidden
            variant="badge"
            color="muted"
            isFixedSize
            style={[styles.label, styles.allDayLabel]}
          >
            {t('allDay')}
          </Text>
          {days.map(({ date, allDay }) => (
            <View key={date} style={styles.column}>
              {allDay.map(event => (
                <TimelineEvent
                  key={event.id}
                  event={describeAllDayEvent(event)}
                  layout="title"
                />
              ))}
            </View>
          ))}
        </View>
      )}
      <View>
        {hours.map(hour => (
          <View
            key={hour}
            aria-hidden
            style={[styles.row, { height: hourHeight }]}
          >
            <Text
              variant="badge"
              color="muted"
              isFixedSize
              style={[styles.label, styles.hourLabel]}
            >
              {formatMinuteOfDay(hour * 60)}
            </Text>
            <View style={styles.hourLine} />
          </View>
        ))}
        <View style={[StyleSheet.absoluteFill, styles.row, styles.columns]}>
          {days.map(day => (
            <View
              key={day.date}
              style={[styles.column, isWeek && styles.weekColumn]}
            >
              {day.segments.map(segment => {
                const isShort =
                  segment.endMinute - segment.startMinute < TWO_LINE_MINUTES;
                const dayLayout = isShort ? 'inline' : 'stacked';
                const weekLayout = isShort ? 'title' : 'wrapped';
                return (
                  <TimelineEvent
                    key={segment.event.id}
                    event={describeSegment(segment)}
                    layout={isWeek ? weekLayout : dayLayout}
                    frame={{
                      top: getOffset(segment.startMinute),
                      height:
                        getOffset(segment.endMinute) -
                        getOffset(segment.startMinute),
                      left: `${
                        (100 * segment.columnIndex) / segment.columnCount
                      }%`,
                      width: `${100 / segment.columnCount}%`,
                    }}
                  />
                );
              })}
              {isNowInRange && day.date === toCalendarDate(now) && (
                <View
                  style={[styles.nowLine, { top: getOffset(currentMinute) }]}
                >
                  <View style={styles.nowDot} />
                </View>
              )}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, sizes, spacing, typography }) => ({
    timeline: {
      gap: spacing.lg,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
    },
    row: { flexDirection: 'row' },
    label: { width: noteSizes.eventTimeWidth },
    allDayLabel: { marginTop: spacing.sm },
    hourLabel: { marginTop: -typography.badge.lineHeight / 2 },
    hourLine: {
      flex: 1,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.hairline,
    },
    columns: { marginLeft: noteSizes.eventTimeWidth },
    column: { flex: 1 },
    weekColumn: {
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
  }),
);
