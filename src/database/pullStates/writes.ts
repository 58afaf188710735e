import {Q} from '@nozbe/watermelondb';
import type {ChangePage} from '../../types';
import {formVersionsTable} from '../forms/table';
import type {LocalDatabase} from '../LocalDatabase';
import {syncOpsTable} from '../syncOps/table';
import type {SyncOp} from '../syncOps/table';
import {updateQueue} from '../syncOps/updateQueue';
import {prepareReset} from './prepareReset';
import {pullStatesTable} from './table';

/** Finds the acknowledged operations whose results the pull has now delivered. */
async function fetchDeliveredOps(
  database: LocalDatabase,
  companyId: string,
  page: ChangePage,
): Promise<SyncOp[]> {
  if (page.hasMore && !page.isBackfilling) {
    return [];
  }
  return database.fetchRows(
    syncOpsTable,
    Q.where('status', 'acknowledged'),
    Q.where('companyId', companyId),
    Q.where('changeCounter', Q.lte(page.changeCounter)),
  );
}

/** Stores a page's records and its cursor in one transaction. */
export async function storeChangePage(
  database: LocalDatabase,
  companyId: string,
  page: ChangePage,
): Promise<void> {
  if (page.isReset) {
    await prepareReset(database, companyId);
  }
  await database.writeBatch(async batch => {
    for (const record of page.formVersions) {
      const {id, formId, version} = record;
      batch.putRow(formVersionsTable, {id, companyId, formId, version, record});
    }
    const deliveredOps = await fetchDeliveredOps(database, companyId, page);
    await updateQueue(batch, {
      pulled: {...page, companyId},
      savedOps: deliveredOps.map(syncOp => ({...syncOp, status: 'pulled'})),
    });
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
  });
}
