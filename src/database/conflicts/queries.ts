import {Q} from '@nozbe/watermelondb';
import {milliseconds} from 'date-fns/milliseconds';
import type {Observable} from 'rxjs';
import type {LocalDatabase} from '../LocalDatabase';
import {
  buildVisitItems,
  VISIT_ITEM_TABLES,
  type VisitListItem,
} from '../visits/queries';
import {visitsTable} from '../visits/table';
import {findLastConflictTime} from './conflicts';
import {seenConflictsTable} from './table';

/** Keeps a new phone from reporting every conflict of past years. */
const NOTICE_PERIOD_MS = milliseconds({days: 90});

/** Emits the visits in which a change by `userId` lost and that user has not yet seen it. */
export function observeUnseenConflicts(
  database: LocalDatabase,
  userId: string,
): Observable<VisitListItem[]> {
  return database.observeResult(
    [seenConflictsTable, ...VISIT_ITEM_TABLES],
    async () => {
      const visits = await database.fetchRows(
        visitsTable,
        Q.where('conflictedAt', Q.gt(Date.now() - NOTICE_PERIOD_MS)),
        Q.sortBy('conflictedAt', Q.desc),
      );
      const seenRows = await database.fetchRowsById(
        seenConflictsTable,
        visits.map(({id}) => id),
      );
      return buildVisitItems(
        database,
        visits.filter(({id, record}) => {
          const lostAt = findLastConflictTime(record, userId);
          return lostAt !== null && lostAt !== seenRows.get(id)?.lostAt;
        }),
      );
    },
  );
}
