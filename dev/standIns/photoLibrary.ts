import type {FileRef} from '../../src/services';
import type {
  PhotoLibrary,
  PhotoPickerResult,
} from '../../src/services/photoLibrary';
import {getDeviceState} from './deviceState';
import {chooseFiles, copyToCache} from './fileChooser';

async function choosePhotos(maxCount: number): Promise<PhotoPickerResult> {
  const chosenFiles = await chooseFiles({
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  const files: FileRef[] = [];
  for (const chosenFile of chosenFiles.slice(0, maxCount)) {
    files.push(await copyToCache(chosenFile));
  }
  return {status: 'picked', files};
}

export const photoLibraryStandIn: PhotoLibrary = {
  async pickPhotos(maxCount) {
    return getDeviceState().photoLibraryPermission === 'granted'
      ? choosePhotos(maxCount)
      : {status: 'denied'};
  },

  async openSystemCamera() {
    return getDeviceState().camera === 'missing'
      ? {status: 'missing'}
      : choosePhotos(1);
  },
};
