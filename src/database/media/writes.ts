import {Q} from '@nozbe/watermelondb';
import type {Photo, VisitPhoto} from '../../types';
import type {BatchExtension} from '../Batch';
import {updateDraft} from '../drafts/writes';
import type {WriteContext} from '../writeContext';
import {mediaFilesTable} from './tables';
import type {PhotoScope} from './tables';
import {fetchUnqueuedFiles, updateMediaFiles} from './uploads';

export type PhotoChanges = Partial<
  Pick<
    VisitPhoto,
    'caption' | 'markup' | 'lat' | 'lng' | 'fieldId' | 'instanceId'
  >
>;

/** Resolves with false when the draft no longer exists. */
export function updateDraftPhotos(
  context: WriteContext,
  draftId: string,
  updatePhotos: (photos: VisitPhoto[]) => VisitPhoto[],
  extendBatch?: BatchExtension,
): Promise<boolean> {
  return updateDraft(
    context,
    draftId,
    ({content}) => ({
      content: {...content, photos: updatePhotos(content.photos)},
    }),
    extendBatch,
  );
}

/** Applies `getChanges` to each photo of a draft or note; null leaves one as it is. */
export async function editPhotos(
  context: WriteContext,
  scope: PhotoScope,
  getChanges: (photo: Photo) => PhotoChanges | null,
): Promise<void> {
  function applyChanges<Item extends Photo>(photo: Item): Item {
    const changes = getChanges(photo);
    return changes ? {...photo, ...changes} : photo;
  }

  if ('draftId' in scope) {
    await updateDraftPhotos(context, scope.draftId, photos =>
      photos.map(applyChanges),
    );
    return;
  }
  await context.database.writeBatch(async batch => {
    const files = await fetchUnqueuedFiles(
      batch.database,
      Q.where('holderId', scope.followUpId),
    );
    for (const file of files) {
      batch.putRow(mediaFilesTable, {
        ...file,
        notePhoto: file.notePhoto && applyChanges(file.notePhoto),
      });
    }
  });
}

export function editPhoto(
  context: WriteContext,
  scope: PhotoScope,
  photoId: string,
  changes: PhotoChanges,
): Promise<void> {
  return editPhotos(context, scope, ({id}) =>
    id === photoId ? changes : null,
  );
}

/** Resolves with a function that puts the photos back. Their files stay until then. */
export async function deletePhotos(
  context: WriteContext,
  scope: PhotoScope,
  photoIds: string[],
): Promise<() => Promise<unknown>> {
  if ('followUpId' in scope) {
    const setHolder = (holderId: string | null): Promise<void> =>
      updateMediaFiles(context.database, Q.where('id', Q.oneOf(photoIds)), {
        holderId,
      });
    await setHolder(null);
    return () => setHolder(scope.followUpId);
  }

  let deletedEntries: [number, VisitPhoto][] = [];
  await updateDraftPhotos(context, scope.draftId, photos => {
    deletedEntries = [...photos.entries()].filter(([, {id}]) =>
      photoIds.includes(id),
    );
    return photos.filter(({id}) => !photoIds.includes(id));
  });
  return () =>
    updateDraftPhotos(context, scope.draftId, photos => {
      const restoredPhotos = photos.filter(({id}) => !photoIds.includes(id));
      deletedEntries.forEach(([index, photo]) =>
        restoredPhotos.splice(index, 0, photo),
      );
      return restoredPhotos;
    });
}
