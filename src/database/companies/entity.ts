import type {CompanyRecord} from '../../types';
import type {SyncedEntity} from '../syncedRecords/types';
import {companiesTable} from './table';
import type {CompanyRow} from './table';

export const companyEntity: SyncedEntity<CompanyRecord, CompanyRow> = {
  name: 'company',
  table: companiesTable,
  selectRecords: ({company}) => (company ? [company] : []),
  applyOperation: (company, {operation}) =>
    company && operation.type === 'company.edit'
      ? {...company, ...operation.payload.changes}
      : company,
  addColumns: rows => rows,
};
