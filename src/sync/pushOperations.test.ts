import {createCustomer, editCustomer} from '../database/customers/writes';
import {sendReport} from '../database/reports/writes';
import {retryOperation} from '../database/syncOps/writes';
import {visitsTable} from '../database/visits/table';
import {editVisit} from '../database/visits/writes';
import {buildContent, buildCustomer, COMPANY_ID} from '../testing/records';
import {
  buildErrorResponse,
  PUSH_ROUTE,
  throwNetworkError,
} from '../testing/testServer';
import {fetchUnsentOps} from '../testing/testSession';
import {createSessionWithForm} from '../testing/visits';

function listAppliedWorkOrders(server) {
  return server.appliedOperations.map(({payload}) => payload.workOrder);
}

function listBatchSizes(server) {
  return server
    .listRequests(PUSH_ROUTE)
    .map(({body}) => body.operations.length);
}

it('sends a backlog in order, 50 operations a request', async () => {
  const {server, submitVisit, syncNow} = await createSessionWithForm();
  const workOrders = Array.from({length: 53}, (_, index) => `WO-${index}`);
  for (const workOrder of workOrders) {
    await submitVisit({workOrder});
  }

  await syncNow();

  expect(listAppliedWorkOrders(server)).toEqual(workOrders);
  expect(listBatchSizes(server)).toEqual([50, 3]);
});

it('sends very large visits in separate requests', async () => {
  const {server, submitVisit, syncNow} = await createSessionWithForm();
  const content = buildContent({remarks: 'x'.repeat(300_000)});
  await submitVisit({content});
  await submitVisit({content});

  await syncNow();

  expect(listBatchSizes(server)).toEqual([1, 1]);
});

it('repeats the identical operation after a lost response', async () => {
  const {session, server, submitVisit, syncNow} = await createSessionWithForm();
  await submitVisit();
  server.setRoute(PUSH_ROUTE, throwNetworkError);
  await syncNow();

  server.resetRoute(PUSH_ROUTE);
  await syncNow();

  const [first, second] = server.listRequests(PUSH_ROUTE);
  expect(second.body.operations).toEqual(first.body.operations);
  expect(await fetchUnsentOps(session)).toEqual([]);
});

it.each([
  ['a server fault', buildErrorResponse(500, 'serverError')],
  ['a rate limit', buildErrorResponse(429, 'rateLimited')],
  ['a refusal of the whole request', buildErrorResponse(422, 'invalidRequest')],
  ["a proxy's error page", {status: 401, data: '<html>Denied</html>'}],
  ["a captive portal's page", {status: 200, data: '<html>Log in</html>'}],
])('schedules a retry and fails nothing after %s', async (_, response) => {
  const {session, server, submitVisit, syncNow} = await createSessionWithForm();
  await submitVisit();
  server.setRoute(PUSH_ROUTE, () => response);

  await syncNow();

  expect(await fetchUnsentOps(session)).toMatchObject([{status: 'pending'}]);
  expect(session.sync.status.value).toMatchObject({
    isSessionExpired: false,
    nextRetryAt: expect.any(Number),
  });
});

it('fails an operation that alone exceeds the size limit', async () => {
  const {session, server, submitVisit, syncNow} = await createSessionWithForm();
  await submitVisit();
  server.setRoute(PUSH_ROUTE, () => buildErrorResponse(413, 'limitExceeded'));

  await syncNow();

  expect(await fetchUnsentOps(session)).toMatchObject([{status: 'failed'}]);
});

