import {Q} from '@nozbe/watermelondb';
import type {Operation, VisitContent} from '../../types';
import type {Batch} from '../Batch';
import type {LocalDatabase} from '../LocalDatabase';
import {mediaFilesTable, uploadsTable} from './tables';
import type {MediaFile, Upload} from './tables';

export type UploadOutcome = Pick<
  MediaFile,
  'uploadState' | 'errorCode' | 'confirmedAt'
>;

export const PENDING_OUTCOME: UploadOutcome = {
  uploadState: 'pending',
  errorCode: null,
  confirmedAt: null,
};

export const IS_CONFIRMED = Q.where('uploadState', 'done');
export const IS_UNCONFIRMED = Q.where(
  'uploadState',
  Q.oneOf(['pending', 'failed']),
);

export function listMediaIds({photos, attachments}: VisitContent): string[] {
  return [...photos, ...attachments].map(file => file.id);
}

function findNamedMedia({type, payload, companyId}: Operation): {
  ownerId: string;
  mediaIds: string[];
} {
  switch (type) {
    case 'visit.submit':
      return {
        ownerId: payload.visitId,
        mediaIds: listMediaIds(payload.content),
      };
    case 'visit.edit':
      return {
        ownerId: payload.visitId,
        mediaIds: payload.changes.flatMap(({kind, value}) =>
          (kind === 'photo' || kind === 'attachment') && value ? value.id : [],
        ),
      };
    case 'followUp.addNote':
      return {
        ownerId: payload.followUpId,
        mediaIds: payload.photos.map(photo => photo.id),
      };
    case 'company.edit': {
      const {logoMediaId} = payload.changes;
      return {ownerId: companyId, mediaIds: logoMediaId ? [logoMediaId] : []};
    }
    default:
      return {ownerId: companyId, mediaIds: []};
  }
}

/** Queues each of this phone's files that `operation` names, in its own batch. */
export async function queueUploads(
  batch: Batch,
  operation: Operation,
): Promise<void> {
  const {ownerId, mediaIds} = findNamedMedia(operation);
  const files = await batch.database.fetchRowsById(mediaFilesTable, mediaIds);
  for (const mediaId of files.keys()) {
    batch.putRow(uploadsTable, {
      id: `${operation.id}.${mediaId}`,
      mediaId,
      operationId: operation.id,
      companyId: operation.companyId,
      ownerId,
    });
  }
}

/** Withdraws the uploads of an operation that is replaced or discarded. */
export function deleteUploads(
  batch: Batch,
  operationId: string,
): Promise<void> {
  return batch.deleteRows(uploadsTable, Q.where('operationId', operationId));
}

export function fetchUploads(
  database: LocalDatabase,
  files: MediaFile[],
): Promise<Upload[]> {
  const mediaIds = files.map(file => file.id);
  return database.fetchRows(
    uploadsTable,
    Q.where('mediaId', Q.oneOf(mediaIds)),
  );
}

/** Returns the files that match `clauses` and that no operation names. */
export async function fetchUnqueuedFiles(
  database: LocalDatabase,
  ...clauses: Q.Clause[]
): Promise<MediaFile[]> {
  const files = await database.fetchRows(
    mediaFilesTable,
    IS_UNCONFIRMED,
    ...clauses,
  );
  const uploads = await fetchUploads(database, files);
  const queuedIds = new Set(uploads.map(upload => upload.mediaId));
  return files.filter(file => !queuedIds.has(file.id));
}

export function buildFileIdClause(uploads: Upload[]): Q.Where {
  return Q.where('id', Q.oneOf(uploads.map(upload => upload.mediaId)));
}

export async function hasUnconfirmedUploads(
  database: LocalDatabase,
  operationId: string,
): Promise<boolean> {
  const uploads = await database.fetchRows(
    uploadsTable,
    Q.where('operationId', operationId),
  );
  const fileCount = await database.countRows(
    mediaFilesTable,
    buildFileIdClause(uploads),
    IS_UNCONFIRMED,
  );
  return fileCount > 0;
}

export function updateMediaFiles(
  database: LocalDatabase,
  clause: Q.Clause,
  changes: Partial<MediaFile>,
): Promise<void> {
  return database.writeBatch(async batch => {
    for (const file of await database.fetchRows(mediaFilesTable, clause)) {
      batch.putRow(mediaFilesTable, {...file, ...changes});
    }
  });
}
