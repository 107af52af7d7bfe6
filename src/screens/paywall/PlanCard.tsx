import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, SpringPressable, Text } from '../../components';
import { LIMIT_KINDS, PLAN_LIMITS } from '../../domain/planLimits';
import { useFirstLineOffset } from '../../hooks/useFontScale';
import type { PlanOffer } from '../../platform';
import { createStyleHook } from '../../theme';

interface Props {
  offer: PlanOffer;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect: () => void;
}

export function PlanCard({
  offer: { plan, price },
  isSelected,
  isCurrent,
  onSelect,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const iconOffset = useFirstLineOffset('bodyStrong');
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={{ marginTop: iconOffset }}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'controlBorder'}
        />
      </View>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" color="heading">
            {t(`plans.${plan}`)}
          </Text>
          {isCurrent ? (
            <Badge tone="success" label={t('paywall.currentPlan')} />
          ) : (
            <Text variant="calloutStrong">{t('paywall.price', { price })}</Text>
          )}
        </View>
        {LIMIT_KINDS.map(kind => {
          const limit = PLAN_LIMITS[plan][kind];
          return (
            <Text key={kind} variant="callout" color="muted">
              {limit === null
                ? t(`paywall.unlimitedFeatures.${kind}`)
                : t(`paywall.features.${kind}`, { limit })}
            </Text>
          );
        })}
      </View>
    </SpringPressable>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.dialog,
    borderWidth: sizes.borderThick,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  body: { flex: 1, gap: spacing.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.xxs,
  },
}));
