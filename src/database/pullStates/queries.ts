import type {Observable} from 'rxjs';
import type {LocalDatabase} from '../LocalDatabase';
import {pullStatesTable} from './table';
import type {PullState} from './table';

type PullProgress = Pick<PullState, 'hasMore' | 'isBackfilling'>;

/**
 * Emits null until the company's first page has arrived. It omits the cursor, which
 * would render its subscribers again for every page.
 */
export function observePullProgress(
  database: LocalDatabase,
  companyId: string,
): Observable<PullProgress | null> {
  return database.observeResult([pullStatesTable], async () => {
    const state = await database.findRow(pullStatesTable, companyId);
    return (
      state && {hasMore: state.hasMore, isBackfilling: state.isBackfilling}
    );
  });
}
