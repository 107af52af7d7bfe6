import { toCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import type { Agreement } from '../../domain/entityBrief';
import { formatRelativeDay } from '../../i18n/formatDate';
import { usePushScreen } from '../../navigation';
import { EvidenceRow } from './EvidenceRow';

export function AgreementRow({
  agreement: { meeting, point },
  today,
}: {
  agreement: Agreement;
  today: CalendarDate;
}) {
  const pushScreen = usePushScreen();
  return (
    <EvidenceRow
      icon="check-decagram-outline"
      tone="success"
      date={formatRelativeDay(toCalendarDate(meeting.startedAt), today)}
      sourceLabel={meeting.title}
      onPress={() =>
        pushScreen('MeetingDetail', {
          meetingId: meeting.id,
          offsetMs: point.offsetMs ?? undefined,
          blockId: point.blockId ?? undefined,
        })
      }
    >
      {point.text}
    </EvidenceRow>
  );
}
