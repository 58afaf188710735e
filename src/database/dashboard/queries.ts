import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';
import type {MemberRecord} from '../../types';
import {buildEqualityClauses} from '../clauses';
import type {LocalDatabase} from '../LocalDatabase';
import {canLogVisits} from '../members/queries';
import {membersTable} from '../members/table';
import {buildVisitClauses, type VisitFilter} from '../visits/filter';
import {visitsTable} from '../visits/table';

type VisitAuthor = MemberRecord & {userId: string};

/** Emits one count for each of `filters`, in their order. */
export function observeVisitCounts(
  database: LocalDatabase,
  filters: VisitFilter[],
): Observable<number[]> {
  return database.observeResult([visitsTable], () =>
    Promise.all(
      filters.map(async filter =>
        database.countRows(
          visitsTable,
          ...(await buildVisitClauses(database, filter)),
        ),
      ),
    ),
  );
}

/** Counts answers, not visits. It reads each matching visit, so give `filter` a date range. */
export function observeBadResultCount(
  database: LocalDatabase,
  filter: VisitFilter,
): Observable<number> {
  return database.observeResult([visitsTable], async () => {
    const visits = await database.fetchRows(
      visitsTable,
      ...(await buildVisitClauses(database, {...filter, hasBadResult: true})),
    );
    return visits.reduce((sum, visit) => sum + visit.badFieldIds.length, 0);
  });
}

/** Emits, by name, the members who log visits now and those who have logged one before. */
export function observeVisitAuthors(
  database: LocalDatabase,
  companyId: string,
): Observable<VisitAuthor[]> {
  async function isAuthor(member: VisitAuthor): Promise<boolean> {
    if (canLogVisits(member)) {
      return true;
    }
    const visitIds = await database.fetchIds(
      visitsTable,
      ...buildEqualityClauses({companyId, userId: member.userId}),
      Q.take(1),
    );
    return visitIds.length > 0;
  }

  return database.observeResult([membersTable, visitsTable], async () => {
    const rows = await database.fetchRows(
      membersTable,
      Q.where('companyId', companyId),
      Q.sortBy('searchText'),
    );
    const members = rows.flatMap(({record}) =>
      record.userId ? [{...record, userId: record.userId}] : [],
    );
    const authorFlags = await Promise.all(members.map(isAuthor));
    return members.filter((_, index) => authorFlags[index]);
  });
}
