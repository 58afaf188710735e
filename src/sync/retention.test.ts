import {addDays} from 'date-fns/addDays';
import {companiesTable} from '../database/companies/table';
import {customersTable} from '../database/customers/table';
import {createCustomer} from '../database/customers/writes';
import {followUpsTable} from '../database/followUps/table';
import {formsTable, formVersionsTable} from '../database/forms/table';
import {membersTable} from '../database/members/table';
import {syncOpsTable} from '../database/syncOps/table';
import {visitsTable} from '../database/visits/table';
import {
  buildContent,
  buildCustomer,
  buildMembership,
  COMPANY_ID,
} from '../testing/records';
import {
  buildErrorResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../testing/testServer';
import {createSessionWithForm} from '../testing/visits';

function updateAccount(server, changes) {
  server.account = {...server.account, ...changes};
}

async function deliverVisit() {
  const context = await createSessionWithForm();
  await context.submitVisit();
  context.server.addPages({cursor: 'before-restore'});
  await context.syncNow();
  return context;
}

describe('a delivered operation', () => {
  it.each([
    [13, 1],
    [15, 0],
  ])('after %i days leaves %i row', async (dayCount, expectedRowCount) => {
    const {database, server, syncNow} = await deliverVisit();
    updateAccount(server, {
      serverTime: addDays(server.account.serverTime, dayCount).toISOString(),
    });

    await syncNow();

    expect(await database.countRows(syncOpsTable)).toBe(expectedRowCount);
  });

  it("is kept when only the phone's clock jumps ahead", async () => {
    const {session, database, syncNow} = await deliverVisit();
    session.clock.now = () => addDays(Date.now(), 100).getTime();

    await syncNow();

    expect(await database.countRows(syncOpsTable)).toBe(1);
  });
});

describe('a new epoch', () => {
  it('replays each retained operation once, marked as resent', async () => {
    const {server, syncNow} = await deliverVisit();
    const [operation] = server.appliedOperations;
    updateAccount(server, {epoch: 'restored'});

    await syncNow();
    await syncNow();

    expect(server.listRequests(PUSH_ROUTE).slice(1)).toMatchObject([
      {body: {operations: [operation], resentOperationIds: [operation.id]}},
    ]);
  });

  it('pulls from the start', async () => {
    const {server, syncNow} = await deliverVisit();
    updateAccount(server, {epoch: 'restored'});

    await syncNow();

    expect(server.listRequests(PULL_ROUTE).at(-1).params).toEqual({});
  });
});

describe('a member who was removed while offline', () => {
  async function removeOfflineMember() {
    const context = await createSessionWithForm({
      records: {customers: [buildCustomer()]},
    });
    const visitId = await context.submitVisit({
      content: buildContent({guardrails: 'fail'}),
    });
    updateAccount(context.server, {
      memberships: [buildMembership({status: 'removed'})],
    });
    return {...context, visitId};
  }

  it("delivers the finished visit, then holds none of the company's data", async () => {
    const {database, server, syncNow} = await removeOfflineMember();
    const tables = [
      companiesTable,
      customersTable,
      followUpsTable,
      formsTable,
      formVersionsTable,
      membersTable,
      syncOpsTable,
      visitsTable,
    ];

    await syncNow();

    const rows = await Promise.all(
      tables.map(table => database.fetchRows(table)),
    );
    expect(server.appliedOperations).toHaveLength(1);
    expect(rows.flat()).toEqual([]);
  });

  it('also drops the records that this phone once created', async () => {
    const {session, database, server, syncNow} = await createSessionWithForm();
    const id = await createCustomer(session, COMPANY_ID, {name: 'Acme'});
    server.addPages({customers: [buildCustomer({id})]});
    await syncNow();
    updateAccount(server, {
      memberships: [buildMembership({status: 'removed'})],
    });

    await syncNow();

    expect(await database.countRows(customersTable)).toBe(0);
  });

  it('can still open a draft', async () => {
    const {startVisit, syncNow, restartApp} = await removeOfflineMember();
    const draftId = await startVisit();
    await syncNow();

    const {session} = await restartApp();

    expect(await session.drafts.findDraft(draftId)).toMatchObject({
      definition: {titleEn: 'Safety walk'},
    });
  });

  it('keeps a refused visit, and sends it on being let back in', async () => {
    const {database, server, visitId, syncNow} = await removeOfflineMember();
    server.getOperationError = () => 'accessEnded';
    await syncNow();
    expect(await database.fetchIds(visitsTable)).toEqual([visitId]);

    server.getOperationError = () => null;
    updateAccount(server, {memberships: [buildMembership()]});
    await syncNow();

    expect(server.appliedOperations).toMatchObject([{payload: {visitId}}]);
  });
});

it('keeps the data of a company that the account no longer lists', async () => {
  const {database, server, syncNow} = await createSessionWithForm();
  updateAccount(server, {memberships: []});

  await syncNow();

  expect(await database.countRows(formsTable)).toBe(1);
});

it('keeps the data of a company whose pull answers 404', async () => {
  const {database, server, syncNow} = await createSessionWithForm();
  server.setRoute(PULL_ROUTE, () => buildErrorResponse(404, 'notFound'));

  await syncNow();

  expect(await database.countRows(formsTable)).toBe(1);
});
