import {useMemo} from 'react';
import type {ReactElement} from 'react';
import type {NoteTarget} from '../../database/media/tables';
import {EditablePhotoStrip} from './EditablePhotoStrip';
import {usePhotos} from './usePhotos';

/** The photos that will go with a follow-up's next note. It is empty until there is one. */
export function NotePhotoStrip({followUpId}: NoteTarget): ReactElement {
  const target = useMemo(() => ({followUpId}), [followUpId]);
  const photos = usePhotos(target) ?? [];
  return (
    <EditablePhotoStrip target={target} photos={photos} isHiddenWhenEmpty />
  );
}
