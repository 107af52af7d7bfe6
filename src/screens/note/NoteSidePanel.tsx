import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../api';
import { SectionHeader } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { getDayEvents } from '../../domain/calendarEvents';
import { createStyleHook } from '../../theme';
import { CalendarAccessBanner } from '../calendar/CalendarAccessBanner';
import { describeDayEvents } from '../calendar/describeEvents';
import { DueTasks } from '../calendar/DueTasks';
import { EventRow } from '../calendar/EventRow';
import { NoteCalendar } from '../calendar/NoteCalendar';
import type { CalendarEvents } from '../calendar/useCalendarEvents';
import { SectionHint } from '../shared/SectionHint';
import { SidePanel } from '../shared/SidePanel';
import { DayTasksBar } from './DayTasksBar';
import { NoteTaskRow } from './NoteTaskRow';

type Props = {
  date: CalendarDate;
  today: CalendarDate;
  calendar: CalendarEvents;
  noteId: string;
  noteTasks: Task[];
  onSelectDate: (date: CalendarDate) => void;
};

/** The day's calendar and tasks, beside the note on a tablet. */
export function NoteSidePanel({
  date,
  today,
  calendar,
  noteId,
  noteTasks,
  onSelectDate,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['note', 'calendar']);
  const events = describeDayEvents(getDayEvents(calendar.events, date));
  return (
    <SidePanel>
      <View style={styles.inset}>
        <NoteCalendar date={date} onSelect={onSelectDate} />
      </View>
      <View role="region" aria-label={t('tasks.fromNote')}>
        <SectionHeader
          title={t('tasks.fromNote')}
          detail={noteTasks.length > 0 ? String(noteTasks.length) : undefined}
        />
        <View style={styles.inset}>
          {noteTasks.map(task => (
            <NoteTaskRow key={task.id} task={task} today={today} />
          ))}
        </View>
        {noteTasks.length === 0 && <SectionHint text={t('tasks.help')} />}
      </View>
      <DueTasks date={date} excludedSourceId={noteId} />
      <DayTasksBar isDueHidden date={date} today={today} />
      <SectionHeader title={t('calendar:events')} />
      <CalendarAccessBanner calendar={calendar} />
      {events.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {calendar.status === 'ready' && events.length === 0 && (
        <SectionHint text={t('calendar:noEvents')} />
      )}
    </SidePanel>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.sm },
}));
