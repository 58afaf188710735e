import {v4 as createUuid} from 'uuid';
import {mediaFilesTable} from '../../database/media/tables';
import type {MediaFile} from '../../database/media/tables';
import {PENDING_OUTCOME} from '../../database/media/uploads';
import {FileTooLargeError} from '../../services';
import type {FileRef} from '../../services';
import type {Attachment} from '../../types';
import {readImageMetadata} from './imageMetadata';
import {MAX_ATTACHMENT_BYTES} from './limits';
import type {MediaContext} from './mediaContext';
import {getMediaFile} from './mediaPaths';

/** PDF readers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_BYTES = 1024;
/** Keeps even an incompressible PNG under `MAX_PHOTO_BYTES`. */
const LOGO_DIMENSION = 640;

export type ImportedPdf = Pick<Attachment, 'id' | 'sha256' | 'sizeBytes'>;
type FileIdentity = Pick<MediaFile, 'id' | 'kind' | 'holderId'>;

export class UnsupportedFileError extends Error {
  override readonly name = 'UnsupportedFileError';
}

/** Returns the row for a file that is already in the `originals` directory. */
export async function describeOriginal(
  {userId, clock, services}: MediaContext,
  identity: FileIdentity,
): Promise<MediaFile> {
  const file = getMediaFile(userId, 'originals', identity.id, identity.kind);
  return {
    ...identity,
    ...PENDING_OUTCOME,
    notePhoto: null,
    sha256: await services.files.computeSha256(file),
    sizeBytes: await services.files.getSize(file),
    storedAt: clock.now(),
  };
}

export async function removeOriginal(
  {userId, services}: MediaContext,
  {id, kind}: Pick<MediaFile, 'id' | 'kind'>,
): Promise<void> {
  await services.files.remove(getMediaFile(userId, 'originals', id, kind));
  await services.files.remove(
    getMediaFile(userId, 'originals', id, 'thumbnail'),
  );
}

async function registerOriginal(
  context: MediaContext,
  identity: FileIdentity,
): Promise<MediaFile> {
  const file = await describeOriginal(context, identity);
  await context.database.writeBatch(batch =>
    batch.putRow(mediaFilesTable, file),
  );
  return file;
}

export async function importPdf(
  context: MediaContext,
  source: FileRef,
  draftId: string | null,
): Promise<ImportedPdf> {
  const {files} = context.services;
  const sizeBytes = await files.getSize(source);
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new FileTooLargeError(sizeBytes, MAX_ATTACHMENT_BYTES);
  }
  const header = await files.readHeader(source, PDF_HEADER_BYTES);
  if (!String.fromCharCode(...header).includes('%PDF-')) {
    throw new UnsupportedFileError(`${source.path} has no PDF signature`);
  }
  const id = createUuid();
  await files.move(
    source,
    getMediaFile(context.userId, 'originals', id, 'pdf'),
  );
  const {sha256} = await registerOriginal(context, {
    id,
    kind: 'pdf',
    holderId: draftId,
  });
  return {id, sha256, sizeBytes};
}

export async function importLogo(
  context: MediaContext,
  source: FileRef,
): Promise<string> {
  const {files, images} = context.services;
  const id = createUuid();
  const {orientation} = await readImageMetadata(files, source);
  await images.resizeImage({
    source,
    orientation,
    destination: getMediaFile(context.userId, 'originals', id, 'logo'),
    maxDimension: LOGO_DIMENSION,
    format: 'png',
    quality: 100,
  });
  await registerOriginal(context, {id, kind: 'logo', holderId: null});
  return id;
}
