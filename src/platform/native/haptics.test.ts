import { NativeModules } from 'react-native';
import { haptics } from './haptics';

// Only the native module is mocked, so the library's own code runs.
jest.mock('react-native-haptic-feedback', () => {
  require('react-native').NativeModules.RNHapticFeedback = {
    trigger: jest.fn(),
  };
  return jest.requireActual('react-native-haptic-feedback');
});

const mockTrigger: jest.Mock = NativeModules.RNHapticFeedback.trigger;

afterEach(() => {
  mockTrigger.mockReset();
  jest.restoreAllMocks();
});

test.each([
  ['selection', 'selection'],
  ['light', 'impactLight'],
  ['medium', 'impactMedium'],
  ['success', 'notificationSuccess'],
] as const)('%s triggers %s within the system settings', (effect, type) => {
  haptics.trigger(effect);

  expect(mockTrigger).toHaveBeenCalledWith(type, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});

test('a native error is logged and does not reach the caller', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('The haptic engine is unavailable');
  mockTrigger.mockImplementation(() => {
    throw error;
  });

  haptics.trigger('success');

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
