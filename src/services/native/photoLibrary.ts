import {
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {v4 as createUuid} from 'uuid';
import type {FileRef} from '../files';
import type {
  PhotoLibrary,
  PhotoPickerFailure,
  PhotoPickerResult,
} from '../photoLibrary';
import {moveIntoApp} from './files';

/** Android's picker crashes the app on a limit above `MediaStore.getPickImagesMaxLimit()`. */
const MAX_SELECTION_COUNT = 100;

const FAILURES_BY_CODE: Record<ErrorCode, PhotoPickerFailure> = {
  permission: 'denied',
  camera_unavailable: 'missing',
  others: 'failed',
};

async function toPickerResult({
  errorCode,
  assets = [],
}: ImagePickerResponse): Promise<PhotoPickerResult> {
  if (errorCode) {
    return {status: FAILURES_BY_CODE[errorCode]};
  }
  const files: FileRef[] = [];
  for (const uri of assets.flatMap(asset => asset.uri ?? [])) {
    const file: FileRef = {root: 'cache', path: `picked/${createUuid()}`};
    await moveIntoApp(uri, file);
    files.push(file);
  }
  return {status: 'picked', files};
}

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    // Any size, quality or format option re-encodes the file without its time and position.
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      assetRepresentationMode: 'current',
    });
    return toPickerResult(response);
  },

  async openSystemCamera() {
    return toPickerResult(await launchCamera({mediaType: 'photo'}));
  },
};
