import { Platform } from 'react-native';
import DeviceBiometrics from 'react-native-biometrics';
import type { Biometrics, UnlockMethod, UnlockResult } from '../authentication';
import NativeApp from './specs/NativeDaymarkApp';
import Keyguard from './specs/NativeDaymarkKeyguardAndroid';

const ANDROID_11 = 30;

const METHODS = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const;

const sensorOnly = new DeviceBiometrics({ allowDeviceCredentials: false });
const withPasscode = new DeviceBiometrics({ allowDeviceCredentials: true });

async function getMethod(): Promise<UnlockMethod> {
  const { available, biometryType } = await sensorOnly.isSensorAvailable();
  if (available && biometryType) {
    return METHODS[biometryType];
  }
  const hasPasscode = Keyguard
    ? Keyguard.isDeviceSecure()
    : (await withPasscode.isSensorAvailable()).available;
  return hasPasscode ? 'passcode' : 'none';
}

/** The library resolves `success: false` for a cancellation and rejects for a failure. */
async function showPrompt(promptMessage: string): Promise<UnlockResult> {
  try {
    const { success } = await withPasscode.simplePrompt({ promptMessage });
    return success ? 'success' : 'cancelled';
  } catch {
    return 'failed';
  }
}

async function authenticate(promptMessage: string): Promise<UnlockResult> {
  const method = await getMethod();
  if (method === 'none') {
    return 'unavailable';
  }
  if (!Keyguard || Number(Platform.Version) >= ANDROID_11) {
    return showPrompt(promptMessage);
  }
  // Before Android 11 the prompt has no passcode option, so the keyguard's follows it.
  if (
    method !== 'passcode' &&
    (await showPrompt(promptMessage)) === 'success'
  ) {
    return 'success';
  }
  return (await Keyguard.confirmCredential(promptMessage))
    ? 'success'
    : 'cancelled';
}

export const biometrics: Biometrics = {
  getMethod,
  authenticate: promptMessage =>
    authenticate(promptMessage).catch(() => 'failed'),
  setPrivacyScreenEnabled: isEnabled =>
    NativeApp.setPrivacyScreenEnabled(isEnabled),
};
