import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera } from 'react-native-image-picker';
import {
  getFiles,
  putFile,
  resetBlobUtil,
} from '../../../test/nativeLibraries/blobUtil';
import { pickers } from './pickers';

jest.mock('react-native-blob-util', () =>
  require('../../../test/nativeLibraries/blobUtil'),
);
jest.mock('@react-native-documents/picker', () =>
  require('../../../test/nativeLibraries/documentPicker'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function mockPickedFile() {
  (pick as jest.Mock).mockResolvedValue([
    { uri: 'content://1', name: 'Lease.PDF', type: 'application/pdf' },
  ]);
}

beforeEach(resetBlobUtil);

test('a photo moves out of the temporary directory', async () => {
  putFile('/tmp/my photo.jpg', 'jpeg');
  jest.mocked(launchCamera).mockResolvedValue({
    assets: [
      {
        uri: 'file:///tmp/my%20photo.jpg',
        fileName: 'my photo.jpg',
        type: 'image/jpg',
      },
    ],
  });

  const file = await pickers.takePhoto();

  expect(file).toMatchObject({ mimeType: 'image/jpeg', byteCount: 4 });
  expect(getFiles()).toEqual({
    [`/documents/workspace/${file?.path}`]: 'jpeg',
  });
});

test('a cancelled camera gives null', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  expect(await pickers.takePhoto()).toBeNull();
});

test('a camera error, which the library resolves, rejects', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(pickers.takePhoto()).rejects.toThrow('camera_unavailable');
});

test('a picked file keeps its name and extension', async () => {
  putFile('/cache/copy', 'pdf');
  mockPickedFile();
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: '', localUri: 'file:///cache/copy' },
    ]);

  expect(await pickers.pickFile('document')).toEqual({
    path: expect.stringMatching(/^imported\/.+\.pdf$/),
    name: 'Lease.PDF',
    mimeType: 'application/pdf',
    byteCount: 3,
  });
});

test('a failed copy rejects', async () => {
  mockPickedFile();
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: '', copyError: 'Offline' },
    ]);

  await expect(pickers.pickFile('document')).rejects.toThrow('Offline');
});

test('a cancelled file picker, which the library rejects, gives null', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickers.pickFile('zip')).toBeNull();
});
