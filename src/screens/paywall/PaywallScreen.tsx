import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LimitKind } from '../../api';
import {
  Banner,
  BrandMark,
  Button,
  Screen,
  ScrollContent,
  showToast,
  Skeleton,
  Text,
  useScreenFrame,
} from '../../components';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { StackScreenProps } from '../../navigation';
import { usePlatform, type PaidPlan } from '../../platform';
import { useUser } from '../../store';
import { createStyleHook, type Tone } from '../../theme';
import { UsageGroup } from '../settings/UsageGroup';
import { PlanCard } from './PlanCard';
import { usePurchase, type PurchaseNotice } from './usePurchase';

const NOTICE_TONES: Record<PurchaseNotice, Tone> = {
  pending: 'info',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  unverified: 'warning',
  storeFailed: 'danger',
  refused: 'danger',
};

export function PaywallScreen({ route }: StackScreenProps<'Paywall'>) {
  return <Paywall limit={route.params?.limit} />;
}

function Headline({ limit }: { limit?: LimitKind }) {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { plan } = useUser();
  let [title, help]: string[] = [t('paywall.headline'), t('paywall.help')];
  if (plan === 'unlimited') {
    [title, help] = [t('paywall.topHeadline'), t('paywall.topHelp')];
  } else if (limit) {
    [title, help] = [
      t(`paywall.limitHeadline.${limit}`),
      t('paywall.limitHelp'),
    ];
  }
  return (
    <View style={styles.headline}>
      <BrandMark size="md" />
      <Text role="heading" variant="title" color="heading" align="center">
        {title}
      </Text>
      <Text variant="callout" color="muted" align="center">
        {help}
      </Text>
    </View>
  );
}

export function Paywall({ limit }: { limit?: LimitKind }) {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'common']);
  const { billing, configuration, haptics } = usePlatform();
  const { close } = useScreenFrame();
  const currentPlan = useUser().plan;
  const [offers, reloadOffers] = useAsyncValue(
    useCallback(() => billing.getPlans(), [billing]),
  );
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>(
    currentPlan === 'free' ? 'pro' : 'unlimited',
  );
  const { operation, notice, purchase, restore } = usePurchase(plan => {
    haptics.trigger('success');
    showToast({
      message: t('paywall.subscribed', { plan: t(`plans.${plan}`) }),
    });
    close();
  });
  const isCurrentSelected = selectedPlan === currentPlan;
  const hasOffer =
    offers.status === 'ready' &&
    offers.value.some(offer => offer.plan === selectedPlan);

  return (
    <Screen title={t('paywall.title')}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Headline limit={limit} />
        {offers.status === 'loading' && (
          <Skeleton rowCount={3} leading="ring" />
        )}
        {offers.status === 'ready' && (
          <View role="radiogroup" style={styles.group}>
            {offers.value.map(offer => (
              <PlanCard
                key={offer.plan}
                offer={offer}
                isSelected={offer.plan === selectedPlan}
                isCurrent={offer.plan === currentPlan}
                onSelect={() => setSelectedPlan(offer.plan)}
              />
            ))}
          </View>
        )}
        {offers.status !== 'loading' && !hasOffer && (
          <Banner
            tone="danger"
            message={t('paywall.storeUnreachable')}
            action={{ label: t('common:retry'), onPress: reloadOffers }}
          />
        )}
        <View style={styles.group}>
          {notice && !(notice === 'pending' && isCurrentSelected) && (
            <Banner
              tone={NOTICE_TONES[notice]}
              message={t(`paywall.notices.${notice}`)}
            />
          )}
          {isCurrentSelected ? (
            <Button
              variant="secondary"
              label={t('account.manage')}
              onPress={() => billing.openManagement()}
            />
          ) : (
            <Button
              label={t('paywall.subscribe', {
                plan: t(`plans.${selectedPlan}`),
              })}
              isLoading={operation === 'purchase'}
              isDisabled={!hasOffer || operation === 'restore'}
              onPress={() => purchase(selectedPlan)}
            />
          )}
          <Text variant="metadata" color="muted" align="center">
            {t(`paywall.terms.${configuration.store}`)}
          </Text>
          <Button
            variant="plain"
            label={t('paywall.restore')}
            isLoading={operation === 'restore'}
            isDisabled={operation === 'purchase'}
            onPress={restore}
          />
        </View>
        <UsageGroup />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  content: { maxWidth: sizes.sheetWidth },
  headline: { alignItems: 'center', gap: spacing.sm },
  group: { gap: spacing.sm },
}));
