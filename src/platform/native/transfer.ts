import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type {
  DownloadRequest,
  TransferResponse,
  UploadRequest,
} from '../files';
import {
  moveFile,
  readByteCount,
  resolvePath,
  withTemporaryFile,
} from './fileSystem';

const { fs } = BlobUtil;
const PROGRESS_OPTIONS = { interval: 250 };

async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  signal?: AbortSignal,
) {
  const cancel = () => task.cancel();
  if (signal?.aborted) {
    cancel();
  }
  signal?.addEventListener('abort', cancel);
  try {
    return await task;
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

/** Escapes a part header's value as the HTML standard's multipart encoding does. */
const escapeHeaderValue = (value: string) =>
  value.replace(/["\r\n]/g, encodeURIComponent);

/** The library's own multipart body is held in memory on iOS, so this one is built on disk. */
async function writeMultipartBody(
  bodyPath: string,
  boundary: string,
  { path, fieldName, fileName, mimeType }: UploadRequest,
) {
  const fileByteCount = await readByteCount(resolvePath(path));
  const header = [
    `--${boundary}`,
    `Content-Disposition: form-data; name="${fieldName}"; filename="${escapeHeaderValue(
      fileName,
    )}"`,
    `Content-Type: ${escapeHeaderValue(mimeType)}`,
  ];
  await fs.writeFile(bodyPath, `${header.join('\r\n')}\r\n\r\n`, 'utf8');
  const expectedByteCount = (await readByteCount(bodyPath)) + fileByteCount;
  await fs.appendFile(bodyPath, resolvePath(path), 'uri');
  // On iOS appendFile does not report a full disk.
  if ((await readByteCount(bodyPath)) !== expectedByteCount) {
    throw new Error(`The upload body for ${path} is incomplete`);
  }
  await fs.appendFile(bodyPath, `\r\n--${boundary}--\r\n`, 'utf8');
  return readByteCount(bodyPath);
}

export function upload(request: UploadRequest): Promise<TransferResponse> {
  const { method, url, headers, onProgress, signal } = request;
  return withTemporaryFile('body', async bodyPath => {
    const boundary = createUuid();
    const byteCount = await writeMultipartBody(bodyPath, boundary, request);
    const task = BlobUtil.fetch(
      method,
      url,
      {
        ...headers,
        'Content-Type': `multipart/form-data; boundary=${boundary}`,
        // iOS streams a file body only when it is chunked.
        'Transfer-Encoding': 'chunked',
      },
      BlobUtil.wrap(bodyPath),
    ).uploadProgress(PROGRESS_OPTIONS, sentByteCount =>
      onProgress?.(Math.min(1, sentByteCount / byteCount)),
    );
    const response = await waitForResponse(task, signal);
    return { status: response.info().status, body: await response.text() };
  });
}

export function downloadTo(
  absolutePath: string,
  { url, headers, onProgress, signal }: Omit<DownloadRequest, 'path'>,
): Promise<TransferResponse> {
  return withTemporaryFile('response', async responsePath => {
    const task = BlobUtil.config({ path: responsePath })
      .fetch('GET', url, headers)
      .progress(PROGRESS_OPTIONS, (receivedByteCount, byteCount) =>
        onProgress?.(byteCount > 0 ? receivedByteCount / byteCount : 0),
      );
    const { status } = (await waitForResponse(task, signal)).info();
    if (status >= 300) {
      return { status, body: await fs.readFile(responsePath, 'utf8') };
    }
    await moveFile(responsePath, absolutePath);
    return { status, body: '' };
  });
}
