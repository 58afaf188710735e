import {firstValueFrom} from 'rxjs';
import {buildCustomer, buildSite, COMPANY_ID} from '../../testing/records';
import {
  createTestSession,
  listQueuedOperations,
} from '../../testing/testSession';
import {
  observeCustomer,
  observeCustomers,
  observeCustomerSites,
  observeSite,
} from './queries';
import {
  createCustomer,
  createSite,
  editCustomer,
  editSite,
  mergeCustomers,
  mergeSites,
} from './writes';

async function listNames(rows) {
  return (await firstValueFrom(rows)).map(({record}) => record.name);
}

it('lists customers added offline by name, whatever their case and accents', async () => {
  const {session} = await createTestSession();

  for (const name of ['Zeta', 'Álamo', 'baker']) {
    await createCustomer(session, COMPANY_ID, {name});
  }

  expect(
    await listNames(observeCustomers(session.database, COMPANY_ID)),
  ).toEqual(['Álamo', 'baker', 'Zeta']);
});

it('sends only the changed values of a customer', async () => {
  const customer = buildCustomer({name: 'Acme', revision: 4});
  const {session} = await createTestSession({records: {customers: [customer]}});

  await editCustomer(session, customer.id, {name: 'Acme', phone: '555-0100'});

  const [{payload}] = await listQueuedOperations(session);
  expect(payload.baseRevision).toBe(4);
  expect(payload.changes).toEqual({phone: '555-0100'});
});

it('edits a site that has not been sent yet', async () => {
  const {session} = await createTestSession();
  const customerId = await createCustomer(session, COMPANY_ID, {name: 'Acme'});
  const siteId = await createSite(session, COMPANY_ID, {
    customerId,
    name: 'Lot 1',
  });

  await editSite(session, siteId, {name: 'Lot 2'});

  expect(
    await listNames(observeCustomerSites(session.database, customerId)),
  ).toEqual(['Lot 2']);
});

describe('an unsent merge', () => {
  const source = buildCustomer({name: 'Acme Inc'});
  const target = buildCustomer({name: 'Acme'});
  const sites = [
    buildSite(source, {name: 'Lot 1'}),
    buildSite(source, {name: 'Lot 2'}),
  ];
  const records = {customers: [source, target], sites};

  it('hides the duplicate customer and moves its sites', async () => {
    const {session} = await createTestSession({records});

    await mergeCustomers(session, {sourceId: source.id, targetId: target.id});

    expect(
      await listNames(observeCustomers(session.database, COMPANY_ID)),
    ).toEqual(['Acme']);
    expect(
      await listNames(observeCustomerSites(session.database, target.id)),
    ).toEqual(['Lot 1', 'Lot 2']);
  });

  it('resolves the duplicate site to its target', async () => {
    const {session} = await createTestSession({records});

    await mergeSites(session, {sourceId: sites[0].id, targetId: sites[1].id});

    expect(
      await firstValueFrom(observeSite(session.database, sites[0].id)),
    ).toMatchObject({id: sites[1].id});
  });

  it("still resolves when someone else's merge went the other way", async () => {
    const {session, receiveChanges} = await createTestSession({records});
    await mergeCustomers(session, {sourceId: source.id, targetId: target.id});

    await receiveChanges({customers: [{...target, mergedIntoId: source.id}]});

    expect(
      await firstValueFrom(observeCustomer(session.database, source.id)),
    ).toMatchObject({id: target.id});
  });
});
