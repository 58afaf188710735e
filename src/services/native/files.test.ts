import fs from 'node:fs';
import {DownloadError, FileNotFoundError, StorageFullError} from '../errors';
import type {FileRef} from '../files';
import {moveIntoApp, nativeFiles, toAbsolutePath} from './files';
import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  getFSInfo,
  writeTestFile,
} from './testing/fakeFileSystem';
import {createNativeError} from './testing/nativeErrors';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fakeFileSystem'),
);

const source: FileRef = {root: 'cache', path: 'source.jpg'};
const destination: FileRef = {root: 'documents', path: 'user/photos/1.jpg'};
const request = {
  url: 'https://ronda.test/media/1',
  headers: {Authorization: 'Bearer token'},
  destination,
};

function readText(file: FileRef) {
  return fs.readFileSync(toAbsolutePath(file), 'utf8');
}

function mockDownload(body: string, getResult: () => Promise<unknown>) {
  downloadFile.mockImplementation(({toFile}) => {
    writeTestFile(toFile, body);
    return {promise: getResult()};
  });
}

describe('move', () => {
  it('replaces an existing destination', async () => {
    writeTestFile(toAbsolutePath(source), 'new');
    writeTestFile(toAbsolutePath(destination), 'old');

    await nativeFiles.move(source, destination);

    expect(readText(destination)).toBe('new');
  });

  it('keeps the destination when the source is missing', async () => {
    writeTestFile(toAbsolutePath(destination), 'old');

    await expect(nativeFiles.move(source, destination)).rejects.toThrow(
      FileNotFoundError,
    );

    expect(readText(destination)).toBe('old');
  });

  it('keeps a file that is moved onto itself', async () => {
    writeTestFile(toAbsolutePath(source), 'photo');

    await nativeFiles.move(source, source);

    expect(readText(source)).toBe('photo');
  });

  it.each(['file://', 'file:'])(
    'decodes a URI that starts with %s',
    async prefix => {
      writeTestFile(`${CachesDirectoryPath}/Peña 1.jpg`, 'photo');

      await moveIntoApp(
        `${prefix}${CachesDirectoryPath}/Pe%C3%B1a%201.jpg`,
        destination,
      );

      expect(readText(destination)).toBe('photo');
    },
  );
});

describe('copy', () => {
  beforeEach(() => writeTestFile(toAbsolutePath(source), 'photo'));

  it.each([
    ['RNFS', 'write failed: ENOSPC (No space left on device)'],
    ['NSCocoaErrorDomain:640', 'No hay espacio suficiente.'],
    ['NSPOSIXErrorDomain:28', 'No se pudo completar la operación.'],
  ])('reports code %s as full storage', async (code, message) => {
    copyFile.mockRejectedValue(createNativeError(code, message));

    await expect(nativeFiles.copy(source, destination)).rejects.toThrow(
      StorageFullError,
    );
  });

  it('reports any failure as full storage when no space is left', async () => {
    copyFile.mockRejectedValue(createNativeError('ENOENT'));
    getFSInfo.mockResolvedValue({freeSpace: 4096});

    await expect(nativeFiles.copy(source, destination)).rejects.toThrow(
      StorageFullError,
    );
  });

  it('passes on any other failure', async () => {
    const error = createNativeError('NSCocoaErrorDomain:513');
    copyFile.mockRejectedValue(error);

    await expect(nativeFiles.copy(source, destination)).rejects.toBe(error);
  });
});

describe('download', () => {
  it('stores the response to a request with the given headers', async () => {
    mockDownload('photo', async () => ({statusCode: 200}));

    await nativeFiles.download(request);

    expect(downloadFile.mock.lastCall[0].headers).toEqual(request.headers);
    expect(readText(destination)).toBe('photo');
  });

  it('rejects with the status of a refusal', async () => {
    mockDownload('{}', async () => ({statusCode: 404}));

    await expect(nativeFiles.download(request)).rejects.toMatchObject({
      statusCode: 404,
    });
  });

  it('leaves no partial file after a lost connection', async () => {
    mockDownload('pho', () => Promise.reject(createNativeError('RNFS')));

    await expect(nativeFiles.download(request)).rejects.toThrow(DownloadError);

    expect(await nativeFiles.exists(destination)).toBe(false);
    expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  it('rejects when iOS offers to resume instead of settling', async () => {
    downloadFile.mockImplementation(({resumable}) => ({
      promise: new Promise(() => resumable()),
    }));

    await expect(nativeFiles.download(request)).rejects.toMatchObject({
      statusCode: null,
    });
  });

  it('tells full storage from a lost connection', async () => {
    mockDownload('pho', () =>
      Promise.reject(createNativeError('NSPOSIXErrorDomain:28')),
    );

    await expect(nativeFiles.download(request)).rejects.toThrow(
      StorageFullError,
    );
  });
});

describe('reading', () => {
  it('returns header bytes above 127 unchanged', async () => {
    writeTestFile(
      toAbsolutePath(source),
      Uint8Array.of(0xff, 0xd8, 0x00, 0xe1),
    );

    expect([...(await nativeFiles.readHeader(source, 3))]).toEqual([
      0xff, 0xd8, 0x00,
    ]);
  });

  it('returns an empty header for an empty file', async () => {
    writeTestFile(toAbsolutePath(source), '');

    expect(await nativeFiles.readHeader(source, 5)).toHaveLength(0);
  });

  it('lists nested files by relative path', async () => {
    writeTestFile(toAbsolutePath(destination), 'photo');

    expect(await nativeFiles.list({root: 'documents', path: 'user'})).toEqual([
      {file: destination, name: '1.jpg', sizeBytes: 5},
    ]);
  });

  it('lists a missing directory as empty', async () => {
    expect(await nativeFiles.list({root: 'cache', path: 'user'})).toEqual([]);
  });

  it('refuses to upload a missing file', async () => {
    const metadata = {fileName: '1.jpg', mimeType: 'image/jpeg'};

    await expect(
      nativeFiles.createUploadPart(source, metadata),
    ).rejects.toThrow(FileNotFoundError);
  });
});
