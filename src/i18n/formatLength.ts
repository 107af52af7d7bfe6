import { i18n } from './index';

/** "45 s", "32 min" or "1 h 5 min". */
export function formatLength(seconds: number): string {
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (seconds < 60) {
    return i18n.t('length.seconds', { seconds });
  }
  return hours > 0
    ? i18n.t('length.hours', { hours, minutes })
    : i18n.t('length.minutes', { minutes });
}
