import {
  PRODUCT_IDS,
  type Billing,
  type Receipt,
} from '../../src/platform/billing';
import { createEmitter } from '../../src/platform/subscription';
import type { DeviceStore } from './deviceState';

export function createSimulatedBilling(device: DeviceStore) {
  const updates = createEmitter<Receipt>();
  let pendingReceipt: Receipt | null = null;

  function assertReachable() {
    if (!device.getState().isStoreReachable) {
      throw new Error('The simulated store is unreachable');
    }
  }

  function recordPurchase(receipt: Receipt) {
    device.setState({ ownedReceipts: [receipt] });
    device.append('unfinishedReceipts', receipt);
  }

  const billing: Billing = {
    async getPlans() {
      assertReachable();
      return [
        { plan: 'pro', price: '$7.99' },
        { plan: 'unlimited', price: '$14.99' },
      ];
    },
    async purchase(plan, userId) {
      assertReachable();
      const status = device.getState().purchaseOutcome;
      const receipt: Receipt = {
        store: 'apple',
        token: `test:${PRODUCT_IDS[plan]}:${userId}`,
      };
      switch (status) {
        case 'failed':
          throw new Error(`The simulated store declined plan ${plan}`);
        case 'purchased':
          recordPurchase(receipt);
          return { status, receipt };
        case 'pending':
          pendingReceipt = receipt;
          return { status };
        case 'cancelled':
          return { status };
      }
    },
    async restore() {
      assertReachable();
      return device.getState().ownedReceipts;
    },
    finish: async ({ token }) =>
      device.remove('unfinishedReceipts', receipt => receipt.token === token),
    subscribe(listener) {
      device.getState().unfinishedReceipts.forEach(item => listener(item));
      return updates.subscribe(listener);
    },
    openManagement: async () =>
      device.append('openedSettings', 'subscriptions'),
  };

  function approvePendingPurchase() {
    if (!pendingReceipt) {
      throw new Error('No purchase is pending');
    }
    recordPurchase(pendingReceipt);
    updates.emit(pendingReceipt);
    pendingReceipt = null;
  }

  return { billing, approvePendingPurchase };
}
