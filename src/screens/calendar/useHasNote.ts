import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { CalendarDate } from '../../domain/calendarDate';
import { hasNoteText } from '../../domain/noteHtml';
import { useWorkspace } from '../../store';

/** Returns a function that tells whether a day's note has text. The caller renders again when any note changes. */
export function useHasNote(): (date: CalendarDate) => boolean {
  const { getNoteId, tables } = useWorkspace();
  // A note's id is a SHA-1 of its date, which is too slow to repeat for a month on each save.
  const [idsByDate] = useState(() => new Map<CalendarDate, string>());
  useStore(tables.notes.store);
  return useCallback(
    date => {
      const id = idsByDate.get(date) ?? getNoteId(date);
      idsByDate.set(date, id);
      return hasNoteText(tables.notes.get(id)?.contentHtml ?? '');
    },
    [getNoteId, idsByDate, tables],
  );
}