describe('when the server refuses B of the visits A, B and C', () => {
  async function refuseSecondVisit() {
    const context = await createSessionWithForm();
    await context.submitVisit({workOrder: 'A'});
    const visitId = await context.submitVisit({workOrder: 'B'});
    await context.submitVisit({workOrder: 'C'});
    context.server.getOperationError = ({payload}) =>
      payload.workOrder === 'B' ? 'invalidRequest' : null;
    await context.syncNow();
    return {...context, visitId};
  }

  it('delivers A and C, and keeps B with its reason', async () => {
    const {session, database, server, visitId} = await refuseSecondVisit();

    expect(listAppliedWorkOrders(server)).toEqual(['A', 'C']);
    expect(await database.findRow(visitsTable, visitId)).toMatchObject({
      workOrder: 'B',
      syncState: 'failed',
    });
    expect(await fetchUnsentOps(session)).toMatchObject([
      {lastError: {code: 'invalidRequest'}},
    ]);
  });

  it('does not send B again by itself', async () => {
    const {server, syncNow} = await refuseSecondVisit();

    await syncNow();

    expect(listBatchSizes(server)).toEqual([3]);
  });

  it('sends B again on Retry', async () => {
    const {session, server, syncNow} = await refuseSecondVisit();
    const [failedOp] = await fetchUnsentOps(session);
    server.getOperationError = () => null;

    await retryOperation(session, failedOp.id);
    await syncNow();

    expect(listAppliedWorkOrders(server)).toEqual(['A', 'C', 'B']);
  });

  it('sends a corrected B as one submission', async () => {
    const {session, server, visitId, syncNow} = await refuseSecondVisit();

    await editVisit(session, visitId, [
      {kind: 'header', key: 'workOrder', value: 'B2'},
    ]);
    await syncNow();

    expect(listAppliedWorkOrders(server)).toEqual(['A', 'C', 'B2']);
    expect(await fetchUnsentOps(session)).toEqual([]);
  });
});

describe('dependencies', () => {
  async function refuseCustomer() {
    const context = await createSessionWithForm();
    const customerId = await createCustomer(context.session, COMPANY_ID, {
      name: 'Refused',
    });
    context.server.getOperationError = ({payload}) =>
      payload.name === 'Refused' ? 'invalidRequest' : null;
    await context.syncNow();
    await context.submitVisit({workOrder: 'dependent', customerId});
    return {...context, customerId};
  }

  it('holds back only the visit whose customer was refused', async () => {
    const {server, submitVisit, syncNow} = await refuseCustomer();
    await submitVisit({workOrder: 'independent'});

    await syncNow();

    expect(listAppliedWorkOrders(server)).toEqual(['independent']);
  });

  it('sends a corrected customer ahead of its visit', async () => {
    const {session, server, customerId, syncNow} = await refuseCustomer();

    await editCustomer(session, customerId, {name: 'Corrected'});
    await syncNow();

    expect(server.appliedOperations).toMatchObject([
      {type: 'customer.create', payload: {name: 'Corrected'}},
      {type: 'visit.submit'},
    ]);
  });

  it('never lets an edit overtake an earlier edit that must be retried', async () => {
    const customer = buildCustomer();
    const {session, server, syncNow} = await createSessionWithForm({
      records: {customers: [customer]},
    });
    await editCustomer(session, customer.id, {name: 'First'});
    await editCustomer(session, customer.id, {name: 'Second'});
    server.getOperationError = ({payload}) =>
      payload.changes.name === 'First' ? 'missingDependency' : null;

    await syncNow();

    expect(server.appliedOperations).toEqual([]);
    expect(session.sync.status.value.nextRetryAt).not.toBeNull();
  });

  it('sends an edit of a visit whose report was refused', async () => {
    const {session, server, submitVisit, syncNow} =
      await createSessionWithForm();
    const visitId = await submitVisit();
    await sendReport(session, {visitId, recipientEmail: 'gc@example.com'});
    server.getOperationError = ({type}) =>
      type === 'report.send' ? 'rateLimited' : null;
    await syncNow();

    await editVisit(session, visitId, [
      {kind: 'header', key: 'workOrder', value: 'WO-2'},
    ]);
    await syncNow();

    expect(server.appliedOperations).toMatchObject([
      {type: 'visit.submit'},
      {type: 'visit.edit'},
    ]);
  });
});
