import {Q} from '@nozbe/watermelondb';
import type {ChangePage} from '../../types';
import {formVersionsTable} from '../forms/table';
import type {LocalDatabase} from '../LocalDatabase';
import {IN_QUEUE_ORDER, syncOpsTable} from '../syncOps/table';
import type {SyncOp} from '../syncOps/table';
import {updateQueue} from '../syncOps/updateQueue';
import {prepareReset} from './prepareReset';
import {pullStatesTable} from './table';

/** A page can complete a backlog of any length, which one transaction must not hold. */
const MAX_DELIVERED_OP_COUNT = 25;

/** Returns, as `pulled`, the oldest acknowledged operations whose results `page` completes. */
async function fetchDeliveredOps(
  database: LocalDatabase,
  companyId: string,
  page: ChangePage,
): Promise<SyncOp[]> {
  if (page.hasMore && !page.isBackfilling) {
    return [];
  }
  const syncOps = await database.fetchRows(
    syncOpsTable,
    Q.where('status', 'acknowledged'),
    Q.where('companyId', companyId),
    Q.where('changeCounter', Q.lte(page.changeCounter)),
    IN_QUEUE_ORDER,
    Q.take(MAX_DELIVERED_OP_COUNT),
  );
  return database.timeSlicer.mapItems(syncOps, syncOp => ({
    ...syncOp,
    status: 'pulled',
  }));
}

/** Resolves with the number of operations that the transaction marked as `pulled`. */
function storeRecordsAndCursor(
  database: LocalDatabase,
  companyId: string,
  page: ChangePage,
): Promise<number> {
  return database.writeBatch(async batch => {
    for (const record of page.formVersions) {
      const {id, formId, version} = record;
      batch.putRow(formVersionsTable, {id, companyId, formId, version, record});
    }
    const savedOps = await fetchDeliveredOps(database, companyId, page);
    await updateQueue(batch, {pulled: {...page, companyId}, savedOps});
    const previousState = page.isReset
      ? null
      : await database.findRow(pullStatesTable, companyId);
    batch.putRow(pullStatesTable, {
      id: companyId,
      cursor: page.cursor,
      changeCounter: page.changeCounter,
      hasMore: page.hasMore,
      isBackfilling: page.isBackfilling,
      openFollowUpCount:
        page.openFollowUpCount ?? previousState?.openFollowUpCount ?? null,
    });
    return savedOps.length;
  });
}

/**
 * Stores a page's records and its cursor in one transaction. The rest of a long backlog
 * is marked as `pulled` in further ones, or by the next page if they are interrupted.
 */
export async function storeChangePage(
  database: LocalDatabase,
  companyId: string,
  page: ChangePage,
): Promise<void> {
  if (page.isReset) {
    await prepareReset(database, companyId);
  }
  let deliveredCount = await storeRecordsAndCursor(database, companyId, page);
  while (deliveredCount === MAX_DELIVERED_OP_COUNT) {
    deliveredCount = await database.writeBatch(async batch => {
      const savedOps = await fetchDeliveredOps(database, companyId, page);
      await updateQueue(batch, {savedOps});
      return savedOps.length;
    });
  }
}
