import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {observeConfirmedCount} from '../../database/media/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {Photo} from '../../types';
import {Pill} from '../ui';
import {listMissingPhotoIds} from './listMissingPhotoIds';

interface Props {
  photos: Photo[];
  receivedMediaIds: string[];
}

/** The sender knows of an arrival before the next pull reports it. */
function MissingPhotosPill({
  missingIds,
  total,
}: {
  missingIds: string[];
  total: number;
}): ReactNode {
  const {t} = useTranslation();
  const confirmedCount = useLiveQuery(observeConfirmedCount, missingIds) ?? 0;
  const sentCount = total - missingIds.length + confirmedCount;
  return (
    sentCount < total && (
      <Pill
        tone="amber"
        icon="cloudUpload"
        label={t('photos.progress', {sentCount, count: total})}
      />
    )
  );
}

/** Shows "12 of 30 photos" until all have reached the server. */
export function PhotoProgressPill({
  photos,
  receivedMediaIds,
}: Props): ReactNode {
  const missingIds = listMissingPhotoIds(photos, receivedMediaIds);
  return (
    missingIds.length > 0 && (
      <MissingPhotosPill missingIds={missingIds} total={photos.length} />
    )
  );
}
