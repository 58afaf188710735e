import type {Batch} from '../Batch';
import {deleteUploads} from '../media/uploads';
import {rebuildRecords} from '../syncedRecords/rebuildRecords';
import type {RecordUpdate} from '../syncedRecords/types';
import {syncOpsTable} from './table';

/** Saves and deletes operations, and rebuilds every record that `update` affects. */
export async function updateQueue(
  batch: Batch,
  update: RecordUpdate,
): Promise<void> {
  for (const syncOp of update.savedOps ?? []) {
    batch.putRow(syncOpsTable, syncOp);
  }
  for (const {id} of update.deletedOps ?? []) {
    batch.deleteRow(syncOpsTable, id);
    await deleteUploads(batch, id);
  }
  await rebuildRecords(batch, update);
}
