import * as FileSystem from '@dr.pogodin/react-native-fs';
import {v4 as createUuid} from 'uuid';
import {DownloadError, FileNotFoundError, StorageFullError} from '../errors';
import type {DownloadRequest, FileEntry, FileRef, Files} from '../files';
import {getNativeErrorCode} from './nativeError';

/** `ENOSPC` is POSIX error 28, and Cocoa's `NSFileWriteOutOfSpaceError` is 640. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|No space left|NSPOSIXErrorDomain\D+28\b|NSCocoaErrorDomain\D+640\b/;

/** A write that fails with less free space than this is blamed on full storage. */
const LOW_FREE_SPACE_BYTES = 5 * 1024 ** 2;
const CONNECTION_TIMEOUT_MS = 20_000;
const READ_TIMEOUT_MS = 120_000;

export function toAbsolutePath({root, path}: FileRef): string {
  const rootPath =
    root === 'cache'
      ? FileSystem.CachesDirectoryPath
      : FileSystem.DocumentDirectoryPath;
  return `${rootPath}/${path}`;
}

/** Returns a `StorageFullError` if `error` reports full storage, otherwise `error`. */
function toStorageError(error: unknown): unknown {
  return STORAGE_FULL_PATTERN.test(`${getNativeErrorCode(error)} ${error}`)
    ? new StorageFullError()
    : error;
}

async function getFreeSpace(): Promise<number> {
  return (await FileSystem.getFSInfo()).freeSpace;
}

/** Some native calls drop the cause of a failed write, so free space decides too. */
export async function throwWriteError(error: unknown): Promise<never> {
  const isSpaceLow = (await getFreeSpace()) < LOW_FREE_SPACE_BYTES;
  throw isSpaceLow ? new StorageFullError() : toStorageError(error);
}

async function assertPathExists(absolutePath: string): Promise<void> {
  if (!(await FileSystem.exists(absolutePath))) {
    throw new FileNotFoundError(absolutePath);
  }
}

async function getExistingPath(file: FileRef): Promise<string> {
  await assertPathExists(toAbsolutePath(file));
  return toAbsolutePath(file);
}

async function removePath(absolutePath: string): Promise<void> {
  if (await FileSystem.exists(absolutePath)) {
    await FileSystem.unlink(absolutePath);
  }
}

async function createParentDirectory(file: FileRef): Promise<void> {
  const parentPath = toAbsolutePath(file).replace(/\/[^/]*$/, '');
  await FileSystem.mkdir(parentPath).catch(throwWriteError);
}

/** Moves the file at `source`, an absolute path or a `file:` URI, to `destination`. */
export async function moveIntoApp(
  source: string,
  destination: FileRef,
): Promise<void> {
  const sourcePath = source.startsWith('file:')
    ? decodeURIComponent(source.replace(/^file:\/+/, '/'))
    : source;
  const destinationPath = toAbsolutePath(destination);
  await assertPathExists(sourcePath);
  if (sourcePath === destinationPath) {
    return;
  }
  await createParentDirectory(destination);
  // iOS does not move a file onto an existing one.
  await removePath(destinationPath);
  await FileSystem.moveFile(sourcePath, destinationPath).catch(throwWriteError);
}

/** Lets `writeFile` fill a temporary path, so `destination` is never partial. */
async function writeAtomically(
  destination: FileRef,
  writeFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = toAbsolutePath({
    root: 'cache',
    path: `${createUuid()}.partial`,
  });
  try {
    await writeFile(temporaryPath);
    await moveIntoApp(temporaryPath, destination);
  } finally {
    await removePath(temporaryPath);
  }
}

async function downloadToPath(
  {url, headers}: DownloadRequest,
  toFile: string,
): Promise<void> {
  const statusCode = await new Promise<number | null>((resolve, reject) => {
    FileSystem.downloadFile({
      fromUrl: url,
      headers,
      toFile,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      // After an interruption that it could resume, iOS never settles the promise.
      resumable: () => resolve(null),
    }).promise.then(result => resolve(result.statusCode), reject);
  })
    .catch(throwWriteError)
    .catch((error: unknown) => {
      throw error instanceof StorageFullError
        ? error
        : new DownloadError(url, null);
    });
  if (statusCode !== 200) {
    throw new DownloadError(url, statusCode);
  }
}

async function listFiles(directory: FileRef): Promise<FileEntry[]> {
  if (!(await FileSystem.exists(toAbsolutePath(directory)))) {
    return [];
  }
  const items = await FileSystem.readDir(toAbsolutePath(directory));
  const entries = await Promise.all(
    items.map(item => {
      const path = directory.path
        ? `${directory.path}/${item.name}`
        : item.name;
      const file = {root: directory.root, path};
      return item.isDirectory()
        ? listFiles(file)
        : [{file, name: item.name, sizeBytes: item.size}];
    }),
  );
  return entries.flat();
}

async function getSize(file: FileRef): Promise<number> {
  return (await FileSystem.stat(await getExistingPath(file))).size;
}

async function readHeader(
  file: FileRef,
  byteCount: number,
): Promise<Uint8Array> {
  // Android throws on reading an empty file.
  const length = Math.min(byteCount, await getSize(file));
  const text =
    length > 0
      ? await FileSystem.read(toAbsolutePath(file), length, 0, 'ascii')
      : '';
  // The library's `ascii` is Latin-1: one character per byte.
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

function getUri(file: FileRef): string {
  const segments = toAbsolutePath(file).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

export const nativeFiles: Files = {
  getFreeSpace,
  getSize,
  getUri,
  readHeader,
  list: listFiles,
  computeSha256: async file =>
    FileSystem.hash(await getExistingPath(file), 'sha256'),
  download: request =>
    writeAtomically(request.destination, path => downloadToPath(request, path)),
  exists: file => FileSystem.exists(toAbsolutePath(file)),
  move: (source, destination) =>
    moveIntoApp(toAbsolutePath(source), destination),
  remove: target => removePath(toAbsolutePath(target)),
  async copy(source, destination) {
    const sourcePath = await getExistingPath(source);
    await writeAtomically(destination, path =>
      FileSystem.copyFile(sourcePath, path).catch(throwWriteError),
    );
  },
  async createUploadPart(file, {fileName, mimeType}) {
    await assertPathExists(toAbsolutePath(file));
    return {uri: getUri(file), name: fileName, type: mimeType};
  },
};
