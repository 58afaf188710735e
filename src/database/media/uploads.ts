import {type Database, Q, type Query} from '@nozbe/watermelondb';
import type {Operation} from '../../types';
import {MediaFile, MediaUpload, type UploadState} from './models';

interface MediaReference {
  mediaId: string;
  ownerId: string;
}

function toReferences(
  ownerId: string,
  files: {id: string}[],
): MediaReference[] {
  return files.map(file => ({mediaId: file.id, ownerId}));
}

function listMediaReferences({
  type,
  payload,
  companyId,
}: Operation): MediaReference[] {
  switch (type) {
    case 'visit.submit':
      return toReferences(payload.visitId, [
        ...payload.content.photos,
        ...payload.content.attachments,
      ]);
    case 'visit.edit':
      return toReferences(
        payload.visitId,
        payload.changes.flatMap(({kind, value}) =>
          (kind === 'photo' || kind === 'attachment') && value ? [value] : [],
        ),
      );
    case 'followUp.addNote':
      return toReferences(payload.followUpId, payload.photos);
    case 'company.edit': {
      const mediaId = payload.changes.logoMediaId;
      return mediaId ? [{mediaId, ownerId: companyId}] : [];
    }
    default:
      return [];
  }
}

/** Returns the rows to write in the same batch as `operation`. */
export function prepareUploads(
  database: Database,
  operation: Operation,
): MediaUpload[] {
  return listMediaReferences(operation).map(({mediaId, ownerId}) =>
    database.get<MediaUpload>(MediaUpload.table).prepareCreate(upload => {
      upload.mediaId = mediaId;
      upload.ownerId = ownerId;
      upload.operationId = operation.id;
    }),
  );
}

/** Returns the rows to destroy with an operation that is replaced or discarded. */
export function findUploads(
  database: Database,
  operationId: string,
): Promise<MediaUpload[]> {
  return queryUploads(database, Q.where('operation_id', operationId)).fetch();
}

export function queryUploads(
  database: Database,
  ...clauses: Q.Clause[]
): Query<MediaUpload> {
  return database.get<MediaUpload>(MediaUpload.table).query(clauses);
}

export function queryMediaFiles(
  database: Database,
  ...clauses: Q.Clause[]
): Query<MediaFile> {
  return database.get<MediaFile>(MediaFile.table).query(clauses);
}

/** Queries the files in `states` that an operation names, oldest first. */
export function queryQueuedFiles(
  database: Database,
  states: UploadState[],
): Query<MediaFile> {
  return queryMediaFiles(
    database,
    Q.where('upload_state', Q.oneOf(states)),
    Q.on(MediaUpload.table, 'operation_id', Q.notEq(null)),
    Q.sortBy('stored_at'),
  );
}

export type UploadOutcome = Pick<
  MediaFile,
  'uploadState' | 'errorCode' | 'confirmedAt'
>;

export function saveUploadOutcome(
  query: Query<MediaFile>,
  outcome: UploadOutcome,
): Promise<void> {
  const {database} = query.collection;
  return database.write(async () => {
    const files = await query.fetch();
    await database.batch(
      files.map(file => file.prepareUpdate(() => Object.assign(file, outcome))),
    );
  });
}
