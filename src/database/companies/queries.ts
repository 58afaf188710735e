import type {Observable} from 'rxjs';
import type {LocalDatabase} from '../LocalDatabase';
import {companiesTable} from './table';
import type {CompanyRow} from './table';

export function observeCompany(
  database: LocalDatabase,
  companyId: string,
): Observable<CompanyRow | null> {
  return database.observeRow(companiesTable, companyId);
}
