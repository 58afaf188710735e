import type {ComponentType, Ref} from 'react';
import type {FileRef} from './files';

export type FlashMode = 'off' | 'auto' | 'on';

/** Zoom factors are relative to the main lens, so an ultra-wide lens is below 1. */
export interface CameraCapabilities {
  hasFlash: boolean;
  minZoom: number;
  maxZoom: number;
}

export type CameraFailure = 'missing' | 'busy' | 'failed';

export type CameraStatus =
  | {state: 'starting' | CameraFailure}
  | {state: 'ready'; capabilities: CameraCapabilities};

export interface ViewfinderHandle {
  /** Writes a JPEG, with its orientation in its EXIF block, and leaves no partial file. */
  capturePhoto(destination: FileRef, flashMode: FlashMode): Promise<void>;
  /** Focuses on a position given in the viewfinder's own coordinates. */
  focusAt(point: {x: number; y: number}): void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** False releases the camera. */
  isActive: boolean;
  zoom: number;
  isTorchOn: boolean;
  onStatusChange(status: CameraStatus): void;
  /** Reports the clockwise degrees that keep a control upright as the phone turns. */
  onRotationChange(degrees: number): void;
}

export interface Camera {
  hasPermission(): boolean;
  /** Shows the system prompt if it still can; resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The back camera's live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
