import type {VisitRecord} from '../../types';
import {SYNCED_COLUMNS} from '../syncedRecords/syncedRow';
import type {SyncedRow} from '../syncedRecords/syncedRow';
import {defineTable} from '../table';

export interface VisitRow extends SyncedRow<VisitRecord> {
  formId: string;
  formVersionId: string;
  userId: string;
  customerId: string | null;
  siteId: string | null;
  workOrder: string | null;
  /** The normalized work order, or the title of a visit whose form asks for no customer. */
  searchText: string;
  submittedAt: number;
  isVoid: boolean;
  hasBadResult: boolean;
  nextStep: string | null;
  /** A calendar date, `YYYY-MM-DD`. */
  nextStepDate: string | null;
  /** Whether the visit's form asks for a next step, answered or not. */
  asksNextStep: boolean;
  /** When the server last received an edit that met a concurrent one. */
  conflictedAt: number | null;
  /** One field id for each bad answer. */
  badFieldIds: string[];
}

/** With these in an index, a filtered count reads no row. */
const FILTER_COLUMNS = ['submittedAt', 'isVoid', 'userId', 'formId'] as const;

export const visitsTable = defineTable<VisitRow>({
  name: 'visits',
  columns: {
    formId: 'string',
    formVersionId: 'string',
    userId: 'string',
    customerId: 'nullableString',
    siteId: 'nullableString',
    workOrder: 'nullableString',
    searchText: 'string',
    submittedAt: 'number',
    isVoid: 'boolean',
    hasBadResult: 'boolean',
    nextStep: 'nullableString',
    nextStepDate: 'nullableString',
    asksNextStep: 'boolean',
    conflictedAt: 'nullableNumber',
    badFieldIds: 'json',
    ...SYNCED_COLUMNS,
  },
  indexes: [
    ['companyId', ...FILTER_COLUMNS, 'searchText', 'customerId', 'siteId'],
    ['companyId', 'hasBadResult', ...FILTER_COLUMNS],
    ['companyId', 'customerId', 'submittedAt'],
    ['customerId', 'asksNextStep', 'submittedAt'],
    ['companyId', 'siteId', 'submittedAt'],
    ['companyId', 'userId', 'submittedAt'],
    ['conflictedAt'],
  ],
});
