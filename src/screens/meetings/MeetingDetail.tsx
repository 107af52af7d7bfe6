import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import { Screen } from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import { useRecord } from '../../store';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { formatTiming } from './formatMeeting';
import { MeetingMenu } from './MeetingMenu';

type Props = {
  meetingId: string;
  renderBody: (meeting: Meeting) => ReactNode;
};

/** The header, menu and missing state around a meeting's content. */
export function MeetingDetail({ meetingId, renderBody }: Props) {
  const { t } = useTranslation(['meetings', 'common']);
  const today = useToday();
  const meeting = useRecord('meetings', meetingId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!meeting) {
    return (
      <MissingRecordScreen
        type="meetings"
        id={meetingId}
        icon="microphone-off"
        title={t('missingTitle')}
      />
    );
  }
  const day = formatRelativeDay(toCalendarDate(meeting.startedAt), today);
  return (
    <Screen
      isInset
      title={meeting.title}
      subtitle={`${day} · ${formatTiming(meeting)}`}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common:more'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    >
      {renderBody(meeting)}
      <MeetingMenu
        meeting={meeting}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
