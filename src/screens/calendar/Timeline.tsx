import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import {
  getDayEvents,
  getMinuteOfDay,
  listVisibleHours,
  positionSegments,
} from '../../domain/calendarEvents';
import { formatMinuteOfDay } from '../../domain/reminderSyntax';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFontScale } from '../../hooks/useFontScale';
import type { CalendarEvent } from '../../platform';
import { createStyleHook } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';
import { describeAllDayEvent } from './describeEvents';
import { TimelineColumn } from './TimelineColumn';
import { TimelineEvent } from './TimelineEvent';

type Props = {
  dates: CalendarDate[];
  events: CalendarEvent[];
  /** Content below a day's all-day events. */
  renderSummary?: (date: CalendarDate) => ReactNode;
};

/** An hour grid with one column for each of `dates`, below their all-day events. */
export function Timeline({ dates, events, renderSummary }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const now = useCurrentMinute();
  const fontScale = useFontScale('fixed');
  const days = dates.map(date => {
    const { allDay, timed } = getDayEvents(events, date);
    return { date, allDay, segments: positionSegments(timed) };
  });
  const hours = listVisibleHours(days.flatMap(day => day.segments));
  const hourHeight = noteSizes.hourHeight * Math.max(1, fontScale);
  const getOffset = (minute: number) =>
    Math.max(0, Math.min(minute / 60 - hours[0], hours.length)) * hourHeight;
  const currentMinute = getMinuteOfDay(now);
  const isNowVisible = hours.includes(Math.floor(currentMinute / 60));

  return (
    <View style={styles.timeline}>
      {(renderSummary || days.some(day => day.allDay.length > 0)) && (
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
              {renderSummary?.(date)}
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
          {days.map(({ date, segments }) => (
            <TimelineColumn
              key={date}
              segments={segments}
              isNarrow={dates.length > 1}
              currentMinute={
                isNowVisible && date === toCalendarDate(now)
                  ? currentMinute
                  : null
              }
              getOffset={getOffset}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, typography }) => ({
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
}));
