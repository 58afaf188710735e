import {Q} from '@nozbe/watermelondb';
import type {Batch} from '../database/Batch';
import {draftsTable} from '../database/drafts/table';
import {deletePublishedFormDrafts} from '../database/formDrafts/writes';
import {formVersionsTable} from '../database/forms/table';
import type {LocalDatabase} from '../database/LocalDatabase';
import {hasUnconfirmedUploads} from '../database/media/uploads';
import {prepareReset} from '../database/pullStates/prepareReset';
import {pullStatesTable} from '../database/pullStates/table';
import {recentSearchesTable} from '../database/recentSearches/table';
import {findSetting} from '../database/settings';
import {IS_SENT, IS_UNSENT, syncOpsTable} from '../database/syncOps/table';
import {updateQueue} from '../database/syncOps/updateQueue';
import {fetchRetentionStart} from './media/retention';
import type {SyncContext} from './syncContext';

/** Finds the operations among `clause` that the server has, together with their files. */
async function fetchFullySentOpIds(
  database: LocalDatabase,
  clause: Q.Clause,
): Promise<string[]> {
  const fullySentIds: string[] = [];
  for (const id of await database.fetchIds(syncOpsTable, IS_SENT, clause)) {
    if (!(await hasUnconfirmedUploads(database, id))) {
      fullySentIds.push(id);
    }
  }
  return fullySentIds;
}

export async function deleteExpiredOperations({
  database,
}: SyncContext): Promise<void> {
  const retentionStart = await fetchRetentionStart(database);
  const isExpired = Q.and(
    Q.where('status', 'pulled'),
    Q.where('acknowledgedAt', Q.lt(retentionStart)),
  );
  await database.writeBatch(async batch => {
    for (const id of await fetchFullySentOpIds(database, isExpired)) {
      batch.deleteRow(syncOpsTable, id);
    }
  });
}

/** Keeps only the versions that a draft or an unsent visit needs in order to open. */
async function deleteUnusedFormVersions(
  batch: Batch,
  inCompany: Q.Clause,
): Promise<void> {
  const drafts = await batch.database.fetchRows(draftsTable, inCompany);
  const unsentOps = await batch.database.fetchRows(
    syncOpsTable,
    IS_UNSENT,
    inCompany,
  );
  const usedIds = [
    ...drafts.flatMap(draft => draft.formVersionId ?? []),
    ...unsentOps.flatMap(({operation}) =>
      operation.type === 'visit.submit' ? operation.payload.formVersionId : [],
    ),
  ];
  await batch.deleteRows(
    formVersionsTable,
    inCompany,
    Q.where('id', Q.notIn(usedIds)),
  );
}

async function dropCompany(
  {database, media}: SyncContext,
  companyId: string,
): Promise<void> {
  const inCompany = Q.where('companyId', companyId);
  const fullySentIds = await fetchFullySentOpIds(database, inCompany);
  if (
    fullySentIds.length === 0 &&
    !(await database.hasRow(pullStatesTable, companyId))
  ) {
    return;
  }
  await media.dropCompany(companyId);
  await prepareReset(database, companyId);
  await database.writeBatch(async batch => {
    // No pull follows, so an acknowledged operation stops applying now.
    const sentOps = await database.fetchRows(syncOpsTable, IS_SENT, inCompany);
    await updateQueue(batch, {
      pulled: {companyId, isReset: true},
      savedOps: sentOps.map(syncOp => ({...syncOp, status: 'pulled'})),
    });
    fullySentIds.forEach(id => batch.deleteRow(syncOpsTable, id));
    await deletePublishedFormDrafts(batch, companyId);
    await deleteUnusedFormVersions(batch, inCompany);
    batch.deleteRow(recentSearchesTable, companyId);
    batch.deleteRow(pullStatesTable, companyId);
  });
}

/**
 * Deletes all but the unsent work of each company that the server lists as not active.
 * A removed member who asks to join again is `requested`. An unlisted company stays.
 */
export async function dropRemovedCompanies(
  context: SyncContext,
): Promise<void> {
  const {epoch, memberships} = context.accountStore.account.value;
  // Until they are queued again, operations that a restore lost still look delivered.
  if (epoch !== (await findSetting(context.database, 'epoch'))) {
    return;
  }
  for (const {companyId, status} of memberships) {
    if (status !== 'active') {
      await dropCompany(context, companyId);
    }
  }
}
