import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {FileTooLargeError, StorageFullError} from '../errors';
import {nativeDocumentPicker} from './documentPicker';
import {nativeFiles} from './files';
import {CachesDirectoryPath, writeTestFile} from './testing/fakeFileSystem';
import {createNativeError} from './testing/nativeErrors';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fakeFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    OPERATION_CANCELED: 'OPERATION_CANCELED',
  },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const sourceUri = 'content://documents/1';

function pickPdf(maxSizeBytes = 100) {
  return nativeDocumentPicker.pickDocument({kind: 'pdf', maxSizeBytes});
}

function mockPickedFile(content: string, reportedSize: number | null) {
  (pick as jest.Mock).mockResolvedValue([
    {uri: sourceUri, name: 'Plan.pdf', size: reportedSize},
  ]);
  jest
    .mocked(keepLocalCopy)
    .mockClear()
    .mockImplementation(async () => {
      writeTestFile(`${CachesDirectoryPath}/copy`, content);
      return [
        {
          status: 'success',
          sourceUri,
          localUri: `file://${CachesDirectoryPath}/copy`,
        },
      ];
    });
}

it('returns a local copy with its original name', async () => {
  mockPickedFile('%PDF', 4);

  expect(await pickPdf()).toMatchObject({
    file: {root: 'cache'},
    fileName: 'Plan.pdf',
    sizeBytes: 4,
  });
});

it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'returns null for code %s',
  async code => {
    jest.mocked(pick).mockRejectedValue(createNativeError(code));

    expect(await pickPdf()).toBeNull();
  },
);

it('passes on any other failure of the picker', async () => {
  jest.mocked(pick).mockRejectedValue(createNativeError('NULL_PRESENTER'));

  await expect(pickPdf()).rejects.toThrow('NULL_PRESENTER');
});

it('refuses an oversized file without copying it', async () => {
  mockPickedFile('%PDF', 4);

  await expect(pickPdf(3)).rejects.toThrow(FileTooLargeError);

  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('removes an oversized file whose size was not reported', async () => {
  mockPickedFile('%PDF', null);

  await expect(pickPdf(3)).rejects.toThrow(FileTooLargeError);

  expect(await nativeFiles.list({root: 'cache', path: ''})).toEqual([]);
});

it('reports a copy that ran out of space as full storage', async () => {
  mockPickedFile('%PDF', 4);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'error', sourceUri, copyError: 'write failed: ENOSPC'},
    ]);

  await expect(pickPdf()).rejects.toThrow(StorageFullError);
});
