import { MonthCalendar } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { useHasNote } from './useHasNote';

type Props = { date: CalendarDate; onSelect: (date: CalendarDate) => void };

/** A month grid that marks the days with a note. */
export function NoteCalendar({ date, onSelect }: Props) {
  return (
    <MonthCalendar
      selectedDate={date}
      hasActivity={useHasNote()}
      onSelect={onSelect}
    />
  );
}
