import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import type {Camera, ViewfinderProps} from '../../src/services/camera';
import {createObservableValue} from '../../src/services/observableValue';
import {addExifBlock} from '../../src/testing/jpegFiles';
import {getDeviceState, subscribeToDeviceState} from './deviceState';
import {writeBlob} from './fileStore';
import {encodeDrawing} from './imageEncoder';
import {drawJobSiteScene, type SceneView} from './jobSiteScene';

const CAPABILITIES = {hasFlash: true, minZoom: 0.5, maxZoom: 8};
const SENSOR_SIZE = {width: 1280, height: 960};
const PREVIEW_SIZE = {width: 600, height: 800};
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const shotCount = createObservableValue(0);

/** Stores the pixels sideways with an EXIF orientation, as a phone held upright does. */
async function renderPhoto(view: SceneView): Promise<Blob> {
  const blob = await encodeDrawing(
    SENSOR_SIZE,
    {type: 'image/jpeg', quality: 0.9},
    context => {
      context.translate(0, SENSOR_SIZE.height);
      context.rotate(-Math.PI / 2);
      drawJobSiteScene(context, SENSOR_SIZE.height, view);
    },
  );
  const jpeg = new Uint8Array(await blob.arrayBuffer());
  return new Blob([addExifBlock(jpeg, {orientation: 6})], {type: blob.type});
}

function Viewfinder({
  ref,
  isActive,
  zoom,
  isTorchOn,
  onStatusChange,
}: ViewfinderProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const {camera} = useSyncExternalStore(subscribeToDeviceState, getDeviceState);
  const shotIndex = useSyncExternalStore(shotCount.subscribe, shotCount.get);
  const isRunning =
    isActive && (camera === 'available' || camera === 'corrupting');

  useEffect(() => {
    if (camera !== 'available' && camera !== 'corrupting') {
      onStatusChange({state: camera});
    } else if (isActive) {
      onStatusChange({state: 'ready', capabilities: CAPABILITIES});
    } else {
      onStatusChange({state: 'starting'});
    }
  }, [camera, isActive, onStatusChange]);

  useEffect(() => {
    // A phone draws its preview outside the handler of the press.
    const frame = requestAnimationFrame(() => {
      const context = canvasRef.current?.getContext('2d');
      if (context) {
        drawJobSiteScene(context, PREVIEW_SIZE.width, {
          shotIndex,
          zoom,
          isLit: isTorchOn,
        });
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [isRunning, isTorchOn, shotIndex, zoom]);

  useImperativeHandle(ref, () => ({
    async capturePhoto(destination, flashMode) {
      const isLit = isTorchOn || flashMode === 'on';
      const view = {shotIndex: shotCount.get(), zoom, isLit};
      shotCount.set(view.shotIndex + 1);
      // A phone exposes and encodes outside the handler of the press.
      await new Promise(resolve => setTimeout(resolve));
      const photo = await renderPhoto(view);
      if (!canvasRef.current) {
        throw new Error('The camera was closed during the capture');
      }
      await writeBlob(
        destination,
        camera === 'corrupting' ? photo.slice(0, 16) : photo,
      );
    },
    focusAt() {},
  }));

  return (
    isRunning && (
      <canvas ref={canvasRef} {...PREVIEW_SIZE} style={CANVAS_STYLE} />
    )
  );
}

function hasPermission(): boolean {
  return getDeviceState().cameraPermission === 'granted';
}

export const cameraStandIn: Camera = {
  hasPermission,
  requestPermission: async () => hasPermission(),
  Viewfinder,
};
