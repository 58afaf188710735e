import {
  type CameraDevice,
  getCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import type {CameraCapabilities} from '../camera';

/** Digital zoom beyond this factor adds no detail. */
const MAX_USEFUL_ZOOM = 8;

export async function findBackCamera(): Promise<CameraDevice | undefined> {
  return getCameraDevice(await VisionCamera.createDeviceFactory(), 'back', {
    physicalDevices: ['ultra-wide-angle', 'wide-angle'],
  });
}

/**
 * Returns the native zoom factor of the main lens. iOS counts from the
 * ultra-wide lens; Android counts from the main one and lists no switch factors.
 */
export function getMainLensZoom(device: CameraDevice): number {
  const hasUltraWideLens = device.physicalDevices.some(
    lens => lens.type === 'ultra-wide-angle',
  );
  return hasUltraWideLens ? (device.zoomLensSwitchFactors[0] ?? 1) : 1;
}

export function getCapabilities(device: CameraDevice): CameraCapabilities {
  const mainLensZoom = getMainLensZoom(device);
  return {
    hasFlash: device.hasFlash,
    minZoom: device.minZoom / mainLensZoom,
    maxZoom: Math.min(device.maxZoom / mainLensZoom, MAX_USEFUL_ZOOM),
  };
}
