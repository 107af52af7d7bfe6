import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Note } from '../../api';
import { Banner } from '../../components';
import { AlarmPermissionBanner } from '../../components/AlarmPermissionBanner';
import { findReminders, getElapsedMinute } from '../../domain/reminders';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { usePreferences } from '../../store';
import { useUpdatePreferences } from '../settings/useUpdatePreferences';

type Props = { note: Note; style: StyleProp<ViewStyle> };

/** Warns when the note has a reminder to come that this device will not ring on time. */
export function ReminderBanner({ note: { date, contentHtml }, style }: Props) {
  const { t } = useTranslation('note');
  const updatePreferences = useUpdatePreferences();
  const { notifyReminders } = usePreferences();
  const elapsedMinute = getElapsedMinute(date, new Date(useCurrentMinute()));
  const reminders = useMemo(
    () => findReminders(date, contentHtml),
    [contentHtml, date],
  );

  if (!reminders.some(reminder => reminder.minuteOfDay > elapsedMinute)) {
    return null;
  }
  return notifyReminders ? (
    <AlarmPermissionBanner style={style} />
  ) : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('reminder.turnedOff')}
      action={{
        label: t('reminder.turnOn'),
        onPress: () => updatePreferences({ notifyReminders: true }),
      }}
      style={style}
    />
  );
}
