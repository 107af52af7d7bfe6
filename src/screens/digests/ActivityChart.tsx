import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DigestDay } from '../../api/schema.gen';
import { Text } from '../../components';
import { DAYS_PER_WEEK } from '../../domain/calendarDate';
import { formatDate } from '../../i18n/formatDate';
import { createStyleHook, useTheme } from '../../theme';
import { digestSizes } from '../../theme/digestTokens';

/** The stacked parts of a bar, bottom first. */
export const ACTIVITY_SERIES = [
  { key: 'doneCount', color: 'primary' },
  { key: 'meetingCount', color: 'link' },
  { key: 'noteCount', color: 'controlBorder' },
] as const;

function countActivity(day: DigestDay): number {
  return ACTIVITY_SERIES.reduce((total, { key }) => total + day[key], 0);
}

/** One bar for each of `days`, which is not empty. */
export function ActivityChart({ days }: { days: DigestDay[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('digests');
  const busiestDay = days.reduce((busiest, day) =>
    countActivity(day) > countActivity(busiest) ? day : busiest,
  );
  const unitHeight =
    digestSizes.chartHeight / Math.max(1, countActivity(busiestDay));
  const isEveryDayLabelled = days.length <= DAYS_PER_WEEK;
  const labelledDays = isEveryDayLabelled
    ? days
    : [days[0], days[days.length - 1]];
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart', { date: formatDate(busiestDay.date, 'long') })}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {days.map(day => (
          <View key={day.date} style={styles.column}>
            <View style={styles.bar}>
              {ACTIVITY_SERIES.map(({ key, color }) => (
                <View
                  key={key}
                  style={{
                    height: day[key] * unitHeight,
                    backgroundColor: colors[color],
                  }}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        {labelledDays.map(({ date }) => (
          <Text
            key={date}
            variant="badge"
            color="muted"
            align="center"
            isFixedSize
            style={isEveryDayLabelled && styles.label}
          >
            {formatDate(date, isEveryDayLabelled ? 'weekdayShort' : 'dayMonth')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  chart: { gap: spacing.sm },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: digestSizes.barGap,
    height: digestSizes.chartHeight,
  },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    width: '100%',
    maxWidth: digestSizes.barMaxWidth,
    minHeight: digestSizes.emptyBarHeight,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { flex: 1 },
}));
