import type { BillingStore } from './configuration';
import type { Unsubscribe } from './subscription';

export type PaidPlan = 'pro' | 'unlimited';

export const PRODUCT_IDS: Record<PaidPlan, string> = {
  pro: 'app.daymark.pro.monthly',
  unlimited: 'app.daymark.unlimited.monthly',
};

export interface PlanOffer {
  plan: PaidPlan;
  /** The store's localized monthly price, such as "€7,99". */
  price: string;
}

export interface Receipt {
  store: BillingStore;
  /** Apple's signed transaction (JWS), or Google's purchase token. */
  token: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each promise rejects when the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** `userId` binds the receipt to the account. */
  purchase(plan: PaidPlan, userId: string): Promise<PurchaseResult>;
  restore(): Promise<Receipt[]>;
  /** Call after the server verified `receipt`; until then each launch redelivers it. */
  finish(receipt: Receipt): Promise<void>;
  /** Unfinished receipts: approved pending purchases, renewals and interrupted verifications. */
  subscribe(listener: (receipt: Receipt) => void): Unsubscribe;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
}
