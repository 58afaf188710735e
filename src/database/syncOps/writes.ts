import type {WriteContext} from '../writeContext';
import {isCreation} from './operationLinks';
import {syncOpsTable} from './table';
import type {SyncOp} from './table';
import {updateQueue} from './updateQueue';

export async function retryOperation(
  context: WriteContext,
  operationId: string,
): Promise<void> {
  await context.database.writeBatch(async batch => {
    const syncOp = await context.database.findRow(syncOpsTable, operationId);
    if (syncOp?.status === 'failed') {
      await updateQueue(batch, {savedOps: [{...syncOp, status: 'pending'}]});
    }
  });
  context.requestSync();
}

/** A visit, and the customer and site that it needs, can only be corrected or retried. */
export function canDiscardOperation(syncOp: SyncOp): boolean {
  return syncOp.status === 'failed' && !isCreation(syncOp);
}

export function discardOperation(
  {database}: WriteContext,
  operationId: string,
): Promise<void> {
  return database.writeBatch(async batch => {
    const syncOp = await database.findRow(syncOpsTable, operationId);
    if (syncOp && canDiscardOperation(syncOp)) {
      await updateQueue(batch, {deletedOps: [syncOp]});
    }
  });
}
