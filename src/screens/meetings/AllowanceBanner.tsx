import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components';
import { getAllowance } from '../../domain/planLimits';
import { useToday } from '../../hooks/useToday';
import { useUsage } from '../../store';

const LOW_MINUTES = 30;

type Props = { onOpenPlans: () => void; style: StyleProp<ViewStyle> };

/** Shown once the month's meeting minutes run low. */
export function AllowanceBanner({ onOpenPlans, style }: Props) {
  const { t } = useTranslation('meetings');
  const usage = useUsage();
  const today = useToday();
  if (!usage) {
    return null;
  }
  const { used, limit } = getAllowance(usage, 'meetingMinutes', today);
  if (limit === null || limit - used > LOW_MINUTES) {
    return null;
  }
  return (
    <Banner
      icon="timer-sand"
      tone={used < limit ? 'neutral' : 'warning'}
      message={
        used < limit
          ? t('allowance.low', { count: limit - used })
          : t('allowance.exhausted')
      }
      action={{ label: t('allowance.action'), onPress: onOpenPlans }}
      style={style}
    />
  );
}
