import { check, request } from 'react-native-permissions';
import { createMemoryStorage } from '../../../test/device/memoryStorage';
import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({}));

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)("the library's %s is %s", async (systemStatus, expected) => {
  jest.mocked(check).mockResolvedValue(systemStatus);

  expect(
    await createPermissions(createMemoryStorage()).getStatus('camera'),
  ).toBe(expected);
});

test('Android remembers a final refusal until the permission is granted', async () => {
  setOperatingSystem('android');
  const permissions = createPermissions(createMemoryStorage());
  jest.mocked(request).mockResolvedValue('blocked');
  await permissions.request('microphone');

  const statuses = [];
  for (const systemStatus of ['denied', 'granted', 'denied'] as const) {
    jest.mocked(check).mockResolvedValue(systemStatus);
    statuses.push(await permissions.getStatus('microphone'));
  }

  expect(statuses).toEqual(['denied', 'granted', 'undetermined']);
});
