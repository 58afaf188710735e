import type {FileRef} from '../../src/services';
import type {
  PhotoLibrary,
  PhotoPickerResult,
} from '../../src/services/photoLibrary';
import {getDeviceState} from './deviceState';
import {chooseFiles} from './fileChooser';
import {writeBlob} from './fileStore';

async function choosePhotos(maxCount: number): Promise<PhotoPickerResult> {
  const chosenFiles = await chooseFiles({
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  const files: FileRef[] = [];
  for (const chosenFile of chosenFiles.slice(0, maxCount)) {
    const file: FileRef = {
      root: 'cache',
      path: `picked/${crypto.randomUUID()}`,
    };
    await writeBlob(file, new Blob([await chosenFile.arrayBuffer()]));
    files.push(file);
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
