/** The system may empty `cache` at any time; `documents` is durable. */
export type FileRoot = 'documents' | 'cache';

/**
 * A file or directory of the app. `path` is relative to `root`, because the
 * absolute path of an iOS app changes when the app is updated.
 */
export interface FileRef {
  root: FileRoot;
  path: string;
}

export interface FileEntry {
  file: FileRef;
  name: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destination: FileRef;
}

export interface FileMetadata {
  fileName: string;
  mimeType: string;
}

/** React Native's `FormData`, which takes a file's descriptor as a value. */
export interface MultipartBody {
  append(name: string, value: unknown): void;
}

/** The value to append to a `FormData` in order to upload a file. */
export interface UploadPart {
  readonly name: string;
  readonly type: string;
}

/**
 * Every method that writes creates the destination's parent directories,
 * replaces an existing destination and leaves no partial file. It rejects with
 * `StorageFullError` when there is no space. A missing source rejects with
 * `FileNotFoundError`.
 */
export interface Files {
  move(source: FileRef, destination: FileRef): Promise<void>;
  copy(source: FileRef, destination: FileRef): Promise<void>;
  /** Removes a file or a whole directory. A missing target is not an error. */
  remove(target: FileRef): Promise<void>;
  exists(file: FileRef): Promise<boolean>;
  /** Returns the size in bytes. */
  getSize(file: FileRef): Promise<number>;
  /** Returns the digest in lowercase hexadecimal. */
  computeSha256(file: FileRef): Promise<string>;
  /** Returns up to `byteCount` leading bytes. */
  readHeader(file: FileRef, byteCount: number): Promise<Uint8Array>;
  /** Lists the files at any depth, in no order. A missing directory is empty. */
  list(directory: FileRef): Promise<FileEntry[]>;
  /** Returns the free space in bytes. */
  getFreeSpace(): Promise<number>;
  /** Sends a GET request. Rejects with `DownloadError` unless the status is 200. */
  download(request: DownloadRequest): Promise<void>;
  createUploadPart(file: FileRef, metadata: FileMetadata): Promise<UploadPart>;
  /** Returns a URI for `Image`. It is valid for this launch only: never store it. */
  getUri(file: FileRef): string;
}
