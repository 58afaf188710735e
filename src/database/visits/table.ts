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

/** A first pull inserts in this order. An ascending index would stay half empty, and scan at half the speed. */
const NEWEST_FIRST = 'submittedAt desc';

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
    // A search may scan all of this one, so each further column slows it.
    ['companyId', NEWEST_FIRST, 'isVoid', 'searchText', 'customerId', 'siteId'],
    // Whichever of these three SQLite picks, the feed's other filters read no row.
    ['companyId', 'hasBadResult', NEWEST_FIRST, 'isVoid', 'userId', 'formId'],
    ['companyId', 'formId', NEWEST_FIRST, 'isVoid', 'userId', 'hasBadResult'],
    ['companyId', 'userId', NEWEST_FIRST, 'isVoid', 'formId', 'hasBadResult'],
    ['companyId', 'customerId', NEWEST_FIRST],
    ['companyId', 'siteId', NEWEST_FIRST],
    ['customerId', 'asksNextStep', NEWEST_FIRST],
    ['conflictedAt'],
  ],
});
