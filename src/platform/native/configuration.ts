import { Platform } from 'react-native';
import type { Configuration } from '../configuration';
import NativeApp from './specs/NativeDaymarkApp';

function getDeviceName() {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function readConfiguration(): Configuration {
  return {
    serverUrl: NativeApp.getServerUrl().replace(/\/+$/, ''),
    termsUrl: NativeApp.getTermsUrl(),
    privacyUrl: NativeApp.getPrivacyUrl(),
    appVersion: NativeApp.getVersion(),
    deviceName: getDeviceName(),
    store: Platform.OS === 'android' ? 'google' : 'apple',
  };
}
