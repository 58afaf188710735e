import type {FormRecord, FormVersionRecord} from '../../types';
import {SYNCED_COLUMNS} from '../syncedRecords/syncedRow';
import type {SyncedRow} from '../syncedRecords/syncedRow';
import {defineTable} from '../table';

export type FormRow = SyncedRow<FormRecord>;

/** Versions are immutable and only the pull writes them, so they have no sync state. */
export interface FormVersionRow {
  id: string;
  companyId: string;
  formId: string;
  version: number;
  record: FormVersionRecord;
}

export const formsTable = defineTable<FormRow>({
  name: 'forms',
  columns: SYNCED_COLUMNS,
});

export const formVersionsTable = defineTable<FormVersionRow>({
  name: 'formVersions',
  columns: {
    companyId: 'string',
    formId: 'string',
    version: 'number',
    record: 'json',
  },
  indexes: [['formId', 'version']],
});
