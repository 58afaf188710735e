import {useMemo} from 'react';
import type {VisitDraft} from '../../database/drafts/table';
import {observeNotePhotos} from '../../database/media/queries';
import type {PhotoScope} from '../../database/media/tables';
import {buildAnswerKey} from '../../forms/answerKeys';
import {useDraft} from '../../hooks/useDraft';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {Photo} from '../../types';
import {getScopeAnswerKey} from './photoScope';

/** Returns the draft of `scope`, which is null for a note. */
export function useScopeDraft(
  scope: PhotoScope,
): VisitDraft | null | undefined {
  return useDraft('draftId' in scope ? scope.draftId : '');
}

/** Returns the photos of `scope` in order, or undefined while they load. */
export function usePhotos(scope: PhotoScope): Photo[] | undefined {
  const isNote = 'followUpId' in scope;
  const notePhotos = useLiveQuery(
    observeNotePhotos,
    isNote ? scope.followUpId : null,
  );
  const draftPhotos = useScopeDraft(scope)?.content.photos;
  const answerKey = getScopeAnswerKey(scope);
  const answerPhotos = useMemo(
    () =>
      draftPhotos?.filter(
        ({fieldId, instanceId}) =>
          answerKey === null ||
          buildAnswerKey(fieldId, instanceId) === answerKey,
      ),
    [answerKey, draftPhotos],
  );
  return isNote ? notePhotos : answerPhotos;
}
