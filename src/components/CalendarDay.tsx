import { Pressable, View } from 'react-native';
import type { CalendarDate } from '../domain/calendarDate';
import { formatDate } from '../i18n/formatDate';
import { createStyleHook, type ColorName } from '../theme';
import { Text } from './Text';

type Props = {
  date: CalendarDate;
  isSelected: boolean;
  isToday: boolean;
  hasActivity?: boolean;
  isInRange?: boolean;
  isDisabled?: boolean;
  onSelect: (date: CalendarDate) => void;
};

/** One cell of a month grid or a week strip. */
export function CalendarDay({
  date,
  isSelected,
  isToday,
  hasActivity,
  isInRange,
  isDisabled,
  onSelect,
}: Props) {
  const styles = useStyles();
  const restingColor: ColorName = isToday ? 'link' : 'text';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'full')}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.disc,
            (pressed || isInRange) && styles.highlighted,
            isSelected && styles.selected,
          ]}
        >
          <Text
            variant={isSelected || isToday ? 'rowStrong' : 'row'}
            color={isSelected ? 'onPrimary' : restingColor}
            isFixedSize
          >
            {formatDate(date, 'dayOfMonth')}
          </Text>
          {hasActivity && (
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook(
  ({ colors, opacities, radii, sizes, spacing }) => ({
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: sizes.calendarRow,
    },
    disabled: { opacity: opacities.disabled },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.calendarDisc,
      height: sizes.calendarDisc,
      borderRadius: radii.full,
    },
    highlighted: { backgroundColor: colors.activeTab },
    selected: { backgroundColor: colors.primary },
    dot: {
      position: 'absolute',
      bottom: spacing.xs,
      width: sizes.calendarDot,
      height: sizes.calendarDot,
      borderRadius: radii.full,
      backgroundColor: colors.muted,
    },
    selectedDot: { backgroundColor: colors.onPrimary },
  }),
);
