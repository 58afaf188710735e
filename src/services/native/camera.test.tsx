import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {getCameraDevice, usePhotoOutput} from 'react-native-vision-camera';
import type {ViewfinderHandle} from '../camera';
import {StorageFullError} from '../errors';
import {nativeCamera} from './camera';
import {nativeFiles} from './files';
import {CachesDirectoryPath, writeTestFile} from './testing/fakeFileSystem';

const mockController = {
  setZoom: jest.fn(async () => {}),
  setTorchMode: jest.fn(async () => {}),
};
const mockPhotoOutput = {capturePhotoToFile: jest.fn()};

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fakeFileSystem'),
);
jest.mock('react-native-vision-camera', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return {
    Camera({ref, ...props}: {ref: unknown}) {
      useImperativeHandle(ref, () => ({controller: mockController}));
      return <View testID="camera" {...props} />;
    },
    CommonResolutions: {},
    VisionCamera: {createDeviceFactory: async () => ({})},
    getCameraDevice: jest.fn(),
    usePhotoOutput: jest.fn(() => mockPhotoOutput),
  };
});

const ANDROID_DEVICE = {
  physicalDevices: [{type: 'ultra-wide-angle'}, {type: 'wide-angle'}],
  zoomLensSwitchFactors: [] as number[],
  minZoom: 0.5,
  maxZoom: 30,
  hasFlash: true,
  hasTorch: true,
  supportsSpeedQualityPrioritization: false,
};
const IOS_DEVICE = {...ANDROID_DEVICE, zoomLensSwitchFactors: [2], minZoom: 1};
const DESTINATION = {root: 'documents', path: 'captures/1.jpg'} as const;

async function renderViewfinder(device: object | undefined) {
  (getCameraDevice as jest.Mock).mockReturnValue(device);
  const ref = createRef<ViewfinderHandle>();
  const onStatusChange = jest.fn();
  await render(
    <nativeCamera.Viewfinder
      ref={ref}
      isActive
      zoom={1}
      isTorchOn={false}
      onStatusChange={onStatusChange}
      onRotationChange={jest.fn()}
    />,
  );
  return {ref, getStatus: () => onStatusChange.mock.lastCall?.[0]};
}

function emitCameraEvent(name: string, argument?: unknown) {
  return fireEvent(screen.getByTestId('camera'), name, argument);
}

it.each([
  ['Android', ANDROID_DEVICE, 1],
  ['iOS', IOS_DEVICE, 2],
])(
  'starts on the main lens on %s',
  async (_platform, device, expectedNativeZoom) => {
    const {getStatus} = await renderViewfinder(device);

    await emitCameraEvent('started');

    expect(mockController.setZoom).toHaveBeenLastCalledWith(expectedNativeZoom);
    expect(getStatus()).toEqual({
      state: 'ready',
      capabilities: {hasFlash: true, minZoom: 0.5, maxZoom: 8},
    });
  },
);

it('asks for JPEG, and not for a speed that the device lacks', async () => {
  await renderViewfinder(ANDROID_DEVICE);

  expect(usePhotoOutput).toHaveBeenLastCalledWith(
    expect.objectContaining({
      containerFormat: 'jpeg',
      qualityPrioritization: 'balanced',
    }),
  );
});

it('reports a phone without a back camera', async () => {
  const {getStatus} = await renderViewfinder(undefined);

  expect(getStatus()).toEqual({state: 'missing'});
});

it.each([
  ['interruptionStarted', 'video-device-in-use-by-another-client', 'busy'],
  ['interruptionStarted', 'unknown', 'busy'],
  [
    'interruptionStarted',
    'video-device-not-available-in-background',
    'starting',
  ],
  ['error', new Error('Encountered a fatal Camera error!'), 'failed'],
])('reports %s with %s as %s', async (eventName, argument, state) => {
  const {getStatus} = await renderViewfinder(IOS_DEVICE);

  await emitCameraEvent(eventName, argument);

  expect(getStatus()).toEqual({state});
});

it('is ready again when an interruption ends', async () => {
  const {getStatus} = await renderViewfinder(IOS_DEVICE);
  await emitCameraEvent('started');
  await emitCameraEvent('interruptionStarted', 'unknown');

  await emitCameraEvent('interruptionEnded');

  expect(getStatus().state).toBe('ready');
});

it('moves a capture out of the temporary directory', async () => {
  const filePath = `${CachesDirectoryPath}/VisionCamera_1.jpg`;
  writeTestFile(filePath, 'jpeg');
  mockPhotoOutput.capturePhotoToFile.mockResolvedValue({filePath});
  const {ref} = await renderViewfinder(ANDROID_DEVICE);

  await ref.current!.capturePhoto(DESTINATION, 'off');

  expect(await nativeFiles.exists(DESTINATION)).toBe(true);
});

it('reports full storage during a capture', async () => {
  mockPhotoOutput.capturePhotoToFile.mockRejectedValue(
    new Error('Error Domain=NSCocoaErrorDomain Code=640'),
  );
  const {ref} = await renderViewfinder(IOS_DEVICE);

  await expect(ref.current!.capturePhoto(DESTINATION, 'off')).rejects.toThrow(
    StorageFullError,
  );
});
