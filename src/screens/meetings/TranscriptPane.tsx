import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Meeting } from '../../api';
import { EmptyState, Skeleton } from '../../components';
import { useIsRecordLoaded, useRecord } from '../../store';
import { createStyleHook } from '../../theme';
import { STATE_APPEARANCE } from './stateAppearance';
import { TranscriptList } from './TranscriptList';
import type { Playback } from './usePlayback';

type Props = { meeting: Meeting; initialOffsetMs?: number; playback: Playback };

export function TranscriptPane(props: Props) {
  return (
    <View style={useStyles().pane}>
      <TranscriptContent {...props} />
    </View>
  );
}

function TranscriptContent({ meeting, ...listProps }: Props) {
  const { t } = useTranslation('meetings');
  const transcript = useRecord('transcripts', meeting.id);
  const isLoaded = useIsRecordLoaded('transcripts', meeting.id);
  if (transcript?.segments.length) {
    return <TranscriptList segments={transcript.segments} {...listProps} />;
  }
  if (!isLoaded || meeting.hasSpeech) {
    return <Skeleton />;
  }
  return meeting.status === 'ready' ? (
    <EmptyState
      icon={STATE_APPEARANCE.noSpeech.icon}
      title={t('states.noSpeech')}
      help={t('stateHelp.noSpeech')}
    />
  ) : (
    <EmptyState
      icon="text-long"
      title={t('transcriptPending.title')}
      help={t('transcriptPending.help')}
    />
  );
}

const useStyles = createStyleHook(() => ({
  pane: { flex: 1, overflow: 'hidden' },
}));
