export type BillingStore = 'apple' | 'google';

export interface Configuration {
  /** Origin of the API, without a trailing slash. */
  serverUrl: string;
  /** The operator's legal pages, which the stores require on the paywall. */
  termsUrl: string;
  privacyUrl: string;
  /** Shown in the list of signed-in devices, such as "Pixel 9". */
  deviceName: string;
  store: BillingStore;
  appVersion: string;
}
