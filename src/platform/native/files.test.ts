import { saveDocuments } from '@react-native-documents/picker';
import {
  fs,
  getFiles,
  putFile,
  resetBlobUtil,
  respond,
} from '../../../test/nativeLibraries/blobUtil';
import { files } from './files';

jest.mock('react-native-blob-util', () =>
  require('../../../test/nativeLibraries/blobUtil'),
);
jest.mock('@react-native-documents/picker', () =>
  require('../../../test/nativeLibraries/documentPicker'),
);
jest.mock('react-native-image-picker', () => ({}));

const transfer = {
  url: 'https://daymark.test/file',
  headers: { Authorization: 'Bearer token' },
  path: 'imported/a.txt',
};
const upload = {
  ...transfer,
  method: 'PUT',
  fieldName: 'file',
  fileName: 'a.txt',
  mimeType: 'text/plain',
} as const;
const STORED_FILES = { '/documents/workspace/imported/a.txt': 'hello' };

beforeEach(async () => {
  resetBlobUtil();
  jest.restoreAllMocks();
  await files.writeText('imported/a.txt', 'hello');
});

test('a missing file or directory is empty, not an error', async () => {
  await files.remove('none/b.txt');

  expect(await files.getByteCount('none/b.txt')).toBeNull();
  expect(await files.list('none')).toEqual([]);
});

test('a second file can be written to an existing directory', async () => {
  await files.writeText('imported/b.txt', 'hi');

  expect(await files.list('imported')).toEqual([
    'imported/a.txt',
    'imported/b.txt',
  ]);
  expect(await files.getByteCount('imported/b.txt')).toBe(2);
});

test('removeAll keeps shared items that wait in the inbox', async () => {
  putFile('/documents/inbox/1.json', '{}');

  await files.removeAll();

  expect(getFiles()).toEqual({ '/documents/inbox/1.json': '{}' });
});

describe('upload', () => {
  test('sends one multipart part and leaves no temporary file', async () => {
    respond.mockResolvedValue({ status: 202, body: '{}' });

    const response = await files.upload({ ...upload, fileName: 'a"\r\n.txt' });

    const [{ headers, body }] = respond.mock.lastCall!;
    const boundary = headers['Content-Type'].split('boundary=')[1];
    expect(body?.split('\r\n')).toEqual([
      `--${boundary}`,
      'Content-Disposition: form-data; name="file"; filename="a%22%0D%0A.txt"',
      'Content-Type: text/plain',
      '',
      'hello',
      `--${boundary}--`,
      '',
    ]);
    expect(headers.Authorization).toBe('Bearer token');
    expect(response).toEqual({ status: 202, body: '{}' });
    expect(getFiles()).toEqual(STORED_FILES);
  });

  test('reports progress although a chunked request has no total', async () => {
    respond.mockResolvedValue({ status: 202, body: '' });
    const onProgress = jest.fn();

    await files.upload({ ...upload, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  test('sends nothing when the file is missing', async () => {
    await expect(files.upload({ ...upload, path: 'none' })).rejects.toThrow(
      'ENOENT',
    );
    expect(respond).not.toHaveBeenCalled();
  });

  test('sends nothing when a full disk truncated the body', async () => {
    jest.spyOn(fs, 'appendFile').mockResolvedValue();

    await expect(files.upload(upload)).rejects.toThrow('incomplete');
    expect(respond).not.toHaveBeenCalled();
  });

  test('rejects when aborted', async () => {
    const controller = new AbortController();
    respond.mockImplementation(() => {
      setTimeout(() => controller.abort(), 0);
      return new Promise(() => {});
    });

    await expect(
      files.upload({ ...upload, signal: controller.signal }),
    ).rejects.toThrow('canceled');
  });
});

describe('download', () => {
  test('replaces the file with a successful response', async () => {
    respond.mockResolvedValue({ status: 200, body: 'new' });

    await files.download(transfer);

    expect(Object.values(getFiles())).toEqual(['new']);
  });

  test('returns an error body without storing it', async () => {
    respond.mockResolvedValue({ status: 404, body: 'missing' });

    expect(await files.download(transfer)).toEqual({
      status: 404,
      body: 'missing',
    });
    expect(getFiles()).toEqual(STORED_FILES);
  });
});

describe('saveCopy', () => {
  const file = {
    path: 'imported/a.txt',
    name: 'Q1/Q2 plan.txt',
    mimeType: 'text/plain',
  };

  test("offers a source that has the user's file name", async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ uri: '', name: null, error: null }]);

    expect(await files.saveCopy(file)).toBe(true);
    expect(jest.mocked(saveDocuments).mock.lastCall?.[0].sourceUris[0]).toMatch(
      /^file:.*\/Q1_Q2%20plan\.txt$/,
    );
  });

  test('is false when cancelled', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.saveCopy(file)).toBe(false);
  });

  test('rejects with the error that the library resolves', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ uri: '', name: null, error: 'No space' }]);

    await expect(files.saveCopy(file)).rejects.toThrow('No space');
  });
});
