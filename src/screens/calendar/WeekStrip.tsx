import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CalendarDay,
  IconButton,
  SegmentedControl,
  WeekdayLabels,
} from '../../components';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekDates,
  type CalendarDate,
} from '../../domain/calendarDate';
import { createStyleHook } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';

export type CalendarView = 'day' | 'week';

type Props = {
  date: CalendarDate;
  today: CalendarDate;
  view: CalendarView;
  /** Aligns the days with the columns of a week's Timeline. */
  hasTimeGutter: boolean;
  hasActivity: (date: CalendarDate) => boolean;
  onSelectDay: (date: CalendarDate) => void;
  /** Receives the same weekday of the previous or next week. */
  onSelectWeek: (date: CalendarDate) => void;
  onSelectView: (view: CalendarView) => void;
};

export function WeekStrip({
  date,
  today,
  view,
  hasTimeGutter,
  hasActivity,
  onSelectDay,
  onSelectWeek,
  onSelectView,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  return (
    <View style={styles.strip}>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={t('previousWeek')}
          onPress={() => onSelectWeek(addDays(date, -DAYS_PER_WEEK))}
        />
        <View style={styles.views}>
          <SegmentedControl
            options={[
              { value: 'day', label: t('day') },
              { value: 'week', label: t('week') },
            ]}
            value={view}
            onChange={onSelectView}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label={t('nextWeek')}
          onPress={() => onSelectWeek(addDays(date, DAYS_PER_WEEK))}
        />
      </View>
      <View style={hasTimeGutter && styles.timeGutter}>
        <WeekdayLabels />
        <View style={styles.days}>
          {getWeekDates(date).map(day => (
            <CalendarDay
              key={day}
              date={day}
              isSelected={view === 'day' && day === date}
              isToday={day === today}
              hasActivity={hasActivity(day)}
              onSelect={onSelectDay}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  strip: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  views: { flex: 1, maxWidth: sizes.emptyStateWidth },
  timeGutter: { marginLeft: noteSizes.eventTimeWidth },
  days: { flexDirection: 'row' },
}));
