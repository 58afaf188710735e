import type {MemberRecord, MembershipStatus} from '../../types';
import {SYNCED_COLUMNS} from '../syncedRecords/syncedRow';
import type {SyncedRow} from '../syncedRecords/syncedRow';
import {defineTable} from '../table';

export interface MemberRow extends SyncedRow<MemberRecord> {
  status: MembershipStatus;
  /** Starts with the name, so it is also the sort key. */
  searchText: string;
}

export const membersTable = defineTable<MemberRow>({
  name: 'members',
  columns: {status: 'string', searchText: 'string', ...SYNCED_COLUMNS},
  indexes: [['companyId', 'searchText']],
});
