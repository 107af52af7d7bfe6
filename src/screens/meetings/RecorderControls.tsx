import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Icon,
  IconButton,
  showToast,
  SpringPressable,
  Text,
  type IconAction,
} from '../../components';
import { formatDuration } from '../../domain/formatDuration';
import { usePlatform } from '../../platform';
import { createStyleHook, type TextVariant } from '../../theme';
import { RecorderCore } from './RecorderCore';
import { useRecordedMs, useRecorderState } from './useRecording';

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
        <RecordedTime variant="timer" />
        <StateLabel />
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
        <RoundButton {...usePauseAction()} />
        <RoundButton
          isMain
          icon="stop"
          label={t('recorder.stop')}
          onPress={onStop}
        />
        <RoundButton {...notesAction} />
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
        <RecordedTime variant="heading" />
        <StateLabel />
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

function RecordedTime({ variant }: { variant: TextVariant }) {
  return (
    <Text
      role="timer"
      variant={variant}
      color="heading"
      isFixedSize
      style={useStyles().time}
    >
      {formatDuration(useRecordedMs())}
    </Text>
  );
}

function StateLabel() {
  const { t } = useTranslation('meetings');
  const state = useRecorderState();
  return (
    <Text
      aria-live="polite"
      variant="section"
      color={state === 'recording' ? 'danger' : 'warning'}
      numberOfLines={1}
    >
      {t(`recorder.states.${state}`)}
    </Text>
  );
}

function RoundButton({
  icon,
  label,
  onPress,
  isMain,
}: IconAction & { isMain?: boolean }) {
  const styles = useStyles();
  return (
    <SpringPressable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.discSlot}>
        <View style={[styles.disc, isMain && styles.mainDisc]}>
          <Icon
            name={icon}
            size={isMain ? 'xl' : 'md'}
            color={isMain ? 'onPrimary' : 'text'}
          />
        </View>
      </View>
      <Text variant="metadata" color="muted" numberOfLines={1} isFixedSize>
        {label}
      </Text>
    </SpringPressable>
  );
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
    time: { fontVariant: ['tabular-nums'] },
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
    button: {
      alignItems: 'center',
      gap: spacing.sm,
      width: sizes.recorderMainButton,
    },
    discSlot: { height: sizes.recorderMainButton, justifyContent: 'center' },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.recorderSideButton,
      height: sizes.recorderSideButton,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceMuted,
    },
    mainDisc: {
      width: sizes.recorderMainButton,
      height: sizes.recorderMainButton,
      backgroundColor: colors.primary,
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
