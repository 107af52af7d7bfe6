import { Platform } from 'react-native';

export function setOperatingSystem(name: 'ios' | 'android', version = 36) {
  Object.defineProperties(Platform, {
    OS: { value: name, configurable: true },
    Version: { value: version, configurable: true },
  });
}
