import type { Document, Meeting, Note, Task } from '../api/schema.gen';
import { toCalendarDate, type CalendarDate } from './calendarDate';
import type { DateRange } from './digestRange';
import { hasNoteText } from './noteHtml';

export interface DigestSources {
  notes: readonly Note[];
  tasks: readonly Task[];
  meetings: readonly Meeting[];
  documents: readonly Document[];
}

/** False when the digest of `range` would be empty. It follows the server's selection of each section. */
export function hasDigestContent(
  { from, to }: DateRange,
  { notes, tasks, meetings, documents }: DigestSources,
): boolean {
  const isInRange = (date: CalendarDate) => from <= date && date <= to;
  const isListed = ({ completedAt, dueDate, sourceDate, createdAt }: Task) =>
    completedAt
      ? isInRange(toCalendarDate(completedAt))
      : [dueDate, sourceDate, toCalendarDate(createdAt)].some(
          date => date !== null && date <= to,
        );
  return (
    notes.some(note => isInRange(note.date) && hasNoteText(note.contentHtml)) ||
    meetings.some(meeting => isInRange(toCalendarDate(meeting.startedAt))) ||
    documents.some(({ createdAt }) => isInRange(toCalendarDate(createdAt))) ||
    tasks.some(isListed)
  );
}
