import {v4 as createUuid} from 'uuid';
import type {CustomerChanges, MergePayload, SiteChanges} from '../../types';
import {buildEdit} from '../syncedRecords/edits';
import {queueOperations} from '../syncOps/queueOperations';
import type {WriteContext} from '../writeContext';
import {customersTable, sitesTable} from './table';

export async function createCustomer(
  context: WriteContext,
  companyId: string,
  {
    name,
    contactName = null,
    phone = null,
    email = null,
  }: CustomerChanges & {name: string},
): Promise<string> {
  const payload = {customerId: createUuid(), name, contactName, phone, email};
  await queueOperations(context, () => [
    {type: 'customer.create', companyId, payload},
  ]);
  return payload.customerId;
}

export async function editCustomer(
  context: WriteContext,
  customerId: string,
  values: CustomerChanges,
): Promise<void> {
  await queueOperations(context, async () => {
    const customer = await context.database.requireRow(
      customersTable,
      customerId,
    );
    const {companyId} = customer;
    const edit = buildEdit(customer, values, context.clock);
    return edit
      ? [{type: 'customer.edit', companyId, payload: {customerId, ...edit}}]
      : [];
  });
}

export async function mergeCustomers(
  context: WriteContext,
  payload: MergePayload,
): Promise<void> {
  await queueOperations(context, async () => {
    const {companyId} = await context.database.requireRow(
      customersTable,
      payload.sourceId,
    );
    return [{type: 'customer.merge', companyId, payload}];
  });
}

export async function createSite(
  context: WriteContext,
  companyId: string,
  {
    customerId,
    name,
    address = null,
    lat = null,
    lng = null,
  }: SiteChanges & {customerId: string; name: string},
): Promise<string> {
  const payload = {siteId: createUuid(), customerId, name, address, lat, lng};
  await queueOperations(context, () => [
    {type: 'site.create', companyId, payload},
  ]);
  return payload.siteId;
}

export async function editSite(
  context: WriteContext,
  siteId: string,
  values: SiteChanges,
): Promise<void> {
  await queueOperations(context, async () => {
    const site = await context.database.requireRow(sitesTable, siteId);
    const {companyId} = site;
    const edit = buildEdit(site, values, context.clock);
    return edit
      ? [{type: 'site.edit', companyId, payload: {siteId, ...edit}}]
      : [];
  });
}

export async function mergeSites(
  context: WriteContext,
  payload: MergePayload,
): Promise<void> {
  await queueOperations(context, async () => {
    const {companyId} = await context.database.requireRow(
      sitesTable,
      payload.sourceId,
    );
    return [{type: 'site.merge', companyId, payload}];
  });
}
