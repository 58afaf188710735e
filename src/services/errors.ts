export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';

  constructor() {
    super('No space is left on the device');
  }
}

export class FileNotFoundError extends Error {
  override readonly name = 'FileNotFoundError';

  constructor(path: string) {
    super(`No file exists at path ${path}`);
  }
}

export class FileTooLargeError extends Error {
  override readonly name = 'FileTooLargeError';

  constructor(sizeBytes: number, maxSizeBytes: number) {
    super(`sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`);
  }
}

export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  /** Null when no complete response arrived. */
  readonly statusCode: number | null;

  constructor(url: string, statusCode: number | null) {
    super(`GET ${url} failed with status ${statusCode ?? 'none'}`);
    this.statusCode = statusCode;
  }
}
