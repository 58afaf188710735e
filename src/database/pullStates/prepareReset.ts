import {Q} from '@nozbe/watermelondb';
import {followUpsTable} from '../followUps/table';
import type {LocalDatabase} from '../LocalDatabase';
import type {BaseRow, Table} from '../table';
import {visitsTable} from '../visits/table';
import {pullStatesTable} from './table';

const CHUNK_SIZE = 200;

/** Resolves with false, and deletes nothing, when fewer than `CHUNK_SIZE` rows are left. */
function deleteChunk(
  database: LocalDatabase,
  table: Table<BaseRow>,
  companyId: string,
): Promise<boolean> {
  return database.writeBatch(async batch => {
    const ids = await database.fetchIds(
      table,
      Q.where('companyId', companyId),
      Q.where('syncState', 'synced'),
      Q.take(CHUNK_SIZE),
    );
    const pullState = await database.findRow(pullStatesTable, companyId);
    if (!pullState || ids.length < CHUNK_SIZE) {
      return false;
    }
    ids.forEach(id => batch.deleteRow(table, id));
    // Without its cursor, an interrupted reset starts again.
    batch.putRow(pullStatesTable, {...pullState, cursor: null});
    return true;
  });
}

/**
 * Deletes most of a company's pulled rows ahead of a reset, in short transactions.
 * One transaction for years of visits would freeze the app.
 */
export async function prepareReset(
  database: LocalDatabase,
  companyId: string,
): Promise<void> {
  for (const table of [followUpsTable, visitsTable]) {
    while (await deleteChunk(database, table, companyId)) {
      await database.timeSlicer.yieldIfExpired();
    }
  }
}
