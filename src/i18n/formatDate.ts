import dayjs from 'dayjs';
import { countDaysBetween, type CalendarDate } from '../domain/calendarDate';
import { i18n } from './index';
import type { englishResources } from './resources';

type DateStyle = keyof typeof englishResources.common.dateFormats;

/** Formats a calendar date or an instant, in the device's time zone. */
export function formatDate(
  value: string | number | Date,
  style: DateStyle,
): string {
  return dayjs(value).format(i18n.t(`dateFormats.${style}`));
}

/** "Today", "Tomorrow", "Yesterday", "Fri 15 Jan", or "15 Jan 2026" in another year. */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t('yesterday');
    case 0:
      return i18n.t('today');
    case 1:
      return i18n.t('tomorrow');
    default:
      return formatDate(
        date,
        dayjs(date).isSame(today, 'year') ? 'weekdayDayMonth' : 'dayMonthYear',
      );
  }
}
