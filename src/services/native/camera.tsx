import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera as CameraView,
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type {Camera, CameraStatus, ViewfinderProps} from '../camera';
import {findBackCamera, getCapabilities, getMainLensZoom} from './cameraDevice';
import {moveIntoApp, throwWriteError} from './files';

/** Android rejects a zoom, torch or focus request that a newer one replaces. */
function ignoreRejection(): void {}

function DeviceViewfinder({
  device,
  ref,
  isActive,
  zoom,
  isTorchOn,
  onStatusChange,
  onRotationChange,
}: ViewfinderProps & {device: CameraDevice}): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<'busy' | 'failed' | null>(null);
  const state: CameraStatus['state'] =
    failure ?? (isRunning ? 'ready' : 'starting');
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
    qualityPrioritization: device.supportsSpeedQualityPrioritization
      ? 'speed'
      : 'balanced',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto(destination, flashMode) {
      try {
        const {filePath} = await photoOutput.capturePhotoToFile(
          {flashMode, enableShutterSound: false},
          {},
        );
        await moveIntoApp(filePath, destination);
      } catch (error) {
        return throwWriteError(error);
      }
    },
    focusAt(point) {
      cameraRef.current?.focusTo(point).catch(ignoreRejection);
    },
  }));

  useEffect(() => {
    onStatusChange(
      state === 'ready'
        ? {state, capabilities: getCapabilities(device)}
        : {state},
    );
  }, [device, onStatusChange, state]);

  // As props, zoom and torch would report each replaced request to `onError`.
  useEffect(() => {
    if (state === 'ready') {
      cameraRef.current?.controller
        ?.setZoom(zoom * getMainLensZoom(device))
        .catch(ignoreRejection);
    }
  }, [device, state, zoom]);

  useEffect(() => {
    if (state === 'ready' && device.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreRejection);
    }
  }, [device, isTorchOn, state]);

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      orientationSource="device"
      onUIRotationChanged={onRotationChange}
      onStarted={() => {
        setIsRunning(true);
        setFailure(null);
      }}
      onStopped={() => setIsRunning(false)}
      onInterruptionStarted={reason => {
        if (reason !== 'video-device-not-available-in-background') {
          setFailure('busy');
        }
      }}
      onInterruptionEnded={() => setFailure(null)}
      onError={() => setFailure('failed')}
    />
  );
}

function Viewfinder(props: ViewfinderProps): ReactNode {
  const {onStatusChange} = props;
  const [device, setDevice] = useState<CameraDevice>();

  // `useCameraDevice` returns undefined both while loading and with no camera.
  useEffect(() => {
    findBackCamera().then(
      backCamera =>
        backCamera ? setDevice(backCamera) : onStatusChange({state: 'missing'}),
      () => onStatusChange({state: 'failed'}),
    );
  }, [onStatusChange]);

  return device && <DeviceViewfinder {...props} device={device} />;
}

export const nativeCamera: Camera = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Viewfinder,
};
