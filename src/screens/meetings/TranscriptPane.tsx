import { ScrollView, View } from 'react-native';
import type { Meeting } from '../../api';
import { Skeleton } from '../../components';
import { useIsRecordLoaded, useRecord } from '../../store';
import { createStyleHook } from '../../theme';
import { FadingPane } from './FadingPane';
import { StateNotice } from './StateNotice';
import { TranscriptList } from './TranscriptList';
import type { Playback } from './usePlayback';

type Props = { meeting: Meeting; initialOffsetMs?: number; playback: Playback };

export function TranscriptPane(props: Props) {
  return (
    <FadingPane>
      <TranscriptContent {...props} />
    </FadingPane>
  );
}

function TranscriptContent({ meeting, ...listProps }: Props) {
  const styles = useStyles();
  const transcript = useRecord('transcripts', meeting.id);
  const isLoaded = useIsRecordLoaded('transcripts', meeting.id);
  const isReady = meeting.status === 'ready';
  if (transcript?.segments.length) {
    return (
      <>
        {!isReady && (
          <View style={styles.banner}>
            <StateNotice meeting={meeting} variant="banner" />
          </View>
        )}
        <TranscriptList segments={transcript.segments} {...listProps} />
      </>
    );
  }
  if (!isLoaded || (isReady && meeting.hasSpeech)) {
    return <Skeleton leading="none" />;
  }
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <StateNotice meeting={meeting} variant="page" />
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  page: { flexGrow: 1, paddingBottom: spacing.lg },
}));
