import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import { Button } from '../../components';
import { usePushScreen } from '../../navigation';
import type { Evidence } from './EvidenceRow';
import { MeetingPlayer } from './MeetingPlayer';
import { SummaryPane } from './SummaryPane';
import { usePlayback } from './usePlayback';

/** The summary beside the list. The transcript and notes need two columns, so they open at full width. */
export function MeetingPreview({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation('meetings');
  const pushScreen = usePushScreen();
  const playback = usePlayback(meeting.id);
  const openDetail = (blockId?: string) =>
    pushScreen('MeetingDetail', { meetingId: meeting.id, blockId });
  const openEvidence = ({ offsetMs, blockId }: Evidence) =>
    offsetMs === null
      ? openDetail(blockId ?? undefined)
      : playback.playFrom(offsetMs);

  return (
    <>
      <SummaryPane
        meeting={meeting}
        header={
          <Button
            isCompact
            variant="secondary"
            icon="arrow-expand"
            label={t('openTranscript')}
            onPress={() => openDetail()}
          />
        }
        onOpenEvidence={openEvidence}
      />
      <MeetingPlayer meeting={meeting} playback={playback} />
    </>
  );
}
