import type {Columns} from '../table';

/** `sent`: the server has the change, and the pull has not yet brought it back. */
export type SyncState = 'synced' | 'sent' | 'waiting' | 'failed';

export interface SyncedRow<Value> {
  id: string;
  companyId: string;
  syncState: SyncState;
  /** The server's record with this phone's operations applied. */
  record: Value;
  /** The server's record while operations apply to it. Read it with `getServerRecord`. */
  baseRecord: Value | null;
}

/** List these last: SQLite reads a row's columns in order, and the JSON is large. */
export const SYNCED_COLUMNS: Columns<SyncedRow<unknown>> = {
  companyId: 'string',
  syncState: 'string',
  record: 'json',
  baseRecord: 'json',
};

/** Returns the record as last pulled, or null for one that exists only on this phone. */
export function getServerRecord<Value>(row: SyncedRow<Value>): Value | null {
  return row.syncState === 'synced' ? row.record : row.baseRecord;
}

/** Returns the last revision that the server numbered. A new record starts at 1. */
export function getBaseRevision(row: SyncedRow<{revision: number}>): number {
  return getServerRecord(row)?.revision ?? 1;
}
