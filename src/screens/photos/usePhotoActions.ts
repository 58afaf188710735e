import {useTranslation} from 'react-i18next';
import {useScopeDraft} from '../../components/photos/usePhotos';
import {showToast, useErrorToast} from '../../components/ui';
import type {PhotoScope} from '../../database/media/tables';
import {deletePhotos, editPhotos} from '../../database/media/writes';
import {parseAnswerKey} from '../../forms/answerKeys';
import {useSession} from '../../session/hooks';

type Undo = () => Promise<unknown>;

interface PhotoActions {
  deleteWithUndo(photoIds: string[]): void;
  moveWithUndo(photoIds: string[], answerKey: string): void;
}

export function usePhotoActions(scope: PhotoScope): PhotoActions {
  const {t} = useTranslation();
  const session = useSession();
  const draft = useScopeDraft(scope);
  const showError = useErrorToast();

  function offerUndo(message: string, change: Promise<Undo>): void {
    change.then(
      undoChange =>
        showToast({message, onUndo: () => undoChange().catch(showError)}),
      showError,
    );
  }

  async function movePhotos(
    photoIds: string[],
    answerKey: string,
  ): Promise<Undo> {
    const origins = new Map(
      draft?.content.photos
        .filter(({id}) => photoIds.includes(id))
        .map(({id, fieldId, instanceId}) => [id, {fieldId, instanceId}]),
    );
    await editPhotos(session, scope, ({id}) =>
      origins.has(id) ? parseAnswerKey(answerKey) : null,
    );
    return () => editPhotos(session, scope, ({id}) => origins.get(id) ?? null);
  }

  return {
    deleteWithUndo: photoIds =>
      offerUndo(
        t('photos.deleted', {count: photoIds.length}),
        deletePhotos(session, scope, photoIds),
      ),
    moveWithUndo: (photoIds, answerKey) =>
      offerUndo(
        t('photos.moved', {count: photoIds.length}),
        movePhotos(photoIds, answerKey),
      ),
  };
}
