import type {Photo} from '../../types';

/** Returns the ids of the `photos` that have not reached the server. */
export function listMissingPhotoIds(
  photos: Photo[],
  receivedMediaIds: string[],
): string[] {
  const receivedIds = new Set(receivedMediaIds);
  return photos.map(({id}) => id).filter(id => !receivedIds.has(id));
}
