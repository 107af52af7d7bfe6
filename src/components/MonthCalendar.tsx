import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getMonthStart,
  getMonthWeeks,
  getWeekDates,
  type CalendarDate,
} from '../domain/calendarDate';
import { useToday } from '../hooks/useToday';
import { formatDate } from '../i18n/formatDate';
import { createStyleHook } from '../theme';
import { CalendarDay } from './CalendarDay';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  selectedDate: CalendarDate | null;
  /** With `selectedDate` as its start, highlights a range of days. */
  rangeEnd?: CalendarDate | null;
  maxDate?: CalendarDate;
  hasActivity?: (date: CalendarDate) => boolean;
  onSelect: (date: CalendarDate) => void;
};

export function MonthCalendar({
  selectedDate,
  rangeEnd,
  maxDate,
  hasActivity,
  onSelect,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const anchorDate = selectedDate ?? today;
  // Paging is relative to the anchor, so a new selection brings its own month into view.
  const [paging, setPaging] = useState({ anchorDate, monthOffset: 0 });
  const monthOffset = paging.anchorDate === anchorDate ? paging.monthOffset : 0;
  const monthStart = getMonthStart(anchorDate, monthOffset);
  const nextMonthStart = getMonthStart(monthStart, 1);
  const turnPage = (step: number) =>
    setPaging({ anchorDate, monthOffset: monthOffset + step });

  return (
    <View>
      <View style={styles.row}>
        <Text
          role="heading"
          variant="rowStrong"
          color="heading"
          isFixedSize
          style={styles.month}
        >
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('previousMonth')}
          onPress={() => turnPage(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('nextMonth')}
          isDisabled={!!maxDate && nextMonthStart > maxDate}
          onPress={() => turnPage(1)}
        />
      </View>
      <WeekdayLabels />
      {getMonthWeeks(monthStart).map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(date =>
            date < monthStart || date >= nextMonthStart ? (
              <View key={date} style={styles.cell} />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                isSelected={date === selectedDate || date === rangeEnd}
                isInRange={!!rangeEnd && date > anchorDate && date < rangeEnd}
                isToday={date === today}
                isDisabled={!!maxDate && date > maxDate}
                hasActivity={hasActivity?.(date)}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** The column labels above a row of CalendarDays. */
export function WeekdayLabels() {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {getWeekDates(useToday()).map(date => (
        <Text
          key={date}
          variant="badge"
          color="muted"
          align="center"
          isFixedSize
          style={styles.cell}
        >
          {formatDate(date, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: spacing.md },
  weekdays: { paddingVertical: spacing.xs },
  cell: { flex: 1 },
}));
