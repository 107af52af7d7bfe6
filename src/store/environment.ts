import type { ApiClientOptions } from '../api';
import type { Platform } from '../platform/Platform';

export type StorePlatform = Pick<
  Platform,
  | 'configuration'
  | 'storage'
  | 'secureStore'
  | 'connectivity'
  | 'lifecycle'
  | 'files'
  | 'notifications'
>;

/** What the store reads from the JavaScript runtime. */
export interface Runtime {
  getDeviceTime: () => number;
  getTimeZone: () => string;
  httpAdapter?: ApiClientOptions['adapter'];
}

export const DEFAULT_RUNTIME: Runtime = {
  getDeviceTime: () => Date.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
