import type {MediaKind} from '../../database/media/tables';
import type {FileRef} from '../../services';

export type MediaVariant = MediaKind | 'thumbnail';

/** `captures` holds shots until they are resized into `originals`. */
export type MediaDirectory = 'captures' | 'originals' | 'downloads';

const FILE_EXTENSIONS: Record<MediaVariant, string> = {
  photo: 'jpg',
  thumbnail: 'thumbnail.jpg',
  pdf: 'pdf',
  logo: 'png',
};

export function getUserDirectory(userId: string): FileRef {
  return {root: 'documents', path: `users/${userId}`};
}

export function getMediaDirectory(
  userId: string,
  directory: MediaDirectory,
): FileRef {
  const {root, path} = getUserDirectory(userId);
  return {root, path: `${path}/${directory}`};
}

export function getMediaFileName(
  mediaId: string,
  variant: MediaVariant,
): string {
  return `${mediaId}.${FILE_EXTENSIONS[variant]}`;
}

export function parseMediaId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}

export function getMediaFile(
  userId: string,
  directory: MediaDirectory,
  mediaId: string,
  variant: MediaVariant,
): FileRef {
  const {root, path} = getMediaDirectory(userId, directory);
  return {root, path: `${path}/${getMediaFileName(mediaId, variant)}`};
}
