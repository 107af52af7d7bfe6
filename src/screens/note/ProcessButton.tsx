import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Note } from '../../api';
import { Icon, SpringPressable, Text } from '../../components';
import { hasNoteText } from '../../domain/noteHtml';
import { useIsWaiting } from '../../store';
import { createStyleHook, sizes as sizeTokens, useTheme } from '../../theme';

const HIT_SLOP = (sizeTokens.touchTarget - sizeTokens.chipHeight) / 2;

const APPEARANCES = {
  empty: {
    label: 'process.action',
    icon: 'creation-outline',
    color: 'secondary',
    fill: 'activeTab',
  },
  ready: {
    label: 'process.action',
    icon: 'creation-outline',
    color: 'onPrimary',
    fill: 'primary',
  },
  pending: {
    label: 'process.pending',
    icon: null,
    color: 'secondary',
    fill: 'activeTab',
  },
  waiting: {
    label: 'common:waitingForConnection',
    icon: 'cloud-off-outline',
    color: 'secondary',
    fill: 'activeTab',
  },
  done: {
    label: 'process.done',
    icon: 'check',
    color: 'success',
    fill: 'successFill',
  },
} as const;

function getButtonState(
  note: Note | undefined,
  isWaiting: boolean,
): keyof typeof APPEARANCES {
  if (note?.processState === 'pending') {
    return isWaiting ? 'waiting' : 'pending';
  }
  if (!note || !hasNoteText(note.contentHtml)) {
    return 'empty';
  }
  // Only the server resets `processState` after an edit, so an unsent edit counts as unprocessed.
  return note.processState === 'done' && !isWaiting ? 'done' : 'ready';
}

type Props = {
  noteId: string;
  note: Note | undefined;
  /** Shows the done state as its icon alone, which leaves room for the day's events. */
  isCompact: boolean;
  onPress: () => void;
};

/** Starts extraction and shows its state. It stays enabled, since the latest input may not be saved yet. */
export function ProcessButton({ noteId, note, isCompact, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['note', 'common']);
  const state = getButtonState(note, useIsWaiting('notes', noteId));
  const { label, icon, color, fill } = APPEARANCES[state];
  const hasLabel = !isCompact || state !== 'done';
  return (
    <SpringPressable
      aria-label={t(label)}
      aria-live="polite"
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[
        styles.button,
        hasLabel && styles.labelled,
        { backgroundColor: colors[fill] },
      ]}
    >
      {icon ? (
        <Icon name={icon} size="sm" color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={colors[color]} />
      )}
      {hasLabel && (
        <Text variant="section" color={color} isFixedSize>
          {t(label)}
        </Text>
      )}
    </SpringPressable>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.chipHeight + spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  labelled: { paddingLeft: spacing.md, paddingRight: spacing.lg },
}));
