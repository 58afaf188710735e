import type {VisitRecord} from '../../types';
import type {WriteContext} from '../writeContext';
import {findLastConflictTime} from './conflicts';
import {seenConflictsTable} from './table';

/** Records that the user has seen every change of theirs that lost in `visit` so far. */
export function markConflictsSeen(
  {database, userId}: WriteContext,
  visit: VisitRecord,
): Promise<void> {
  const lostAt = findLastConflictTime(visit, userId);
  return database.writeBatch(batch =>
    batch.putRow(seenConflictsTable, {id: visit.id, lostAt}),
  );
}
