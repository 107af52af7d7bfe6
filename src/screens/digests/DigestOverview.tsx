import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DigestBody } from '../../api/schema.gen';
import { CardSection, DetailCard, Text } from '../../components';
import { createStyleHook, useTheme } from '../../theme';
import { digestSizes } from '../../theme/digestTokens';
import { ACTIVITY_SERIES, ActivityChart } from './ActivityChart';

const COUNTS = [...ACTIVITY_SERIES, { key: 'openCount', color: null }] as const;

/** The headline counts, which are also the legend of the chart. */
export function DigestOverview({ body }: { body: DigestBody }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('digests');
  const hasChart = body.days.length > 1;
  return (
    <DetailCard>
      <CardSection>
        <View style={styles.counts}>
          {COUNTS.map(({ key, color }) => (
            <View key={key} accessible style={styles.count}>
              <Text variant="title" color="heading" isFixedSize>
                {body[key]}
              </Text>
              <View style={styles.legend}>
                {color && hasChart && (
                  <View
                    style={[styles.dot, { backgroundColor: colors[color] }]}
                  />
                )}
                <Text variant="metadata" color="muted" isFixedSize>
                  {t(`counts.${key}`, { count: body[key] })}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </CardSection>
      {hasChart && (
        <CardSection>
          <ActivityChart days={body.days} />
        </CardSection>
      )}
    </DetailCard>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: digestSizes.countMinWidth,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.full },
}));
