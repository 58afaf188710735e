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
  override name = 'UnreadableImageError';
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
