import * as Keychain from 'react-native-keychain';
import { createMemoryStorage } from '../../../test/device/memoryStorage';
import { createSecureStore } from './secureStore';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {},
  setGenericPassword: jest.fn(async () => ({})),
  getGenericPassword: jest.fn(async () => ({ password: 'token' })),
  resetGenericPassword: jest.fn(),
}));

test('a secret is readable while the device is locked, on this device only', async () => {
  const store = createSecureStore(createMemoryStorage());

  await store.setItem('session', 'token');

  expect(await store.getItem('session')).toBe('token');
  expect(
    jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2],
  ).toMatchObject({
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a secret left by an earlier installation is ignored', async () => {
  expect(
    await createSecureStore(createMemoryStorage()).getItem('session'),
  ).toBeNull();
});

test('a write that the library answers with false rejects', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(
    createSecureStore(createMemoryStorage()).setItem('session', 'token'),
  ).rejects.toThrow('session');
});
