import type {Batch} from '../../database/Batch';
import {capturesTable, mediaFilesTable} from '../../database/media/tables';
import type {Capture} from '../../database/media/tables';
import {updateDraftPhotos} from '../../database/media/writes';
import type {FileRef} from '../../services';
import {FileTooLargeError} from '../../services';
import type {ImageSize, ResizeRequest} from '../../services/images';
import type {Photo} from '../../types';
import {readImageMetadata} from './imageMetadata';
import {MAX_PHOTO_BYTES} from './limits';
import type {MediaContext} from './mediaContext';
import {getMediaFile} from './mediaPaths';
import {describeOriginal, removeOriginal} from './originals';

/** Tried in order until the file fits `MAX_PHOTO_BYTES`. */
const PHOTO_ENCODINGS = [
  {maxDimension: 2048, quality: 75},
  {maxDimension: 1600, quality: 60},
  {maxDimension: 1024, quality: 50},
];
const THUMBNAIL_ENCODING = {maxDimension: 480, quality: 70};

async function encodePhoto(
  {services}: MediaContext,
  request: Pick<ResizeRequest, 'source' | 'orientation' | 'destination'>,
): Promise<ImageSize> {
  let sizeBytes = 0;
  for (const encoding of PHOTO_ENCODINGS) {
    const size = await services.images.resizeImage({
      ...request,
      ...encoding,
      format: 'jpg',
    });
    sizeBytes = await services.files.getSize(request.destination);
    if (sizeBytes <= MAX_PHOTO_BYTES) {
      return size;
    }
  }
  throw new FileTooLargeError(sizeBytes, MAX_PHOTO_BYTES);
}

/**
 * Turns the file `source` into an upright photo with a thumbnail, then replaces
 * `capture` with that photo in one transaction. It is safe to repeat.
 */
export async function processCapture(
  context: MediaContext,
  capture: Capture,
  source: FileRef,
): Promise<void> {
  const {userId, database, services} = context;
  const {id, holderId, target, details} = capture;
  const {orientation, takenAt, lat, lng} = await readImageMetadata(
    services.files,
    source,
  );
  const destination = getMediaFile(userId, 'originals', id, 'photo');
  const size = await encodePhoto(context, {source, orientation, destination});
  await services.images.resizeImage({
    ...THUMBNAIL_ENCODING,
    source: destination,
    orientation: 1,
    destination: getMediaFile(userId, 'originals', id, 'thumbnail'),
    format: 'jpg',
  });

  const file = await describeOriginal(context, {id, kind: 'photo', holderId});
  const photo: Photo = {
    id,
    sha256: file.sha256,
    sizeBytes: file.sizeBytes,
    ...size,
    ...details,
    ...(details.source === 'library' && {
      takenAt: takenAt ?? details.takenAt,
      lat,
      lng,
    }),
    caption: '',
    markup: [],
  };
  function replaceCapture(batch: Batch): void {
    const notePhoto = 'followUpId' in target ? photo : null;
    batch.putRow(mediaFilesTable, {
      ...file,
      notePhoto,
      storedAt: capture.sequence,
    });
    batch.deleteRow(capturesTable, id);
  }

  if ('followUpId' in target) {
    return database.writeBatch(replaceCapture);
  }
  const {draftId, fieldId, instanceId} = target;
  const hasDraft = await updateDraftPhotos(
    context,
    draftId,
    photos => [
      ...photos.filter(other => other.id !== id),
      {...photo, fieldId, instanceId},
    ],
    replaceCapture,
  );
  if (!hasDraft) {
    await removeOriginal(context, file);
  }
}
