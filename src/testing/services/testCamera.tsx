import {useEffect, useImperativeHandle, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import type {
  CameraStatus,
  FlashMode,
  ViewfinderProps,
} from '../../services/camera';
import type {FileRef} from '../../services/files';
import {
  getOrientationTransform,
  type ResizeRequest,
  UnreadableImageError,
} from '../../services/images';
import {createObservableValue} from '../../services/observableValue';
import type {PhotoPickerResult} from '../../services/photoLibrary';
import {
  addExifBlock,
  createLabeledJpeg,
  readJpegLabel,
  TEST_JPEG_SIZE,
} from '../jpegFiles';
import type {TestDisk} from './testFiles';

/** Its photos are labeled `shot 1`, `shot 2` and so on, and are stored sideways. */
export function createTestCamera(disk: TestDisk) {
  const status = createObservableValue<CameraStatus>({
    state: 'ready',
    capabilities: {hasFlash: true, minZoom: 0.5, maxZoom: 8},
  });
  let shotCount = 0;
  const capturePhoto = jest.fn(
    async (destination: FileRef, _flashMode?: FlashMode) => {
      disk.assertFreeSpace();
      const jpeg = createLabeledJpeg(`shot ${++shotCount}`);
      disk.writeFile(destination, addExifBlock(jpeg, {orientation: 6}));
    },
  );

  function Viewfinder({ref, onStatusChange, ...props}: ViewfinderProps) {
    const currentStatus = useSyncExternalStore(status.subscribe, status.get);
    useEffect(
      () => onStatusChange(currentStatus),
      [currentStatus, onStatusChange],
    );
    useImperativeHandle(ref, () => ({capturePhoto, focusAt: () => {}}));
    return <View testID="viewfinder" {...props} />;
  }

  return {
    hasPermission: jest.fn(() => true),
    requestPermission: jest.fn(async () => true),
    Viewfinder,
    capturePhoto,
    setStatus: status.set,
  };
}

/** Both pickers are cancelled unless a test supplies a result. */
export function createTestPhotoLibrary() {
  const cancelPicker = async (): Promise<PhotoPickerResult> => ({
    status: 'picked',
    files: [],
  });
  return {
    pickPhotos: jest.fn((_maxCount: number) => cancelPicker()),
    openSystemCamera: jest.fn(cancelPicker),
  };
}

/** Reads only the files of `createLabeledJpeg`, and keeps their label. */
export function createTestImages(disk: TestDisk) {
  return {
    resizeImage: jest.fn(async (request: ResizeRequest) => {
      const label = readJpegLabel(disk.readFile(request.source));
      if (label === undefined) {
        throw new UnreadableImageError(`${request.source.path} has no label`);
      }
      disk.assertFreeSpace();
      disk.writeFile(request.destination, createLabeledJpeg(label));
      const {width, height} = TEST_JPEG_SIZE;
      const {degrees} = getOrientationTransform(request.orientation);
      return degrees % 180 ? {width: height, height: width} : {width, height};
    }),
  };
}
