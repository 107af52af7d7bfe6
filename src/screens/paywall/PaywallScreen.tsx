import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LimitKind } from '../../api';
import {
  Banner,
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
import { showRequestError } from '../settings/requestErrors';
import { UsageGroup } from '../settings/UsageGroup';
import { LegalLinks } from './LegalLinks';
import { PaywallHeadline } from './PaywallHeadline';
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

export function Paywall({ limit }: { limit?: LimitKind }) {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'common']);
  const { billing, configuration, haptics } = usePlatform();
  const closeScreen = useEffectEvent(useScreenFrame().close);
  const currentPlan = useUser().plan;
  const [offers, reloadOffers] = useAsyncValue(
    useCallback(() => billing.getPlans(), [billing]),
  );
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>(
    currentPlan === 'free' ? 'pro' : 'unlimited',
  );
  const [hasSubscribed, setHasSubscribed] = useState(false);
  const { operation, notice, purchase, restore } = usePurchase(plan => {
    haptics.trigger('success');
    showToast({
      message: t('paywall.subscribed', { plan: t(`plans.${plan}`) }),
    });
    setHasSubscribed(true);
  });
  // An effect, so that a purchase that ends after the user has left closes no other screen.
  useEffect(() => {
    if (hasSubscribed) {
      closeScreen();
    }
  }, [hasSubscribed]);
  const isCurrentSelected = selectedPlan === currentPlan;
  const hasOffer =
    offers.status === 'ready' &&
    offers.value.some(offer => offer.plan === selectedPlan);

  return (
    <Screen title={t('paywall.title')}>
      <ScrollContent contentContainerStyle={styles.content}>
        <PaywallHeadline limit={limit} />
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
              onPress={() => billing.openManagement().catch(showRequestError)}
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
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  content: { maxWidth: sizes.sheetWidth },
  group: { gap: spacing.sm },
}));
