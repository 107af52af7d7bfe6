import { useTranslation } from 'react-i18next';
import type { Note } from '../../api';
import { Banner } from '../../components';
import { createStyleHook } from '../../theme';
import { ReminderBanner } from './ReminderBanner';

type Props = { note: Note; onRetry: () => void };

/** What needs attention in `note`: failed processing, and reminders that will not ring. */
export function NoteBanners({ note, onRetry }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['note', 'common']);
  return (
    <>
      {note.processState === 'failed' && (
        <Banner
          tone="danger"
          message={t('process.failed')}
          action={{ label: t('common:retry'), onPress: onRetry }}
          style={styles.banner}
        />
      )}
      <ReminderBanner note={note} style={styles.banner} />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
}));
