/** A file in the app's private storage. */
export interface LocalFile {
  /** Relative, because iOS moves the app's container on each update. */
  path: string;
  /** The name that the user knows it by. */
  name: string;
  mimeType: string;
  byteCount: number;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  method: 'PUT' | 'POST';
  fieldName: string;
  fileName: string;
  mimeType: string;
}

export type DownloadRequest = TransferRequest;

export interface TransferResponse {
  status: number;
  /** Empty for a successful download. */
  body: string;
}

/** Every `path` is relative to the app's private storage, such as `recordings/1.aac`. */
export interface Files {
  /** Null when the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  /** A URI that `<Image>` can load. */
  getUri(path: string): Promise<string>;
  /** Paths of the files directly in `directory`; empty when it does not exist. */
  list(directory: string): Promise<string[]>;
  /** Writes UTF-8 and creates parent directories. */
  writeText(path: string, text: string): Promise<void>;
  /** A missing file is ignored. */
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
  /**
   * Streams the file as one multipart part. Resolves for any HTTP status;
   * rejects on a network failure, a missing file or `signal`.
   */
  upload(request: UploadRequest): Promise<TransferResponse>;
  /** Like `upload`; `path` is written only by a complete 2xx response. */
  download(request: DownloadRequest): Promise<TransferResponse>;
  /** Lets the user save a copy outside the app. False when cancelled. */
  saveCopy(file: Omit<LocalFile, 'byteCount'>): Promise<boolean>;
}

export type PickedFileKind = 'document' | 'audio' | 'zip';

/**
 * Each method copies the result into `Files` storage, where the caller must
 * remove it, and resolves to null when the user cancels.
 */
export interface Pickers {
  /** Needs the `camera` permission. */
  takePhoto(): Promise<LocalFile | null>;
  pickPhoto(): Promise<LocalFile | null>;
  pickFile(kind: PickedFileKind): Promise<LocalFile | null>;
}
