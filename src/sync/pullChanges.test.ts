import {Q} from '@nozbe/watermelondb';
import {firstValueFrom} from 'rxjs';
import {customersTable} from '../database/customers/table';
import {editCustomer} from '../database/customers/writes';
import {followUpsTable} from '../database/followUps/table';
import {pullStatesTable} from '../database/pullStates/table';
import {observeTemplates} from '../database/templates/queries';
import {visitsTable} from '../database/visits/table';
import {editVisit} from '../database/visits/writes';
import {
  buildCustomer,
  buildDefinition,
  buildFollowUp,
  buildVisit,
  COMPANY_ID,
} from '../testing/records';
import {
  buildErrorResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../testing/testServer';
import {
  createTestPhone,
  createTestSession,
  TEST_LOGIN,
} from '../testing/testSession';
import {createSessionWithForm} from '../testing/visits';
import {waitUntil} from '../testing/waitUntil';

afterEach(() => jest.useRealTimers());

it('follows the cursor through every page of a long first pull', async () => {
  const {session, server, syncNow} = await createTestSession();
  const cursors = Array.from({length: 12}, (_, index) => `page-${index}`);
  server.addPages(...cursors.map(cursor => ({cursor, hasMore: true})), {
    cursor: 'end',
  });

  await syncNow();
  await waitUntil(
    session.database.observeRow(pullStatesTable, COMPANY_ID),
    state => state.cursor === 'end',
  );

  const sentCursors = server
    .listRequests(PULL_ROUTE)
    .map(({params}) => params.cursor);
  expect(sentCursors.slice(1)).toEqual(cursors);
});

it('sends a new visit before the next page of a long pull', async () => {
  const {session, server, submitVisit, syncNow} = await createSessionWithForm();
  server.addPages({hasMore: true}, {hasMore: false});
  server.setRoute(PULL_ROUTE, async request => {
    server.resetRoute(PULL_ROUTE);
    await submitVisit();
    return server.respondByDefault(request);
  });

  await syncNow();
  await waitUntil(session.sync.status, status => !status.isSyncing);

  const routes = server.requests
    .map(({route}) => route)
    .filter(route => [PULL_ROUTE, PUSH_ROUTE].includes(route));
  expect(routes).toEqual([PULL_ROUTE, PUSH_ROUTE, PULL_ROUTE]);
});

it('keeps the old cursor when a page cannot be stored', async () => {
  const {session, services, receiveChanges} = await createTestSession({
    records: {cursor: 'old'},
  });
  services.device.setDatabaseFull(true);

  await expect(
    receiveChanges({cursor: 'new', customers: [buildCustomer()]}),
  ).rejects.toThrow('full');

  expect(
    await session.database.findRow(pullStatesTable, COMPANY_ID),
  ).toMatchObject({cursor: 'old'});
});

it('still pulls while the push fails', async () => {
  const {database, server, submitVisit, syncNow} =
    await createSessionWithForm();
  await submitVisit();
  server.setRoute(PUSH_ROUTE, () => buildErrorResponse(500, 'serverError'));
  server.addPages({customers: [buildCustomer()]});

  await syncNow();

  expect(await database.countRows(customersTable)).toBe(1);
});

it("applies an offline note on top of the office's new work order", async () => {
  const {session, database, formVersion, receiveChanges} =
    await createSessionWithForm();
  const visit = buildVisit(formVersion);
  await receiveChanges({visits: [visit]});
  await editVisit(session, visit.id, [
    {kind: 'note', key: 'guardrails', value: 'Loose'},
  ]);

  await receiveChanges({visits: [{...visit, revision: 2, workOrder: 'WO-9'}]});

  const {record} = await database.requireRow(visitsTable, visit.id);
  expect(record).toMatchObject({
    workOrder: 'WO-9',
    content: {answers: {guardrails: {note: 'Loose'}}},
  });
});

describe('an acknowledged edit', () => {
  async function acknowledgeEdit() {
    const customer = buildCustomer({name: 'Old'});
    const context = await createSessionWithForm({
      records: {customers: [customer]},
    });
    await editCustomer(context.session, customer.id, {name: 'Mine'});
    await context.syncNow();
    return {...context, customer};
  }

  it.each([
    ['a lower counter', {changeCounter: 0}],
    ['more changes to follow', {changeCounter: 1, hasMore: true}],
  ])('stays applied after a page with %s', async (_, page) => {
    const {database, customer, receiveChanges} = await acknowledgeEdit();

    await receiveChanges({...page, customers: [customer]});

    expect(await database.findRow(customersTable, customer.id)).toMatchObject({
      syncState: 'sent',
      record: {name: 'Mine'},
    });
  });

  it("gives way to the server's value once the pull reaches its counter", async () => {
    const {database, customer, receiveChanges} = await acknowledgeEdit();

    await receiveChanges({
      changeCounter: 1,
      customers: [{...customer, name: 'Later edit'}],
    });

    expect(await database.findRow(customersTable, customer.id)).toMatchObject({
      syncState: 'synced',
      record: {name: 'Later edit'},
    });
  });
});

it('completes a backlog that is longer than one transaction', async () => {
  const {database, receiveChanges, submitVisit, syncNow} =
    await createSessionWithForm();
  for (let index = 0; index < 60; index++) {
    await submitVisit();
  }
  await syncNow();
  const sentVisits = await database.fetchRows(visitsTable);

  await receiveChanges({
    changeCounter: 60,
    visits: sentVisits.map(visit => visit.record),
  });

  expect(
    await database.countRows(visitsTable, Q.where('syncState', 'synced')),
  ).toBe(60);
});

it('deletes the records that arrive as removals', async () => {
  const {database, formVersion, receiveChanges} = await createSessionWithForm();
  const visit = buildVisit(formVersion);
  const followUp = buildFollowUp(visit);
  await receiveChanges({visits: [visit], followUps: [followUp]});

  await receiveChanges({
    removals: [
      {entity: 'visit', id: visit.id},
      {entity: 'followUp', id: followUp.id},
    ],
  });

  expect(await database.countRows(visitsTable)).toBe(0);
  expect(await database.countRows(followUpsTable)).toBe(0);
});

describe('a reset', () => {
  it.each([1, 450])(
    'drops %i pulled visits and keeps an unsent one',
    async visitCount => {
      const {database, formVersion, submitVisit, receiveChanges} =
        await createSessionWithForm();
      await receiveChanges({
        visits: Array.from({length: visitCount}, () => buildVisit(formVersion)),
      });
      const unsentId = await submitVisit();

      await receiveChanges({isReset: true});

      expect(await database.fetchIds(visitsTable)).toEqual([unsentId]);
    },
  );

  it('completes while timers are paused, as they are in Android’s background', async () => {
    const {database, formVersion, receiveChanges, server, services} =
      await createSessionWithForm();
    await receiveChanges({
      visits: Array.from({length: 450}, () => buildVisit(formVersion)),
    });
    server.addPages({isReset: true});
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    services.device.setAppStatus('background');
    services.device.setOnline(true);

    await services.device.runBackgroundFetch();

    expect(await database.countRows(visitsTable)).toBe(0);
  });

  it('applies an unsent edit again when its record returns', async () => {
    const customer = buildCustomer();
    const {session, receiveChanges} = await createTestSession({
      records: {customers: [customer]},
    });
    await editCustomer(session, customer.id, {name: 'Mine'});
    await receiveChanges({isReset: true, hasMore: true});

    await receiveChanges({customers: [customer]});

    const {record} = await session.database.requireRow(
      customersTable,
      customer.id,
    );
    expect(record.name).toBe('Mine');
  });

  it("leaves another company's records alone", async () => {
    const {session, receiveChanges} = await createTestSession();
    await receiveChanges({customers: [buildCustomer()]}, 'other-company');

    await receiveChanges({isReset: true});

    expect(await session.database.countRows(customersTable)).toBe(1);
  });
});

it('fetches the templates once for each version', async () => {
  const templates = [{key: 'safetyWalk', definition: buildDefinition()}];
  const {manager, server} = await createTestPhone({templates});
  const session = await manager.signIn(TEST_LOGIN);

  await session.sync.runNow();
  await session.sync.runNow();

  expect(await firstValueFrom(observeTemplates(session.database))).toEqual(
    templates,
  );
  expect(server.listRequests('GET /templates')).toHaveLength(1);
});
