import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';
import type {DocumentPicker, DocumentRequest} from '../documents';
import {FileTooLargeError} from '../errors';
import type {FileRef} from '../files';
import {moveIntoApp, nativeFiles, throwWriteError} from './files';
import {getNativeErrorCode} from './nativeError';

const ANY_TEXT_TYPE = Platform.select({ios: 'public.text', default: 'text/*'});

const FILE_TYPES: Record<DocumentRequest['kind'], string[]> = {
  pdf: [types.pdf],
  // Mail apps often label a CSV file with the type of an `.xls` workbook.
  table: [types.xlsx, types.xls, ANY_TEXT_TYPE],
};

/** `IN_PROGRESS` answers the second tap of a double tap. */
const DISMISSAL_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

async function openPicker(
  kind: DocumentRequest['kind'],
): Promise<DocumentPickerResponse | null> {
  try {
    const [response] = await pick({mode: 'import', type: FILE_TYPES[kind]});
    return response;
  } catch (error) {
    if (DISMISSAL_CODES.includes(getNativeErrorCode(error))) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<FileRef> {
  const fileName = createUuid();
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return throwWriteError(new Error(copy.copyError));
  }
  const file: FileRef = {root: 'cache', path: `picked/${fileName}`};
  await moveIntoApp(copy.localUri, file);
  return file;
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument({kind, maxSizeBytes}) {
    const response = await openPicker(kind);
    if (response === null) {
      return null;
    }
    if (response.size !== null && response.size > maxSizeBytes) {
      throw new FileTooLargeError(response.size, maxSizeBytes);
    }
    const file = await copyToCache(response.uri);
    // A cloud provider may not know the size until the file is downloaded.
    const sizeBytes = await nativeFiles.getSize(file);
    if (sizeBytes > maxSizeBytes) {
      await nativeFiles.remove(file);
      throw new FileTooLargeError(sizeBytes, maxSizeBytes);
    }
    return {file, fileName: response.name ?? kind, sizeBytes};
  },
};
