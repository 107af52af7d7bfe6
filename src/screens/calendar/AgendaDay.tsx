import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { getDayEvents } from '../../domain/calendarEvents';
import { formatDate } from '../../i18n/formatDate';
import { useIndexedRecords } from '../../store';
import { describeDayEvents } from './describeEvents';
import { TaskRows } from './DueTasks';
import { EmptyDayHint } from './EmptyDayHint';
import { EventRow } from './EventRow';
import { NotePreview } from './NotePreview';
import type { CalendarEvents } from './useCalendarEvents';

type Props = {
  date: CalendarDate;
  isToday: boolean;
  hasNote: boolean;
  calendar: CalendarEvents;
};

/** One day of the week view on a phone. */
export function AgendaDay({ date, isToday, hasNote, calendar }: Props) {
  const { t } = useTranslation('calendar');
  const tasks = useIndexedRecords('tasks', 'dueDate', date);
  const dayEvents = describeDayEvents(getDayEvents(calendar.events, date));
  return (
    <View role="region" aria-label={formatDate(date, 'long')}>
      <SectionHeader
        title={formatDate(date, 'weekday')}
        detail={formatDate(date, 'dayMonth')}
        color={isToday ? 'link' : 'heading'}
      />
      {dayEvents.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      <TaskRows tasks={tasks} />
      {hasNote && <NotePreview date={date} lineCount={2} />}
      {!hasNote && dayEvents.length + tasks.length === 0 && (
        <EmptyDayHint
          text={t(calendar.status === 'ready' ? 'emptyDay' : 'noTasks')}
        />
      )}
    </View>
  );
}
