import {observeCustomers} from '../database/customers/queries';
import {buildCustomer, COMPANY_ID} from '../testing/records';
import {
  buildErrorResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../testing/testServer';
import {createSessionWithForm} from '../testing/visits';
import {waitUntil} from '../testing/waitUntil';

afterEach(() => jest.useRealTimers());

async function failFirstPush() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const context = await createSessionWithForm();
  await context.submitVisit();
  context.server.setRoute(PUSH_ROUTE, () =>
    buildErrorResponse(503, 'serverError'),
  );
  await context.syncNow();
  context.server.resetRoute(PUSH_ROUTE);
  return context;
}

function waitUntilSynced(session) {
  return waitUntil(session.sync.status, status => status.lastSyncedAt !== null);
}

it('makes no request while offline', async () => {
  const {session, server, submitVisit} = await createSessionWithForm();

  await submitVisit();
  await session.sync.runNow();

  expect(server.requests).toEqual([]);
});

it('sends waiting work when signal returns', async () => {
  const {session, server, services, submitVisit} =
    await createSessionWithForm();
  await submitVisit();

  services.device.setOnline(true);
  await waitUntilSynced(session);

  expect(server.appliedOperations).toHaveLength(1);
});

it('aborts a hung request when the network changes', async () => {
  const {session, server, services, submitVisit} =
    await createSessionWithForm();
  await submitVisit();
  server.setRoute(PUSH_ROUTE, () => {
    server.resetRoute(PUSH_ROUTE);
    services.device.setOnline(false);
    services.device.setOnline(true);
    return new Promise(() => {});
  });

  services.device.setOnline(true);
  await waitUntilSynced(session);

  expect(server.appliedOperations).toHaveLength(1);
});

it.each([
  ['its backoff ends', () => jest.advanceTimersByTime(2000)],
  ['the user presses Send now', ({session}) => session.requestSync()],
  [
    'the system grants a background fetch',
    ({services}) => services.device.runBackgroundFetch(),
  ],
  [
    'the app returns to the foreground',
    ({services}) => {
      services.device.setAppStatus('background');
      services.device.setAppStatus('active');
    },
  ],
])('retries a failed push when %s', async (_, triggerRetry) => {
  const context = await failFirstPush();

  await triggerRetry(context);
  await waitUntilSynced(context.session);

  expect(context.server.appliedOperations).toHaveLength(1);
});

it('pulls when the event stream reports a new counter', async () => {
  const {database, server, syncNow} = await createSessionWithForm();
  await syncNow();
  server.addPages({
    changeCounter: 7,
    customers: [buildCustomer({name: 'New'})],
  });

  server.counters.next(7);

  const customers = await waitUntil(
    observeCustomers(database, COMPANY_ID),
    rows => rows.length > 0,
  );
  expect(customers).toMatchObject([{record: {name: 'New'}}]);
});

it('does not interrupt a first pull for a counter that the pull delivers', async () => {
  const {session, server, syncNow} = await createSessionWithForm({
    records: {hasMore: true},
  });
  server.addPages({changeCounter: 7, hasMore: true}, {changeCounter: 7});
  server.setRoute(PULL_ROUTE, request => {
    server.resetRoute(PULL_ROUTE);
    server.counters.next(7);
    return server.respondByDefault(request);
  });

  await syncNow();
  await waitUntil(session.sync.status, status => !status.isSyncing);

  expect(server.listRequests('GET /me')).toHaveLength(1);
});

it('pulls again for a counter that the last page of a first pull lacks', async () => {
  const {database, server, syncNow} = await createSessionWithForm({
    records: {hasMore: true},
  });
  server.addPages(
    {changeCounter: 6},
    {changeCounter: 7, customers: [buildCustomer({name: 'New'})]},
  );
  server.setRoute(PULL_ROUTE, request => {
    server.resetRoute(PULL_ROUTE);
    server.counters.next(7);
    return server.respondByDefault(request);
  });

  await syncNow();

  const customers = await waitUntil(
    observeCustomers(database, COMPANY_ID),
    rows => rows.length > 0,
  );
  expect(customers).toMatchObject([{record: {name: 'New'}}]);
});

it('learns of an expired token when the event stream ends', async () => {
  const {session, server, syncNow} = await createSessionWithForm();
  await syncNow();
  server.counters.next(0);
  server.setRoute('GET /me', () => buildErrorResponse(401, 'unauthenticated'));

  server.counters.error(new Error('Stream ended'));

  const status = await waitUntil(
    session.sync.status,
    ({isSessionExpired}) => isSessionExpired,
  );
  expect(status.isLive).toBe(false);
});

it('is live only while the app is in the foreground', async () => {
  const {session, server, services, syncNow} = await createSessionWithForm();
  await syncNow();
  server.counters.next(0);
  expect(session.sync.status.value.isLive).toBe(true);

  services.device.setAppStatus('background');

  expect(session.sync.status.value.isLive).toBe(false);
  expect(server.counters.observed).toBe(false);
});
