import type {FileRef} from './files';

export interface ImageSize {
  width: number;
  height: number;
}

export interface ResizeRequest {
  source: FileRef;
  /** The EXIF orientation of `source`, from 1 (upright) to 8. */
  orientation: number;
  destination: FileRef;
  /** The limit of the longer side, in pixels. */
  maxDimension: number;
  format: 'jpg' | 'png';
  /** From 0 to 100. */
  quality: number;
}

export interface Images {
  /**
   * Writes an upright copy without metadata and resolves with its size.
   * Rejects with `UnreadableImageError` when `source` cannot be decoded.
   */
  resizeImage(request: ResizeRequest): Promise<ImageSize>;
}

export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';
}

/** Scales `size` down, never up, until its longer side is at most `maxDimension`. */
export function limitImageSize(
  size: ImageSize,
  maxDimension: number,
): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Makes stored pixels upright: rotate clockwise, then mirror left to right. */
export interface OrientationTransform {
  degrees: number;
  isMirrored: boolean;
}

const TRANSFORMS_BY_ORIENTATION: Record<number, OrientationTransform> = {
  2: {degrees: 0, isMirrored: true},
  3: {degrees: 180, isMirrored: false},
  4: {degrees: 180, isMirrored: true},
  5: {degrees: 90, isMirrored: true},
  6: {degrees: 90, isMirrored: false},
  7: {degrees: 270, isMirrored: true},
  8: {degrees: 270, isMirrored: false},
};

export function getOrientationTransform(
  orientation: number,
): OrientationTransform {
  return (
    TRANSFORMS_BY_ORIENTATION[orientation] ?? {degrees: 0, isMirrored: false}
  );
}
