import {map, type Observable} from 'rxjs';
import type {LocalDatabase} from '../LocalDatabase';
import {recentSearchesTable} from './table';

export function observeRecentSearches(
  database: LocalDatabase,
  companyId: string,
): Observable<string[]> {
  return database
    .observeRow(recentSearchesTable, companyId)
    .pipe(map(row => row?.texts ?? []));
}
