import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {FileNotFoundError, StorageFullError} from '../../services';
import type {DownloadRequest, FileRef, Files} from '../../services';

const FREE_SPACE_BYTES = 8 * 1024 ** 3;

/** Supplies the body of a download. */
export type FetchDownload = (
  request: DownloadRequest,
) => Promise<string | Uint8Array>;

/** Real files under `directory`, and the controls that a test needs over them. */
export function createTestFiles(
  directory: string,
  fetchDownload: FetchDownload,
) {
  let isStorageFull = false;

  function getAbsolutePath(file: FileRef) {
    return path.join(directory, file.root, file.path);
  }

  function readFile(file: FileRef) {
    if (!fs.existsSync(getAbsolutePath(file))) {
      throw new FileNotFoundError(file.path);
    }
    return fs.readFileSync(getAbsolutePath(file));
  }

  function writeFile(file: FileRef, content: string | Uint8Array) {
    fs.mkdirSync(path.dirname(getAbsolutePath(file)), {recursive: true});
    fs.writeFileSync(getAbsolutePath(file), content);
  }

  function assertFreeSpace() {
    if (isStorageFull) {
      throw new StorageFullError();
    }
  }

  function listFiles(parent: FileRef) {
    if (!fs.existsSync(getAbsolutePath(parent))) {
      return [];
    }
    return fs
      .readdirSync(getAbsolutePath(parent), {recursive: true, encoding: 'utf8'})
      .flatMap(relativePath => {
        const file = {...parent, path: path.join(parent.path, relativePath)};
        const stats = fs.statSync(getAbsolutePath(file));
        return stats.isFile()
          ? {file, name: path.basename(file.path), sizeBytes: stats.size}
          : [];
      });
  }

  const files: Files = {
    async move(source, destination) {
      writeFile(destination, readFile(source));
      fs.rmSync(getAbsolutePath(source));
    },
    async copy(source, destination) {
      assertFreeSpace();
      writeFile(destination, readFile(source));
    },
    async download(request) {
      const content = await fetchDownload(request);
      assertFreeSpace();
      writeFile(request.destination, content);
    },
    async createUploadPart(file, {fileName, mimeType}) {
      return new File([readFile(file)], fileName, {type: mimeType});
    },
    remove: async target =>
      fs.rmSync(getAbsolutePath(target), {recursive: true, force: true}),
    exists: async file => fs.existsSync(getAbsolutePath(file)),
    getSize: async file => readFile(file).length,
    computeSha256: async file =>
      createHash('sha256').update(readFile(file)).digest('hex'),
    readHeader: async (file, byteCount) =>
      Uint8Array.from(readFile(file).subarray(0, byteCount)),
    list: async parent => listFiles(parent),
    getFreeSpace: async () => (isStorageFull ? 0 : FREE_SPACE_BYTES),
    getUri: file => `file://${getAbsolutePath(file)}`,
  };

  return {
    files,
    disk: {
      directory,
      assertFreeSpace,
      getAbsolutePath,
      readFile,
      writeFile,
      setStorageFull(isFull: boolean) {
        isStorageFull = isFull;
      },
    },
  };
}

export type TestDisk = ReturnType<typeof createTestFiles>['disk'];
