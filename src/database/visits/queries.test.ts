import {firstValueFrom} from 'rxjs';
import {
  buildContent,
  buildCustomer,
  buildSite,
  buildVisit,
  COMPANY_ID,
} from '../../testing/records';
import {createSessionWithForm} from '../../testing/visits';
import {mergeCustomers} from '../customers/writes';
import {
  observeMostFailedQuestions,
  observeVisit,
  observeVisitCount,
  observeVisits,
} from './queries';
import {editVisit} from './writes';

const PENA = buildCustomer({name: 'Pisos Peña'});
const HOMES = buildCustomer({name: '100% Homes'});
const SITE = buildSite(HOMES, {name: 'Lot 14', address: '9 Oak St.'});

async function storeVisits() {
  const context = await createSessionWithForm({
    records: {customers: [PENA, HOMES], sites: [SITE]},
  });
  const failure = {
    badResultCount: 1,
    content: buildContent({guardrails: 'fail'}),
  };
  const visits = [
    {
      workOrder: 'WO-1042',
      customerId: PENA.id,
      submittedAt: '2026-03-01',
      ...failure,
    },
    {
      workOrder: 'WO-7',
      customerId: HOMES.id,
      siteId: SITE.id,
      userId: 'luis',
      submittedAt: '2026-03-02',
    },
    {
      workOrder: 'VOID',
      voidReason: 'Misfiled',
      submittedAt: '2026-03-03',
      ...failure,
    },
  ].map(values => buildVisit(context.formVersion, values));
  await context.receiveChanges({visits});
  return {...context, visits};
}

async function findWorkOrders(database, filter, limit = 50) {
  const items = await firstValueFrom(
    observeVisits(database, {companyId: COMPANY_ID, ...filter}, limit),
  );
  return items.map(({visit}) => visit.workOrder);
}

it.each([
  [{}, ['WO-7', 'WO-1042']],
  [{includesVoid: true}, ['VOID', 'WO-7', 'WO-1042']],
  [{companyId: 'other'}, []],
  [{userId: 'luis'}, ['WO-7']],
  [{hasBadResult: true}, ['WO-1042']],
  [{submittedFrom: Date.parse('2026-03-02')}, ['WO-7']],
  [{submittedBefore: Date.parse('2026-03-02')}, ['WO-1042']],
  [{search: {text: 'wo1042'}}, ['WO-1042']],
  [{search: {text: 'pena'}}, ['WO-1042']],
  [{search: {text: 'PEÑA'}}, ['WO-1042']],
  [{search: {text: '%'}}, ['WO-7']],
  [{search: {text: 'homes oak'}}, ['WO-7']],
  [{search: {text: 'pena', scopes: ['site', 'workOrder']}}, []],
])('lists for the filter %j the visits %j', async (filter, expected) => {
  const {database} = await storeVisits();

  expect(await findWorkOrders(database, filter)).toEqual(expected);
});

it('counts a waiting visit and leaves out a voided one', async () => {
  const {database, submitVisit} = await storeVisits();
  await submitVisit();

  expect(
    await firstValueFrom(observeVisitCount(database, {companyId: COMPANY_ID})),
  ).toBe(3);
});

it("adds a duplicate's visits to a customer's history before the merge is sent", async () => {
  const {session, database} = await storeVisits();

  await mergeCustomers(session, {sourceId: HOMES.id, targetId: PENA.id});

  expect(await findWorkOrders(database, {customerId: PENA.id})).toEqual([
    'WO-7',
    'WO-1042',
  ]);
});

it('counts the failures of each question', async () => {
  const {database, submitVisit} = await storeVisits();
  await submitVisit({content: buildContent({guardrails: 'fail'})});

  const questions = await firstValueFrom(
    observeMostFailedQuestions(database, {companyId: COMPANY_ID}, 5),
  );

  expect(questions).toMatchObject([
    {field: {id: 'guardrails'}, failureCount: 2},
  ]);
});

it('shows an unsent edit in the history with its old and new value', async () => {
  const {session, database, visits} = await storeVisits();

  await editVisit(session, visits[0].id, [
    {kind: 'value', key: 'guardrails', value: 'pass'},
  ]);

  const {visit} = await firstValueFrom(observeVisit(database, visits[0].id));
  expect(visit.record).toMatchObject({
    revision: 2,
    badResultCount: 0,
    revisions: [
      {revision: 1},
      {entries: [{before: {value: 'fail'}, after: {value: 'pass'}}]},
    ],
  });
});
