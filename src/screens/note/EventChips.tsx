import { useTranslation } from 'react-i18next';
import { Chip, SpringPressable, Text } from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { getDayEvents } from '../../domain/calendarEvents';
import { usePushScreen } from '../../navigation';
import { createStyleHook, sizes as sizeTokens } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';
import { describeDayEvents } from '../calendar/describeEvents';
import { EventBar } from '../calendar/EventRow';
import type { CalendarEvents } from '../calendar/useCalendarEvents';

const HIT_SLOP = (sizeTokens.touchTarget - sizeTokens.chipHeight) / 2;

/** The day's events as chips for a horizontal row; each opens the calendar. */
export function EventChips({
  date,
  calendar: { status, events, resolveStatus },
}: {
  date: CalendarDate;
  calendar: CalendarEvents;
}) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const pushScreen = usePushScreen();
  const openCalendar = () => pushScreen('Calendar', { date });

  if (status === 'undetermined') {
    return (
      <Chip
        isFixedSize
        icon="calendar-blank-outline"
        label={t('showEvents')}
        onPress={resolveStatus}
      />
    );
  }
  const dayEvents = describeDayEvents(getDayEvents(events, date));
  if (status === 'ready' && dayEvents.length === 0) {
    return (
      <Text variant="metadata" color="muted" isFixedSize style={styles.empty}>
        {t('noEvents')}
      </Text>
    );
  }
  return dayEvents.map(event => (
    <SpringPressable
      key={event.id}
      aria-label={event.accessibilityLabel}
      hitSlop={HIT_SLOP}
      onPress={openCalendar}
      style={styles.chip}
    >
      <EventBar color={event.color} />
      <Text variant="metadata" color="muted" isFixedSize>
        {event.shortTime}
      </Text>
      <Text
        variant="metadataStrong"
        numberOfLines={1}
        isFixedSize
        style={styles.title}
      >
        {event.title}
      </Text>
    </SpringPressable>
  ));
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: noteSizes.chipMaxWidth,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  empty: { marginLeft: spacing.xs },
  title: { flexShrink: 1 },
}));
