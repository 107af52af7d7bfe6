import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = { productId: string; price: string };

/** `status` is purchased, pending or cancelled. `token` is empty unless purchased. */
export type StorePurchase = { status: string; token: string };

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string, accountId: string): Promise<StorePurchase>;
  restore(): Promise<string[]>;
  finish(token: string): Promise<void>;
  /** Emits every unfinished token now, and later ones as the store reports them. */
  observeTransactions(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaymarkBilling');
