import type {CustomerRecord, SiteRecord} from '../../types';
import {buildSearchText} from '../searchText';
import type {SyncedEntity} from '../syncedRecords/types';
import type {SyncOp} from '../syncOps/table';
import {customersTable, sitesTable} from './table';
import type {CustomerRow, SiteRow} from './table';

const NEW_RECORD_VALUES = {revision: 1, mergedIntoId: null};

function applyCustomerOperation(
  customer: CustomerRecord | null,
  {operation}: SyncOp,
): CustomerRecord | null {
  switch (operation.type) {
    case 'customer.create': {
      const {customerId, ...values} = operation.payload;
      return customer ?? {id: customerId, ...values, ...NEW_RECORD_VALUES};
    }
    case 'customer.edit':
      return customer && {...customer, ...operation.payload.changes};
    case 'customer.merge':
      return (
        customer && {...customer, mergedIntoId: operation.payload.targetId}
      );
    default:
      return customer;
  }
}

function applySiteOperation(
  site: SiteRecord | null,
  {operation}: SyncOp,
): SiteRecord | null {
  switch (operation.type) {
    case 'site.create': {
      const {siteId, ...values} = operation.payload;
      return site ?? {id: siteId, ...values, ...NEW_RECORD_VALUES};
    }
    case 'site.edit':
      return site && {...site, ...operation.payload.changes};
    case 'site.merge':
      return site && {...site, mergedIntoId: operation.payload.targetId};
    default:
      return site;
  }
}

export const customerEntity: SyncedEntity<CustomerRecord, CustomerRow> = {
  name: 'customer',
  table: customersTable,
  selectRecords: pulled => pulled.customers,
  applyOperation: applyCustomerOperation,
  addColumns: (rows, {database}) =>
    database.timeSlicer.mapItems(rows, row => ({
      ...row,
      mergedIntoId: row.record.mergedIntoId,
      searchText: buildSearchText(row.record.name, row.record.contactName),
    })),
};

export const siteEntity: SyncedEntity<SiteRecord, SiteRow> = {
  name: 'site',
  table: sitesTable,
  selectRecords: pulled => pulled.sites,
  applyOperation: applySiteOperation,
  addColumns: (rows, {database}) =>
    database.timeSlicer.mapItems(rows, row => ({
      ...row,
      customerId: row.record.customerId,
      mergedIntoId: row.record.mergedIntoId,
      searchText: buildSearchText(row.record.name, row.record.address),
    })),
};
