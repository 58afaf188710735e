import type {CustomerRecord, SiteRecord} from '../../types';
import {SYNCED_COLUMNS} from '../syncedRecords/syncedRow';
import type {SyncedRow} from '../syncedRecords/syncedRow';
import {defineTable} from '../table';
import type {BaseRow} from '../table';

export interface MergeableRow extends BaseRow {
  mergedIntoId: string | null;
  /** Starts with the name, so it is also the sort key. */
  searchText: string;
}

export interface CustomerRow extends SyncedRow<CustomerRecord>, MergeableRow {}

export interface SiteRow extends SyncedRow<SiteRecord>, MergeableRow {
  customerId: string;
}

export const customersTable = defineTable<CustomerRow>({
  name: 'customers',
  columns: {
    mergedIntoId: 'nullableString',
    searchText: 'string',
    ...SYNCED_COLUMNS,
  },
  indexes: [['companyId', 'searchText', 'mergedIntoId'], ['mergedIntoId']],
});

export const sitesTable = defineTable<SiteRow>({
  name: 'sites',
  columns: {
    customerId: 'string',
    mergedIntoId: 'nullableString',
    searchText: 'string',
    ...SYNCED_COLUMNS,
  },
  indexes: [
    ['companyId', 'searchText', 'mergedIntoId'],
    ['customerId'],
    ['mergedIntoId'],
  ],
});
