import type {FollowUpRecord, FollowUpState} from '../../types';
import {SYNCED_COLUMNS} from '../syncedRecords/syncedRow';
import type {SyncedRow} from '../syncedRecords/syncedRow';
import {defineTable} from '../table';

export interface FollowUpRow extends SyncedRow<FollowUpRecord> {
  visitId: string;
  state: FollowUpState;
  isClosed: boolean;
  assigneeId: string | null;
  /** A calendar date, `YYYY-MM-DD`. */
  dueDate: string | null;
  createdAt: number;
  /** This and the columns below copy the visit, once it has been pulled. */
  formId: string | null;
  customerId: string | null;
  siteId: string | null;
  isVoid: boolean;
}

export const followUpsTable = defineTable<FollowUpRow>({
  name: 'followUps',
  columns: {
    visitId: 'string',
    state: 'string',
    isClosed: 'boolean',
    assigneeId: 'nullableString',
    dueDate: 'nullableString',
    createdAt: 'number',
    formId: 'nullableString',
    customerId: 'nullableString',
    siteId: 'nullableString',
    isVoid: 'boolean',
    ...SYNCED_COLUMNS,
  },
  indexes: [
    ['companyId', 'isVoid', 'createdAt'],
    [
      'companyId',
      'isVoid',
      'isClosed',
      'createdAt',
      'state',
      'assigneeId',
      'dueDate',
      'formId',
      'siteId',
    ],
    ['visitId', 'companyId', 'isVoid', 'createdAt'],
  ],
});
