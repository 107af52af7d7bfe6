import { View } from 'react-native';
import type { Meeting } from '../../api';
import { useUpload } from '../../store';
import { createStyleHook } from '../../theme';
import { PlayerBar } from './PlayerBar';
import type { Playback } from './usePlayback';

type Props = { meeting: Meeting; playback: Playback };

/** The player at the bottom of a meeting; nothing until there is audio on the server or this device. */
export function MeetingPlayer({ meeting, playback }: Props) {
  const styles = useStyles();
  const upload = useUpload(meeting.id);
  const canPlay =
    meeting.durationSec > 0 && (meeting.hasAudio || upload !== undefined);
  return canPlay ? (
    <View style={styles.player}>
      <PlayerBar playback={playback} durationSec={meeting.durationSec} />
    </View>
  ) : null;
}

const useStyles = createStyleHook(({ spacing }) => ({
  player: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
}));
