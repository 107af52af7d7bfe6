import type { Meeting, Task, TranscriptSegment } from '../../api';
import { formatDuration } from '../../domain/formatDuration';
import type { MeetingState } from '../../domain/meetingState';
import { convertNoteToText } from '../../domain/noteHtml';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import { formatLength } from '../../i18n/formatLength';

const t = i18n.getFixedT(null, 'meetings');

/** The start time, and the length once it is known. */
export function formatTiming({ startedAt, durationSec }: Meeting): string {
  const time = formatDate(startedAt, 'time');
  return durationSec > 0 ? `${time} · ${formatLength(durationSec)}` : time;
}

export function formatState(state: MeetingState): string {
  const label = t(`states.${state.kind}`);
  const percent = 'progress' in state ? Math.round(state.progress * 100) : 0;
  return percent > 0
    ? t('stateWithProgress', { state: label, percent })
    : label;
}

function formatTask({ title, status, dueDate }: Task): string {
  const due = dueDate ? ` (${formatDate(dueDate, 'weekdayDayMonth')})` : '';
  return `- [${status === 'done' ? 'x' : ' '}] ${title}${due}`;
}

/** The minutes as plain text; a section without content is left out. */
export function formatMinutes(
  meeting: Meeting,
  tasks: readonly Task[],
  segments: readonly TranscriptSegment[],
): string {
  const formatPoint = ({ text }: { text: string }) => `- ${text}`;
  const sections = [
    [
      meeting.title,
      `${formatDate(meeting.startedAt, 'full')} · ${formatTiming(meeting)}`,
    ],
    ...meeting.summary.map(({ title, points }) => [
      title,
      ...points.map(formatPoint),
    ]),
    [t('sections.agreements'), ...meeting.agreements.map(formatPoint)],
    [t('sections.tasks'), ...tasks.map(formatTask)],
    [t('sections.notes'), convertNoteToText(meeting.notesHtml)],
    [
      t('sections.transcript'),
      ...segments.map(
        ({ startMs, text }) => `[${formatDuration(startMs)}] ${text}`,
      ),
    ],
  ];
  return sections
    .filter(([, firstLine]) => firstLine)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
