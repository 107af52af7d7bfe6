import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components';
import { createStyleHook } from '../../theme';
import { Scrubber, SKIP_MS } from './Scrubber';
import { usePlayerValue, type Playback } from './usePlayback';

type Props = { playback: Playback; durationSec: number };

export function PlayerBar({ playback, durationSec }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const { state, positionMs } = usePlayerValue(status => status);
  const action = state === 'playing' ? 'pause' : 'play';
  return (
    <View style={styles.bar}>
      <IconButton
        variant="primary"
        icon={playback.isLoading ? 'dots-horizontal' : action}
        label={t(`player.${action}`)}
        isDisabled={playback.isLoading}
        onPress={playback.toggle}
      />
      <Scrubber
        positionMs={positionMs}
        durationMs={durationSec * 1000}
        onSeek={playback.playFrom}
      />
      <IconButton
        icon="rewind-15"
        label={t('player.rewind')}
        onPress={() => playback.playFrom(Math.max(0, positionMs - SKIP_MS))}
      />
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: spacing.md,
      width: '100%',
      maxWidth: sizes.sheetWidth,
      padding: spacing.xs,
      paddingRight: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
  }),
);
