import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardSection,
  Icon,
  SettingsGroup,
  SettingsRow,
  Sheet,
  SheetHeader,
  SpringPressable,
  Text,
} from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import { getDateShortcuts } from '../../domain/taskGroups';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { usePlatform } from '../../platform';
import { createStyleHook, useTheme } from '../../theme';

const shortcutIcons = {
  today: 'white-balance-sunny',
  tomorrow: 'weather-sunset-up',
  nextWeek: 'calendar-arrow-right',
} as const;

type PickerProps = {
  dueDate: CalendarDate | null;
  onSelect: (dueDate: CalendarDate | null) => void;
};

type Props = PickerProps & {
  isOpen: boolean;
  title: string;
  onClose: () => void;
};

/** Closes as soon as a date is chosen. */
export function DueDateSheet({
  isOpen,
  title,
  onClose,
  dueDate,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const selectDate = (date: CalendarDate | null) => {
    onClose();
    if (date !== dueDate) {
      onSelect(date);
    }
  };
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        title={title}
        doneLabel={t('cancel')}
        isSubmit={false}
        onDone={onClose}
      />
      <DueDatePicker dueDate={dueDate} onSelect={selectDate} />
    </Sheet>
  );
}

function DueDatePicker({ dueDate, onSelect }: PickerProps) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const { colors, scheme } = useTheme();
  const { datePicker } = usePlatform();
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const picker = (
    <datePicker.View
      value={dueDate ?? today}
      colorScheme={scheme}
      accentColor={colors.link}
      accessibilityLabel={t('pickDate')}
      onDismiss={() => setIsDialogOpen(false)}
      onChange={date => {
        setIsDialogOpen(false);
        onSelect(date);
      }}
    />
  );

  return (
    <>
      <View style={styles.shortcuts}>
        {getDateShortcuts(today).map(({ name, date }) => (
          <SpringPressable
            key={name}
            aria-label={t(`shortcuts.${name}`)}
            onPress={() => onSelect(date)}
            style={[styles.shortcut, date === dueDate && styles.current]}
          >
            <Icon name={shortcutIcons[name]} />
            <Text
              variant="section"
              color="heading"
              numberOfLines={1}
              isFixedSize
            >
              {t(`shortcuts.${name}`)}
            </Text>
            <Text
              variant="metadata"
              color="muted"
              numberOfLines={1}
              isFixedSize
            >
              {formatDate(date, 'weekdayDayMonth')}
            </Text>
          </SpringPressable>
        ))}
      </View>
      <SettingsGroup>
        {datePicker.presentation === 'inline' ? (
          <CardSection>{picker}</CardSection>
        ) : (
          <SettingsRow
            icon="calendar-blank-outline"
            label={t('pickDate')}
            onPress={() => setIsDialogOpen(true)}
          />
        )}
        {dueDate && (
          <SettingsRow
            icon="calendar-remove-outline"
            label={t('removeDate')}
            accessory="none"
            onPress={() => onSelect(null)}
          />
        )}
      </SettingsGroup>
      {isDialogOpen && picker}
    </>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    shortcuts: { flexDirection: 'row', gap: spacing.sm },
    shortcut: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xxs,
      paddingVertical: spacing.md,
      borderRadius: radii.group,
      borderWidth: sizes.border,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    current: { borderColor: colors.primary },
  }),
);
