import { getToday } from '../../domain/calendarDate';
import {
  findCurrentEventTitle,
  MAX_MEETING_TITLE_LENGTH,
} from '../../domain/meeting';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import type { CalendarEvent, Platform } from '../../platform';

/** The title of the calendar event under way, or the time of day. */
export async function suggestMeetingTitle({
  calendar,
}: Platform): Promise<string> {
  // Rejects without the calendar permission, which recording does not ask for.
  const events = await calendar
    .listEvents(getToday(), getToday())
    .catch((): CalendarEvent[] => []);
  const eventTitle = findCurrentEventTitle(
    events.filter(event => !event.isAllDay),
    Date.now(),
  );
  return (
    eventTitle?.slice(0, MAX_MEETING_TITLE_LENGTH) ??
    i18n.t('meetings:defaultTitle', { time: formatDate(Date.now(), 'time') })
  );
}
