import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';
import type {LocalDatabase} from '../LocalDatabase';
import {buildSearchClauses} from '../searchText';
import type {Table} from '../table';
import {fetchMergedIds, fetchMergeTargets} from './merges';
import {customersTable, sitesTable} from './table';
import type {CustomerRow, MergeableRow, SiteRow} from './table';

interface ListOptions {
  text?: string;
  limit?: number;
}

const UNMERGED_BY_NAME = [
  Q.where('mergedIntoId', null),
  Q.sortBy('searchText'),
];

function buildListClauses(
  companyId: string,
  {text = '', limit}: ListOptions,
): Q.Clause[] {
  return [
    Q.where('companyId', companyId),
    ...buildSearchClauses(text),
    ...UNMERGED_BY_NAME,
    ...(limit === undefined ? [] : [Q.take(limit)]),
  ];
}

function observeMergeTarget<Row extends MergeableRow>(
  database: LocalDatabase,
  table: Table<Row>,
  id: string | null,
): Observable<Row | null> {
  return database.observeResult([table], async () => {
    const rows = await fetchMergeTargets(database, table, [id]);
    return rows.get(id) ?? null;
  });
}

export function observeCustomers(
  database: LocalDatabase,
  companyId: string,
  options: ListOptions = {},
): Observable<CustomerRow[]> {
  return database.observeRows(
    customersTable,
    ...buildListClauses(companyId, options),
  );
}

export function observeSites(
  database: LocalDatabase,
  companyId: string,
  options: ListOptions = {},
): Observable<SiteRow[]> {
  return database.observeRows(
    sitesTable,
    ...buildListClauses(companyId, options),
  );
}

/** Emits the customer, or the one that it was merged into. */
export function observeCustomer(
  database: LocalDatabase,
  customerId: string | null,
): Observable<CustomerRow | null> {
  return observeMergeTarget(database, customersTable, customerId);
}

/** Emits the site, or the one that it was merged into. */
export function observeSite(
  database: LocalDatabase,
  siteId: string | null,
): Observable<SiteRow | null> {
  return observeMergeTarget(database, sitesTable, siteId);
}

export function observeCustomerSites(
  database: LocalDatabase,
  customerId: string,
): Observable<SiteRow[]> {
  return database.observeResult([customersTable, sitesTable], async () => {
    const customerIds = await fetchMergedIds(
      database,
      customersTable,
      customerId,
    );
    return database.fetchRows(
      sitesTable,
      Q.where('customerId', Q.oneOf(customerIds)),
      ...UNMERGED_BY_NAME,
    );
  });
}
