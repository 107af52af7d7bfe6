import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Skeleton } from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import type { StackScreenProps } from '../../navigation';
import { useIsRecordLoaded, useRecord } from '../../store';
import { formatTiming } from './formatMeeting';
import { MeetingMenu } from './MeetingMenu';
import { MeetingPanes } from './MeetingPanes';

export function MeetingDetailScreen({
  route,
}: StackScreenProps<'MeetingDetail'>) {
  const { meetingId, offsetMs, blockId } = route.params;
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
      <MeetingPanes
        key={`${meetingId}/${offsetMs}/${blockId}`}
        meeting={meeting}
        initialOffsetMs={offsetMs}
        initialBlockId={blockId}
      />
      <MeetingMenu
        meeting={meeting}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
