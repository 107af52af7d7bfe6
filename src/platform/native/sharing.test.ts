import { createFakePlatform } from '../../../test/fakePlatform';
import {
  getFiles,
  putFile,
  resetBlobUtil,
} from '../../../test/nativeLibraries/blobUtil';
import { createSharing } from './sharing';

jest.mock('react-native-blob-util', () =>
  require('../../../test/nativeLibraries/blobUtil'),
);
jest.mock('./specs/NativeDaymarkApp', () => ({
  getInboxDirectory: () => '/inbox',
}));

const sharing = createSharing(createFakePlatform().platform.lifecycle);

beforeEach(resetBlobUtil);

test('the list is empty before the inbox exists', async () => {
  expect(await sharing.listReceived()).toEqual([]);
});

test('an item is listed until it is acknowledged', async () => {
  putFile('/inbox/1.json', '{"text":"Hello"}');

  expect(await sharing.listReceived()).toEqual([
    { id: '1', kind: 'text', text: 'Hello' },
  ]);
  await sharing.acknowledge('1');
  expect(await sharing.listReceived()).toEqual([]);
});

test('a file moves into storage once, and is listed again after a crash', async () => {
  const manifest = {
    name: '../a.pdf',
    mimeType: 'application/pdf',
    byteCount: 3,
  };
  putFile('/inbox/1.data', 'pdf');
  putFile('/inbox/1.json', JSON.stringify(manifest));

  await sharing.listReceived();

  expect(await sharing.listReceived()).toEqual([
    { id: '1', kind: 'file', file: { ...manifest, path: 'imported/1.pdf' } },
  ]);
  expect(getFiles()['/documents/workspace/imported/1.pdf']).toBe('pdf');
});

test('a file that is still being copied is not listed', async () => {
  putFile('/inbox/1.data', 'p');

  expect(await sharing.listReceived()).toEqual([]);
});

test('a malformed manifest does not block other items', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  putFile('/inbox/1.json', '{');
  putFile('/inbox/2.json', '{"text":"Hello"}');

  expect(await sharing.listReceived()).toMatchObject([{ id: '2' }]);
  expect(Object.keys(getFiles())).toEqual(['/inbox/2.json']);
});
