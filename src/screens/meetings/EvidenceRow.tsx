import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeetingPoint } from '../../api';
import { RowPressable, Text } from '../../components';
import { formatDuration } from '../../domain/formatDuration';
import { createStyleHook } from '../../theme';

/** A moment in the audio or a block of the notes. */
export type Evidence = Pick<MeetingPoint, 'offsetMs' | 'blockId'>;

type Props = {
  evidence: Evidence;
  onOpen: (evidence: Evidence) => void;
  children: ReactNode;
};

/** A statement that plays its moment, or shows its line in the notes, when pressed. */
export function EvidenceRow({ evidence, onOpen, children }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const { offsetMs } = evidence;
  return (
    <RowPressable
      accessibilityHint={t(
        offsetMs === null ? 'evidence.notesHint' : 'player.playHint',
      )}
      onPress={() => onOpen(evidence)}
      style={styles.row}
    >
      {children}
      <Text variant="metadata" color="link" isFixedSize style={styles.position}>
        {offsetMs === null ? t('evidence.notes') : formatDuration(offsetMs)}
      </Text>
    </RowPressable>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
  },
  position: { fontVariant: ['tabular-nums'] },
}));
