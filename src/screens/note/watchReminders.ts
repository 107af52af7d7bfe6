import type { Note } from '../../api';
import { addDays, type CalendarDate } from '../../domain/calendarDate';
import {
  findReminders,
  listUpcomingReminders,
  type Reminder,
  type UpcomingReminder,
} from '../../domain/reminders';
import { formatMinuteOfDay } from '../../domain/reminderSyntax';
import { i18n } from '../../i18n';
import {
  MAX_SCHEDULED_NOTIFICATIONS,
  type ScheduledNotification,
} from '../../platform';
import type { Tables } from '../../store/tables';

/** A change of time zone can move the local date back by up to two days. */
const LOOKBACK_DAY_COUNT = 2;

function createTrigger(reminder: UpcomingReminder): ScheduledNotification {
  return {
    id: reminder.id,
    channel: 'reminder',
    title: reminder.text || i18n.t('note:reminder.untitled'),
    body: i18n.t('note:reminder.body', {
      time: formatMinuteOfDay(reminder.minuteOfDay),
    }),
    url: `daymark://note/${reminder.date}`,
    timestamp: reminder.timestamp,
  };
}

/** Tracks the reminders of recent and future notes. Older notes are never parsed, and a change parses one note. */
export function watchReminders(
  notes: Tables['notes'],
  today: CalendarDate,
  onChange: () => void,
) {
  const firstDate = addDays(today, -LOOKBACK_DAY_COUNT);
  const remindersByNoteId = new Map<string, Reminder[]>();

  /** Returns whether the note's reminders changed. */
  function indexNote(id: string, note: Note | undefined): boolean {
    const previous = remindersByNoteId.get(id) ?? [];
    const current =
      note && note.date >= firstDate
        ? findReminders(note.date, note.contentHtml)
        : [];
    if (current.length > 0) {
      remindersByNoteId.set(id, current);
    } else {
      remindersByNoteId.delete(id);
    }
    return JSON.stringify(current) !== JSON.stringify(previous);
  }

  notes.getAll().forEach(note => indexNote(note.id, note));
  const unsubscribe = notes.subscribe(changes => {
    if (
      changes.filter(({ id, current }) => indexNote(id, current)).length > 0
    ) {
      onChange();
    }
  });

  function listTriggers(): ScheduledNotification[] {
    return listUpcomingReminders([...remindersByNoteId.values()].flat(), {
      now: Date.now(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      limit: MAX_SCHEDULED_NOTIFICATIONS,
    }).map(createTrigger);
  }

  return { listTriggers, unsubscribe };
}
