import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { createStyleHook } from '../../theme';
import type { CalendarEvents } from './useCalendarEvents';

/** Explains why no events are shown, with the action that fixes it. */
export function CalendarAccessBanner({
  calendar,
}: {
  calendar: CalendarEvents;
}) {
  const styles = useStyles();
  const { t } = useTranslation(['calendar', 'common']);
  const { status, resolveStatus } = calendar;
  if (status === 'loading' || status === 'ready') {
    return null;
  }
  const { label, ...content } = (
    {
      undetermined: {
        tone: 'info',
        title: t('permissionTitle'),
        message: t('permissionHelp'),
        label: t('allowAccess'),
      },
      denied: {
        tone: 'info',
        message: t('permissionDenied'),
        label: t('common:openSettings'),
      },
      failed: {
        tone: 'danger',
        message: t('loadFailed'),
        label: t('common:retry'),
      },
    } as const
  )[status];
  return (
    <Banner
      {...content}
      icon="calendar-blank-outline"
      action={{ label, onPress: resolveStatus }}
      style={styles.banner}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
}));
