import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../components';
import { createStyleHook } from '../../theme';
import { EVENT_TINT_OPACITY, noteSizes } from '../../theme/noteTokens';
import type { EventDescription } from './describeEvents';

type Props = {
  event: EventDescription;
  /** `title` and `wrapped` omit the time; `inline` puts it beside the title and `stacked` below. */
  layout: 'title' | 'wrapped' | 'inline' | 'stacked';
  /** The absolute position in a timeline column. */
  frame?: Pick<ViewStyle, 'top' | 'left' | 'width' | 'height' | 'zIndex'>;
};

export function TimelineEvent({ event, layout, frame }: Props) {
  const styles = useStyles();
  const calendarColor = event.color !== null && {
    backgroundColor: event.color,
  };
  const detail = [event.time, event.location].filter(Boolean).join(' · ');
  return (
    <View
      accessible
      role="group"
      aria-label={event.accessibilityLabel}
      style={[styles.frame, frame && styles.positioned, frame]}
    >
      <View style={[styles.card, layout === 'inline' && styles.inline]}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.color,
            styles.tint,
            calendarColor,
          ]}
        />
        <View style={[styles.color, styles.bar, calendarColor]} />
        <Text
          variant="metadataStrong"
          numberOfLines={layout === 'wrapped' ? 2 : 1}
          isFixedSize
          style={styles.title}
        >
          {event.title}
        </Text>
        {(layout === 'inline' || layout === 'stacked') && (
          <Text
            variant="metadata"
            color="secondary"
            numberOfLines={1}
            isFixedSize
          >
            {layout === 'inline' ? event.shortTime : detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  frame: { padding: sizes.border },
  positioned: { position: 'absolute' },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  inline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  color: { backgroundColor: colors.link },
  tint: { opacity: EVENT_TINT_OPACITY },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: noteSizes.eventBarWidth,
  },
  title: { flexShrink: 1 },
}));
