import type { StackScreenProps } from '../../navigation';
import { MeetingDetail } from './MeetingDetail';
import { MeetingPanes } from './MeetingPanes';

export function MeetingDetailScreen({
  route,
}: StackScreenProps<'MeetingDetail'>) {
  const { meetingId, offsetMs, blockId } = route.params;
  return (
    <MeetingDetail
      meetingId={meetingId}
      renderBody={meeting => (
        <MeetingPanes
          key={`${meetingId}/${offsetMs}/${blockId}`}
          meeting={meeting}
          initialOffsetMs={offsetMs}
          initialBlockId={blockId}
        />
      )}
    />
  );
}
