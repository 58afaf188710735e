import {useMemo} from 'react';
import type {ReactElement} from 'react';
import type {AnswerTarget} from '../../database/media/tables';
import type {Photo} from '../../types';
import {EditablePhotoStrip} from './EditablePhotoStrip';

interface Props extends AnswerTarget {
  /** The photos of this answer. */
  photos: Photo[];
}

export function DraftPhotoStrip({
  draftId,
  fieldId,
  instanceId,
  photos,
}: Props): ReactElement {
  const target = useMemo(
    () => ({draftId, fieldId, instanceId}),
    [draftId, fieldId, instanceId],
  );
  return <EditablePhotoStrip target={target} photos={photos} />;
}
