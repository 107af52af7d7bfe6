import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, RowPressable, Text, type IconName } from '../../components';
import { useFirstLineOffset } from '../../hooks/useFontScale';
import { createStyleHook, type Tone } from '../../theme';

type Props = {
  icon: IconName;
  tone?: Tone;
  date: string;
  sourceLabel: string;
  /** Draws the timeline's line down to the next row. */
  isConnected?: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** A quotation with its date and source. */
export function EvidenceRow({
  icon,
  tone,
  date,
  sourceLabel,
  isConnected,
  onPress,
  children,
}: Props) {
  const styles = useStyles();
  const railOffset = useFirstLineOffset('metadata');
  return (
    <RowPressable onPress={onPress} style={styles.row}>
      <View style={[styles.rail, { marginTop: railOffset }]}>
        <IconDisc icon={icon} tone={tone} size="sm" />
        {isConnected && <View style={styles.line} />}
      </View>
      <View style={styles.body}>
        <Text variant="metadata" color="muted" numberOfLines={1}>
          <Text variant="metadataStrong" color="secondary">
            {date}
          </Text>
          {` · ${sourceLabel}`}
        </Text>
        <Text variant="callout" color="secondary" numberOfLines={4}>
          {children}
        </Text>
      </View>
    </RowPressable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md - spacing.xxs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderRadius: radii.group,
  },
  rail: { alignItems: 'center', gap: spacing.sm },
  line: {
    flex: 1,
    width: sizes.borderThick,
    borderRadius: radii.full,
    backgroundColor: colors.hairline,
  },
  body: {
    flex: 1,
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
