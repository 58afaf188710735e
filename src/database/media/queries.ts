import {Q} from '@nozbe/watermelondb';
import {of} from 'rxjs';
import type {Observable} from 'rxjs';
import type {ErrorCode, Photo} from '../../types';
import type {LocalDatabase} from '../LocalDatabase';
import {mediaFilesTable, uploadsTable} from './tables';
import type {MediaFile} from './tables';
import {
  buildFileIdClause,
  fetchUnqueuedFiles,
  fetchUploads,
  IS_CONFIRMED,
  IS_UNCONFIRMED,
} from './uploads';

export interface UploadProgress {
  photoCount: number;
  sentPhotoCount: number;
  /** Photos, PDFs and logos that the server has not confirmed. */
  remainingFileCount: number;
  remainingBytes: number;
  /** Why the server refused a file, if it refused one. */
  errorCode: ErrorCode | null;
}

/** Covers every file of the owners that still have one to send. */
export interface UploadSummary extends UploadProgress {
  /** By the id of a visit, follow-up or company. */
  byOwnerId: Map<string, UploadProgress>;
}

function computeProgress(files: MediaFile[]): UploadProgress {
  const photos = files.filter(file => file.kind === 'photo');
  const remainingFiles = files.filter(file => file.uploadState !== 'done');
  return {
    photoCount: photos.length,
    sentPhotoCount: photos.filter(file => file.uploadState === 'done').length,
    remainingFileCount: remainingFiles.length,
    remainingBytes: remainingFiles.reduce(
      (sum, file) => sum + file.sizeBytes,
      0,
    ),
    errorCode: files.find(file => file.errorCode)?.errorCode ?? null,
  };
}

export async function fetchUploadSummary(
  database: LocalDatabase,
): Promise<UploadSummary> {
  const remainingUploads = await fetchUploads(
    database,
    await database.fetchRows(mediaFilesTable, IS_UNCONFIRMED),
  );
  const filesByOwnerId = new Map<string, MediaFile[]>(
    remainingUploads.map(upload => [upload.ownerId, []]),
  );
  const uploads = await database.fetchRows(
    uploadsTable,
    Q.where('ownerId', Q.oneOf([...filesByOwnerId.keys()])),
  );
  const ownerIds = new Map(uploads.map(row => [row.mediaId, row.ownerId]));
  const files = await database.fetchRows(
    mediaFilesTable,
    buildFileIdClause(uploads),
  );
  for (const file of files) {
    filesByOwnerId.get(ownerIds.get(file.id) ?? '')?.push(file);
  }
  return {
    ...computeProgress(files),
    byOwnerId: new Map(
      Array.from(filesByOwnerId, ([ownerId, ownerFiles]) => [
        ownerId,
        computeProgress(ownerFiles),
      ]),
    ),
  };
}

export function observeUploadSummary(
  database: LocalDatabase,
): Observable<UploadSummary> {
  return database.observeResult([mediaFilesTable, uploadsTable], () =>
    fetchUploadSummary(database),
  );
}

/** Returns the photos taken for a follow-up's next note, oldest first. */
export async function fetchNotePhotos(
  database: LocalDatabase,
  followUpId: string,
): Promise<Photo[]> {
  const files = await fetchUnqueuedFiles(
    database,
    Q.where('holderId', followUpId),
    Q.sortBy('storedAt'),
  );
  return files.flatMap(file => file.notePhoto ?? []);
}

export function observeNotePhotos(
  database: LocalDatabase,
  followUpId: string | null,
): Observable<Photo[]> {
  if (followUpId === null) {
    return of([]);
  }
  return database.observeResult([mediaFilesTable, uploadsTable], () =>
    fetchNotePhotos(database, followUpId),
  );
}

/** Counts the files among `mediaIds` whose upload the server confirmed to this phone. */
export function observeConfirmedCount(
  database: LocalDatabase,
  mediaIds: string[],
): Observable<number> {
  return database.observeCount(
    mediaFilesTable,
    Q.where('id', Q.oneOf(mediaIds)),
    IS_CONFIRMED,
  );
}
