import { View } from 'react-native';
import { Text } from '../../components';
import { createStyleHook } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';
import type { EventDescription } from './describeEvents';

/** A vertical bar in the colour of the event's calendar. */
export function EventBar({ color }: { color: string | null }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, color !== null && { backgroundColor: color }]} />
  );
}

export function EventRow({ event }: { event: EventDescription }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.leading}>
        <EventBar color={event.color} />
      </View>
      <View style={styles.body}>
        <Text numberOfLines={2}>{event.title}</Text>
        <Text variant="metadata" color="muted" numberOfLines={1}>
          {[event.time, event.location].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  bar: {
    alignSelf: 'stretch',
    width: noteSizes.eventBarWidth,
    borderRadius: radii.full,
    backgroundColor: colors.link,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPaddingHorizontal,
    paddingVertical: spacing.sm,
  },
  leading: {
    flexDirection: 'row',
    justifyContent: 'center',
    width: sizes.taskRing,
  },
  body: { flex: 1 },
}));
