import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SpringPressable, Text } from '../../components';
import {
  addDays,
  countDaysBetween,
  type CalendarDate,
} from '../../domain/calendarDate';
import { formatDate, formatRelativeDay } from '../../i18n/formatDate';
import { createStyleHook } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';

type Props = {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onOpenCalendar: () => void;
};

export function DateHeader({ date, today, onChange, onOpenCalendar }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const isNear = Math.abs(countDaysBetween(today, date)) <= 1;
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <SpringPressable
        aria-label={t('chooseDayLabel', { date: formatDate(date, 'full') })}
        onPress={onOpenCalendar}
        style={styles.title}
      >
        <Text
          role="heading"
          variant="header"
          color="heading"
          numberOfLines={1}
          isFixedSize
        >
          {isNear
            ? formatRelativeDay(date, today)
            : formatDate(date, 'weekday')}
        </Text>
        <Text variant="metadata" color="muted" numberOfLines={1} isFixedSize>
          {formatDate(date, isNear ? 'weekdayDayMonth' : 'dayMonthYear')}
        </Text>
      </SpringPressable>
      <IconButton
        icon="chevron-right"
        label={t('nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ sizes }) => ({
  header: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  // A fixed width keeps the arrows under the finger while paging through days.
  title: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: noteSizes.dateTitleWidth,
    minHeight: sizes.touchTarget,
  },
}));
