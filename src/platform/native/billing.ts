import { Linking } from 'react-native';
import { PRODUCT_IDS, type Billing, type PaidPlan } from '../billing';
import type { BillingStore } from '../configuration';
import NativeBilling from './specs/NativeDaymarkBilling';

const PLANS: PaidPlan[] = ['pro', 'unlimited'];

const MANAGEMENT_URLS: Record<BillingStore, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function createBilling(store: BillingStore): Billing {
  return {
    async getPlans() {
      const products = await NativeBilling.getProducts(
        Object.values(PRODUCT_IDS),
      );
      return PLANS.flatMap(plan =>
        products
          .filter(({ productId }) => productId === PRODUCT_IDS[plan])
          .map(({ price }) => ({ plan, price })),
      );
    },
    async purchase(plan, userId) {
      const { status, token } = await NativeBilling.purchase(
        PRODUCT_IDS[plan],
        userId,
      );
      if (status === 'purchased') {
        return { status, receipt: { store, token } };
      }
      return { status: status === 'pending' ? 'pending' : 'cancelled' };
    },
    restore: async () =>
      (await NativeBilling.restore()).map(token => ({ store, token })),
    finish: ({ token }) => NativeBilling.finish(token),
    subscribe(listener) {
      const subscription = NativeBilling.onTransaction(token =>
        listener({ store, token }),
      );
      NativeBilling.observeTransactions();
      return () => subscription.remove();
    },
    openManagement: () => Linking.openURL(MANAGEMENT_URLS[store]),
  };
}
