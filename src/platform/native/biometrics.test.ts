import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { biometrics } from './biometrics';
import Keyguard from './specs/NativeDaymarkKeyguardAndroid';

const mockPrompt = jest.fn();
const mockSensor = jest.fn();

jest.mock('react-native-biometrics', () =>
  jest.fn(() => ({
    simplePrompt: () => mockPrompt(),
    isSensorAvailable: () => mockSensor(),
  })),
);
jest.mock('./specs/NativeDaymarkApp', () => ({}));
jest.mock('./specs/NativeDaymarkKeyguardAndroid', () => ({
  isDeviceSecure: jest.fn(),
  confirmCredential: jest.fn(),
}));

const keyguard = jest.mocked(Keyguard!);

beforeEach(() => {
  mockPrompt.mockReset();
  mockSensor.mockResolvedValue({ available: true, biometryType: 'Biometrics' });
  keyguard.isDeviceSecure.mockReturnValue(true);
  keyguard.confirmCredential.mockResolvedValue(true);
  setOperatingSystem('android', 34);
});

test.each([
  [true, 'success'],
  [false, 'cancelled'],
])('success: %s is %s', async (success, expected) => {
  mockPrompt.mockResolvedValue({ success });

  expect(await biometrics.authenticate('Unlock')).toBe(expected);
});

test('a rejected prompt is a failure', async () => {
  mockPrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});

test('a device without a screen lock is unavailable', async () => {
  mockSensor.mockResolvedValue({ available: false });
  keyguard.isDeviceSecure.mockReturnValue(false);

  expect(await biometrics.authenticate('Unlock')).toBe('unavailable');
});

test('Android 10 offers the passcode after a failed fingerprint', async () => {
  setOperatingSystem('android', 29);
  mockPrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate('Unlock')).toBe('success');
});

test('Android 10 without a sensor asks for the passcode only', async () => {
  setOperatingSystem('android', 29);
  mockSensor.mockResolvedValue({ available: false });
  keyguard.confirmCredential.mockResolvedValue(false);

  expect(await biometrics.authenticate('Unlock')).toBe('cancelled');
  expect(mockPrompt).not.toHaveBeenCalled();
});
