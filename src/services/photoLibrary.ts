import type {FileRef} from './files';

export type PhotoPickerFailure = 'denied' | 'missing' | 'failed';

export type PhotoPickerResult =
  /** `files` holds copies in the cache, EXIF included, and is empty after Cancel. */
  {status: 'picked'; files: FileRef[]} | {status: PhotoPickerFailure};

export interface PhotoLibrary {
  pickPhotos(maxCount: number): Promise<PhotoPickerResult>;
  /** Takes one photo with the system's camera app. */
  openSystemCamera(): Promise<PhotoPickerResult>;
}
