import type {Observable} from 'rxjs';
import type {LocalDatabase} from '../LocalDatabase';
import {pullStatesTable} from './table';
import type {PullState} from './table';

/** Emits null until the company's first page has arrived. */
export function observePullState(
  database: LocalDatabase,
  companyId: string,
): Observable<PullState | null> {
  return database.observeRow(pullStatesTable, companyId);
}
