import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The screen lock's PIN, pattern or password, which BiometricPrompt offers only from Android 11. */
export interface Spec extends TurboModule {
  isDeviceSecure(): boolean;
  /** False when the user cancels. */
  confirmCredential(title: string): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('DaymarkKeyguardAndroid');
