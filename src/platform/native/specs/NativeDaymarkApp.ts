import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getServerUrl(): string;
  getTermsUrl(): string;
  getPrivacyUrl(): string;
  getVersion(): string;
  /** The absolute path where the share target leaves received items. */
  getInboxDirectory(): string;
  setPrivacyScreenEnabled(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DaymarkApp');
