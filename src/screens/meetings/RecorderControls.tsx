import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, showToast, Text, type IconAction } from '../../components';
import { usePlatform } from '../../platform';
import { createStyleHook } from '../../theme';
import { RecorderButton } from './RecorderButton';
import { RecorderCore } from './RecorderCore';
import { RecorderStatus } from './RecorderStatus';
import { useRecorderState } from './useRecording';

type Props = { onStop: () => void; notesAction: IconAction };

/** The full recorder: level, timer and three buttons. */
export function RecorderPanel({ onStop, notesAction }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const state = useRecorderState();
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <View style={styles.status}>
        <RecorderCore isLive={state === 'recording'} />
        <RecorderStatus timeVariant="timer" />
        <Text
          variant="callout"
          color="muted"
          align="center"
          style={styles.help}
        >
          {t(`recorder.help.${state}`)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <RecorderButton {...usePauseAction()} />
        <RecorderButton
          isMain
          icon="stop"
          label={t('recorder.stop')}
          onPress={onStop}
        />
        <RecorderButton {...notesAction} />
      </View>
    </ScrollView>
  );
}

/** The recorder as one row, above the notes on a phone. */
export function RecorderBar({ onStop, notesAction }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  return (
    <View style={styles.bar}>
      <View style={styles.barStatus}>
        <RecorderStatus timeVariant="heading" />
      </View>
      <IconButton {...notesAction} />
      <IconButton {...usePauseAction()} />
      <IconButton
        variant="primary"
        icon="stop"
        label={t('recorder.stop')}
        onPress={onStop}
      />
    </View>
  );
}

function usePauseAction(): IconAction {
  const { t } = useTranslation('meetings');
  const { recorder } = usePlatform();
  const isLive = useRecorderState() === 'recording';
  return {
    icon: isLive ? 'pause' : 'play',
    label: t(isLive ? 'recorder.pause' : 'recorder.resume'),
    onPress: () =>
      (isLive ? recorder.pause() : recorder.resume()).catch(() =>
        showToast({ message: t('recorder.controlFailed'), isError: true }),
      ),
  };
}

const useStyles = createStyleHook(
  ({ colors, radii, sizes, spacing, typography }) => ({
    panel: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.xxl },
    status: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
    },
    help: {
      maxWidth: sizes.emptyStateWidth,
      minHeight: typography.callout.lineHeight * 2,
      marginTop: spacing.sm,
    },
    buttons: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginHorizontal: spacing.gutter,
      marginVertical: spacing.xs,
      padding: spacing.sm,
      paddingLeft: spacing.xxl,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    barStatus: { flex: 1 },
  }),
);
