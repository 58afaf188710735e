import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';
import type {LocalDatabase} from '../LocalDatabase';
import {IN_QUEUE_ORDER, IS_NOT_PULLED, IS_UNSENT, syncOpsTable} from './table';
import type {SyncOp} from './table';

export function observeUnsentOperations(
  database: LocalDatabase,
): Observable<SyncOp[]> {
  return database.observeRows(syncOpsTable, IS_UNSENT, IN_QUEUE_ORDER);
}

/** For a visit, this includes the operations on its follow-ups and reports. */
export function observeRecordOperations(
  database: LocalDatabase,
  recordId: string,
): Observable<SyncOp[]> {
  return database.observeRows(
    syncOpsTable,
    Q.where('rootId', recordId),
    IS_NOT_PULLED,
    IN_QUEUE_ORDER,
  );
}

/** Whether the next push may change the user's own role or a company's name, which `GET /me` holds. */
export async function hasPendingAccountChanges(
  database: LocalDatabase,
): Promise<boolean> {
  const operationCount = await database.countRows(
    syncOpsTable,
    Q.where('status', 'pending'),
    Q.where('type', Q.oneOf(['member.setRole', 'company.edit'])),
  );
  return operationCount > 0;
}
