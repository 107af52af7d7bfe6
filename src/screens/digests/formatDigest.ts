import type {
  DigestBody,
  DigestMeeting,
  DigestTask,
} from '../../api/schema.gen';
import { getToday } from '../../domain/calendarDate';
import type { DateRange } from '../../domain/digestRange';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import { formatLength } from '../../i18n/formatLength';

const t = i18n.getFixedT(null, 'digests');

/** "4 Jan – 10 Jan", with years when the range is not within this year. */
export function formatRange({ from, to }: DateRange): string {
  const isThisYear = [from, to].every(
    date => date.slice(0, 4) === getToday().slice(0, 4),
  );
  const style = isThisYear ? 'dayMonth' : 'dayMonthYear';
  return from === to
    ? formatDate(from, style)
    : t('range', { from: formatDate(from, style), to: formatDate(to, style) });
}

export function formatCounts(body: DigestBody): string {
  return [
    t('doneCount', { count: body.doneCount }),
    t('meetingCount', { count: body.meetingCount }),
    t('noteCount', { count: body.noteCount }),
  ].join(' · ');
}

export function formatDueDate({ date }: DigestTask): string | undefined {
  return date
    ? t('due', { date: formatDate(date, 'weekdayDayMonth') })
    : undefined;
}

export function formatMeetingDetails({
  date,
  durationSec,
}: DigestMeeting): string {
  return `${formatDate(date, 'weekdayDayMonth')} · ${formatLength(
    durationSec,
  )}`;
}

function formatItem(text: string, detail?: string): string {
  return detail ? `• ${text} (${detail})` : `• ${text}`;
}

function formatSection(
  title: string,
  items: string[],
  totalCount = items.length,
): string[] {
  const omittedCount = totalCount - items.length;
  const footer =
    omittedCount > 0 ? [t('omitted', { count: omittedCount })] : [];
  return items.length > 0 ? [[title, ...items, ...footer].join('\n')] : [];
}

function formatMeeting(meeting: DigestMeeting): string {
  return [
    formatItem(meeting.title, formatMeetingDetails(meeting)),
    ...meeting.agreements.map(({ text }) => `   – ${text}`),
  ].join('\n');
}

/** The whole digest as plain text, for sharing. */
export function formatDigestText(range: DateRange, body: DigestBody): string {
  return [
    `${t('shareTitle', { range: formatRange(range) })}\n${formatCounts(body)}`,
    ...formatSection(
      t('sections.done'),
      body.doneTasks.map(({ title }) => formatItem(title)),
      body.doneCount,
    ),
    ...formatSection(
      t('sections.meetings'),
      body.meetings.map(formatMeeting),
      body.meetingCount,
    ),
    ...formatSection(
      t('sections.entities'),
      body.keyEntities.map(({ name, mentionCount }) =>
        formatItem(name, t('mentionCount', { count: mentionCount })),
      ),
    ),
    ...formatSection(
      t('sections.open'),
      body.openTasks.map(task => formatItem(task.title, formatDueDate(task))),
      body.openCount,
    ),
  ].join('\n\n');
}
