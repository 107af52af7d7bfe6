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
  onSelectDate: (date: CalendarDate) => void;
  onSelectView: (view: CalendarView) => void;
};

export function WeekStrip({
  date,
  today,
  view,
  hasTimeGutter,
  hasActivity,
  onSelectDate,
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
          onPress={() => onSelectDate(addDays(date, -DAYS_PER_WEEK))}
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
          onPress={() => onSelectDate(addDays(date, DAYS_PER_WEEK))}
        />
      </View>
      <View style={hasTimeGutter && styles.timeGutter}>
        <WeekdayLabels />
        <View style={styles.days}>
          {getWeekDates(date).map(day => (
            <CalendarDay
              key={day}
              date={day}
              isSelected={day === date}
              isToday={day === today}
              hasActivity={hasActivity(day)}
              onSelect={onSelectDate}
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
