import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardSection,
  ProgressBar,
  SettingsGroup,
  Text,
} from '../../components';
import { getMonthStart } from '../../domain/calendarDate';
import {
  getAllowance,
  isExhausted,
  LIMIT_KINDS,
} from '../../domain/planLimits';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { useUsage } from '../../store';
import { createStyleHook } from '../../theme';

export function UsageGroup() {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const today = useToday();
  const usage = useUsage();
  if (!usage) {
    return null;
  }
  const resetDate = formatDate(getMonthStart(today, 1), 'dayMonthLong');

  return (
    <SettingsGroup
      caption={t('usage.caption')}
      footer={t('usage.footer', { date: resetDate })}
    >
      {LIMIT_KINDS.map(kind => {
        const allowance = getAllowance(usage, kind, today);
        const { used, limit } = allowance;
        return (
          <CardSection key={kind}>
            <View style={styles.line}>
              <Text>{t(`usage.${kind}`)}</Text>
              <Text color={isExhausted(allowance) ? 'warning' : 'muted'}>
                {limit === null
                  ? t('usage.uncapped', { used })
                  : t('usage.capped', { used, limit })}
              </Text>
            </View>
            {limit === null ? (
              <Text variant="metadata" color="muted">
                {t('usage.noLimit')}
              </Text>
            ) : (
              <ProgressBar
                progress={used / limit}
                label={t(`usage.${kind}`)}
                color={isExhausted(allowance) ? 'warning' : 'primary'}
              />
            )}
          </CardSection>
        );
      })}
    </SettingsGroup>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
}));
