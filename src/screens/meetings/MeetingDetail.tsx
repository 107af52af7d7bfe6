import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import { EmptyState, Screen, Skeleton } from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import { useIsRecordLoaded, useRecord } from '../../store';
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
  const isLoaded = useIsRecordLoaded('meetings', meetingId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!meeting) {
    return (
      <Screen title="" isInset>
        {isLoaded ? (
          <EmptyState
            icon="microphone-off"
            title={t('missing.title')}
            help={t('missing.help')}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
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
