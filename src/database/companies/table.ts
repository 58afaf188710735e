import type {CompanyRecord} from '../../types';
import {SYNCED_COLUMNS} from '../syncedRecords/syncedRow';
import type {SyncedRow} from '../syncedRecords/syncedRow';
import {defineTable} from '../table';

export type CompanyRow = SyncedRow<CompanyRecord>;

export const companiesTable = defineTable<CompanyRow>({
  name: 'companies',
  columns: SYNCED_COLUMNS,
});
