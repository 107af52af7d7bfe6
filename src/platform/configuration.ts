export type AppStore = 'apple' | 'google';

export interface Configuration {
  /** Origin of the API, without a trailing slash. */
  serverUrl: string;
  /** Shown in the list of signed-in devices, such as "Pixel 9". */
  deviceName: string;
  store: AppStore;
  appVersion: string;
}
