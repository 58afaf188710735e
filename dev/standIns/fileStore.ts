import {FileNotFoundError, StorageFullError} from '../../src/services/errors';
import type {FileEntry, FileRef, FileRoot} from '../../src/services/files';
import {getDeviceState} from './deviceState';

const CACHE_NAME = 'preview.files';

interface StoredFile {
  file: FileRef;
  blob: Blob;
  objectUrl: string;
}

/** Mirrors Cache Storage, because `Files.getUri` is synchronous. */
const storedFiles = new Map<string, StoredFile>();

function getCacheKey({root, path}: FileRef): string {
  return `/file?${new URLSearchParams({root, path})}`;
}

function indexFile({root, path}: FileRef, blob: Blob): void {
  const file = {root, path};
  const objectUrl = URL.createObjectURL(blob);
  storedFiles.set(getCacheKey(file), {file, blob, objectUrl});
}

function isAtOrUnder(file: FileRef, target: FileRef): boolean {
  return (
    file.root === target.root &&
    (target.path === '' || `${file.path}/`.startsWith(`${target.path}/`))
  );
}

/** Must resolve before any other function of this module is called. */
export async function loadFileStore(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  await Promise.all(
    requests.map(async request => {
      const parameters = new URL(request.url).searchParams;
      const root = parameters.get('root') as FileRoot;
      const response = await cache.match(request);
      if (response) {
        indexFile(
          {root, path: parameters.get('path') ?? ''},
          await response.blob(),
        );
      }
    }),
  );
}

export function findObjectUrl(file: FileRef): string | undefined {
  return storedFiles.get(getCacheKey(file))?.objectUrl;
}

export async function readBlob(file: FileRef): Promise<Blob> {
  const storedFile = storedFiles.get(getCacheKey(file));
  if (!storedFile) {
    throw new FileNotFoundError(file.path);
  }
  return storedFile.blob;
}

async function storeBlob(file: FileRef, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(file), new Response(blob));
  indexFile(file, blob);
}

export async function writeBlob(file: FileRef, blob: Blob): Promise<void> {
  if (getDeviceState().isStorageFull) {
    throw new StorageFullError();
  }
  await storeBlob(file, blob);
}

/** Succeeds when storage is full, as a rename does. */
export async function moveBlob(
  source: FileRef,
  destination: FileRef,
): Promise<void> {
  await storeBlob(destination, await readBlob(source));
  await removeBlobs(source);
}

export function listBlobs(target: FileRef): FileEntry[] {
  return [...storedFiles.values()]
    .filter(({file}) => isAtOrUnder(file, target))
    .map(({file, blob}) => ({
      file,
      name: file.path.slice(file.path.lastIndexOf('/') + 1),
      sizeBytes: blob.size,
    }));
}

export async function removeBlobs(target: FileRef): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const {file} of listBlobs(target)) {
    await cache.delete(getCacheKey(file));
    URL.revokeObjectURL(findObjectUrl(file) ?? '');
    storedFiles.delete(getCacheKey(file));
  }
}
