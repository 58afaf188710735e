import {Q} from '@nozbe/watermelondb';
import type {LocalDatabase} from '../LocalDatabase';
import type {Table} from '../table';
import type {MergeableRow} from './table';

/** Maps each of `ids` to its row, or to the row that it was merged into. */
export async function fetchMergeTargets<Row extends MergeableRow>(
  database: LocalDatabase,
  table: Table<Row>,
  ids: (string | null)[],
): Promise<Map<string | null, Row>> {
  const rows = await database.fetchRowsById(
    table,
    ids.filter(id => id !== null),
  );
  for (const [id, row] of rows) {
    // Two people's opposite merges form a cycle until the server has judged both.
    const visitedIds = new Set([id]);
    let target = row;
    while (target.mergedIntoId && !visitedIds.has(target.mergedIntoId)) {
      visitedIds.add(target.mergedIntoId);
      target = (await database.findRow(table, target.mergedIntoId)) ?? target;
    }
    rows.set(id, target);
  }
  return rows;
}

/** Returns `id` and the ids merged into it, which records name until the merge is pulled. */
export async function fetchMergedIds(
  database: LocalDatabase,
  table: Table<MergeableRow>,
  id: string,
): Promise<string[]> {
  const ids = new Set([id]);
  for (const targetId of ids) {
    const sourceIds = await database.fetchIds(
      table,
      Q.where('mergedIntoId', targetId),
    );
    sourceIds.forEach(sourceId => ids.add(sourceId));
  }
  return [...ids];
}
