import type {FormRecord} from '../../types';
import type {SyncedEntity} from '../syncedRecords/types';
import {formsTable} from './table';
import type {FormRow} from './table';

/** `form.publish` changes nothing here: visits start only on confirmed versions. */
export const formEntity: SyncedEntity<FormRecord, FormRow> = {
  name: 'form',
  table: formsTable,
  selectRecords: pulled => pulled.forms,
  applyOperation: (form, {operation}) =>
    form && operation.type === 'form.archive'
      ? {...form, isArchived: operation.payload.isArchived}
      : form,
  addColumns: rows => rows,
};
