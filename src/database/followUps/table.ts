import {v5 as createNameUuid} from 'uuid';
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
  /** The number of its repeat instance, or 0. It orders one visit's follow-ups. */
  instanceNumber: number;
}

/** The server derives the same id, so a follow-up opened offline never doubles. */
export function getFollowUpId(visitId: string, answerKey: string): string {
  return createNameUuid(answerKey, visitId);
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
    instanceNumber: 'number',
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
