import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduledTriggers } from '../../hooks/useScheduledTriggers';
import { useToday } from '../../hooks/useToday';
import { useIsHydrated, usePreferences, useWorkspace } from '../../store';
import { watchReminders } from './watchReminders';

/** Keeps the device's triggers equal to the notes' nearest reminders. */
export function RemindersBackground() {
  const { t } = useTranslation('note');
  const { notes } = useWorkspace().tables;
  const isHydrated = useIsHydrated('notes');
  const today = useToday();
  const watchTriggers = useCallback(
    (onChange: () => void) => watchReminders(notes, today, onChange),
    [notes, today],
  );
  useScheduledTriggers({
    channel: 'reminder',
    // Before hydration, a note that is still on disk would have its triggers cancelled.
    watchTriggers: isHydrated ? watchTriggers : null,
    isEnabled: usePreferences().notifyReminders,
    failureMessage: t('reminder.scheduleFailed'),
  });
  return null;
}
