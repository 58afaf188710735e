import {Q} from '@nozbe/watermelondb';
import {combineLatest, concatMap, map, type Observable} from 'rxjs';
import type {ErrorCode} from '../../types';
import type {LocalDatabase} from '../LocalDatabase';
import {
  observeUploadSummary,
  type UploadProgress,
  type UploadSummary,
} from '../media/queries';
import {getTarget} from '../syncOps/operationLinks';
import {observeUnsentOperations} from '../syncOps/queries';
import {IS_SENT, type SyncOp, syncOpsTable} from '../syncOps/table';
import {visitsTable} from '../visits/table';

/** An unsent operation, or a record of which only files remain to be sent. */
export interface SyncEntry {
  key: string;
  recordId: string;
  isVisit: boolean;
  syncOp: SyncOp | null;
  upload: UploadProgress | null;
  /** Why the server refused the operation or one of the files. */
  errorCode: ErrorCode | null;
}

/** Everything on this phone that the server lacks, in all of the user's companies. */
export interface SyncOverview {
  pendingEntries: SyncEntry[];
  failedEntries: SyncEntry[];
  uploads: UploadProgress;
}

function listEntries(
  syncOps: SyncOp[],
  uploads: UploadSummary,
  uploadingVisitIds: string[],
): SyncEntry[] {
  const unlistedUploads = new Map(uploads.byOwnerId);
  const operationEntries = syncOps.map((syncOp): SyncEntry => {
    const recordId = getTarget(syncOp.operation).id;
    const upload = unlistedUploads.get(recordId) ?? null;
    unlistedUploads.delete(recordId);
    const errorCode =
      syncOp.status === 'failed' ? syncOp.lastError?.code : upload?.errorCode;
    return {
      key: syncOp.id,
      recordId,
      isVisit: syncOp.type === 'visit.submit',
      syncOp,
      upload,
      errorCode: errorCode ?? null,
    };
  });
  const uploadEntries = Array.from(
    unlistedUploads,
    ([recordId, upload]): SyncEntry => ({
      key: recordId,
      recordId,
      isVisit: uploadingVisitIds.includes(recordId),
      syncOp: null,
      upload,
      errorCode: upload.errorCode,
    }),
  );
  return [...uploadEntries, ...operationEntries];
}

export function observeSyncOverview(
  database: LocalDatabase,
): Observable<SyncOverview> {
  return combineLatest([
    observeUnsentOperations(database),
    observeUploadSummary(database),
  ]).pipe(
    concatMap(async ([syncOps, uploads]) => {
      const uploadingVisitIds = await database.fetchIds(
        visitsTable,
        Q.where('id', Q.oneOf([...uploads.byOwnerId.keys()])),
      );
      const entries = listEntries(syncOps, uploads, uploadingVisitIds);
      return {
        pendingEntries: entries.filter(entry => !entry.errorCode),
        failedEntries: entries.filter(entry => entry.errorCode),
        uploads,
      };
    }),
  );
}

export function countVisits(entries: SyncEntry[]): number {
  return entries.filter(entry => entry.isVisit).length;
}

/** Emits the ids of the last `limit` visits whose answers this phone delivered, newest first. */
export function observeSentVisitIds(
  database: LocalDatabase,
  limit: number,
): Observable<string[]> {
  return database
    .observeRows(
      syncOpsTable,
      IS_SENT,
      Q.where('type', 'visit.submit'),
      Q.sortBy('sequence', Q.desc),
      Q.take(limit),
    )
    .pipe(map(syncOps => syncOps.map(syncOp => syncOp.rootId)));
}
