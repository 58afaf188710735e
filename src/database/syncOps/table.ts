import {Q} from '@nozbe/watermelondb';
import type {ErrorBody, FollowUpRecord, Operation} from '../../types';
import {defineTable} from '../table';

/**
 * `acknowledged`: the server has applied the operation. `pulled`: the pull has
 * also delivered its result, and it is kept only for a replay after a restore.
 */
export type SyncOpStatus = 'pending' | 'failed' | 'acknowledged' | 'pulled';

/** What the server will derive from a visit operation, computed ahead for offline use. */
export interface VisitEffects {
  formId: string;
  openedFollowUps: Pick<
    FollowUpRecord,
    'id' | 'visitId' | 'fieldId' | 'instanceId' | 'dueDate'
  >[];
}

export interface SyncOp {
  /** Equal to `operation.id`. */
  id: string;
  companyId: string;
  userId: string;
  type: Operation['type'];
  /** The position in the queue. */
  sequence: number;
  /** The visit that the operation concerns, or else its own record. */
  rootId: string;
  status: SyncOpStatus;
  attempts: number;
  /** True when the server acknowledged it and was then restored from a backup. */
  isResent: boolean;
  changeCounter: number | null;
  createdAt: number;
  /** By the server's clock. */
  acknowledgedAt: number | null;
  lastError: ErrorBody | null;
  visitEffects: VisitEffects | null;
  operation: Operation;
}

export const syncOpsTable = defineTable<SyncOp>({
  name: 'syncOps',
  columns: {
    companyId: 'string',
    userId: 'string',
    type: 'string',
    sequence: 'number',
    rootId: 'string',
    status: 'string',
    attempts: 'number',
    isResent: 'boolean',
    changeCounter: 'nullableNumber',
    createdAt: 'number',
    acknowledgedAt: 'nullableNumber',
    lastError: 'json',
    visitEffects: 'json',
    operation: 'json',
  },
  indexes: [['status', 'sequence'], ['sequence'], ['rootId']],
});

export const IS_UNSENT = Q.where('status', Q.oneOf(['pending', 'failed']));
export const IS_SENT = Q.where('status', Q.oneOf(['acknowledged', 'pulled']));
export const IS_NOT_PULLED = Q.where('status', Q.notEq('pulled'));
export const IN_QUEUE_ORDER = Q.sortBy('sequence');
