import type {
  DownloadRequest,
  Files,
  LocalFile,
  Pickers,
  TransferResponse,
  UploadRequest,
} from '../../src/platform/files';

type TransferHandler = (
  request: UploadRequest | DownloadRequest,
) => Promise<TransferResponse>;

/** Keeps each file's content as a string. */
export function createMemoryFiles() {
  const contents = new Map<string, string>();
  const savedPaths: string[] = [];
  let pickedFile: LocalFile | null = null;
  let handleTransfer: TransferHandler = async ({ url }) => {
    throw new Error(`No transfer handler is set for ${url}`);
  };

  const files: Files = {
    getByteCount: async path => contents.get(path)?.length ?? null,
    getUri: async path => `file:///${path}`,
    list: async directory =>
      [...contents.keys()].filter(path => path.startsWith(`${directory}/`)),
    async writeText(path, text) {
      contents.set(path, text);
    },
    async remove(path) {
      contents.delete(path);
    },
    removeAll: async () => contents.clear(),
    async upload(request) {
      if (!contents.has(request.path)) {
        throw new Error(`File ${request.path} does not exist`);
      }
      return handleTransfer(request);
    },
    async download(request) {
      const response = await handleTransfer(request);
      if (response.status >= 300) {
        return response;
      }
      contents.set(request.path, response.body);
      return { status: response.status, body: '' };
    },
    async saveCopy({ path }) {
      savedPaths.push(path);
      return true;
    },
  };

  async function takePickedFile() {
    const file = pickedFile;
    pickedFile = null;
    if (file) {
      contents.set(file.path, `content of ${file.name}`);
    }
    return file;
  }

  const pickers: Pickers = {
    takePhoto: takePickedFile,
    pickPhoto: takePickedFile,
    pickFile: takePickedFile,
  };

  const controls = {
    savedPaths,
    /** The next picker's result. Without one, a picker is cancelled. */
    setPickedFile(file: LocalFile) {
      pickedFile = file;
    },
    /** Answers `files.upload` and `files.download`. */
    setTransferHandler(handler: TransferHandler) {
      handleTransfer = handler;
    },
  };

  return { files, pickers, controls };
}
