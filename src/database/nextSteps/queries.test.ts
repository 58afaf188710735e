import {firstValueFrom} from 'rxjs';
import {
  buildContent,
  buildDefinition,
  buildVisit,
  COMPANY_ID,
} from '../../testing/records';
import {createSessionWithForm} from '../../testing/visits';
import {editVisit} from '../visits/writes';
import {observeNextSteps} from './queries';

const definition = buildDefinition({
  steps: [
    {
      id: 'plan',
      fields: [
        {id: 'action', type: 'text', semanticRole: 'nextStep'},
        {id: 'date', type: 'date', semanticRole: 'nextStepDate'},
      ],
    },
  ],
});

async function storeOpenStep() {
  const context = await createSessionWithForm({definition});
  async function receiveVisit(submittedAt, values) {
    const visit = buildVisit(context.formVersion, {
      customerId: 'customer',
      submittedAt,
      content: buildContent(values),
    });
    await context.receiveChanges({visits: [visit]});
    return visit.id;
  }
  async function listNextSteps(filter) {
    const items = await firstValueFrom(
      observeNextSteps(context.database, {companyId: COMPANY_ID, ...filter}),
    );
    return items.map(({visit}) => visit.nextStep);
  }
  await receiveVisit('2026-03-02', {action: 'Send quote', date: '2026-03-10'});
  return {...context, receiveVisit, listNextSteps};
}

it.each([
  [{dueBy: '2026-03-10'}, ['Send quote']],
  [{dueBy: '2026-03-09'}, []],
  [{customerId: 'customer'}, ['Send quote']],
  [{userId: 'other'}, []],
])('lists for the filter %j the steps %j', async (filter, expected) => {
  const {listNextSteps} = await storeOpenStep();

  expect(await listNextSteps(filter)).toEqual(expected);
});

it("closes a step with the customer's next visit", async () => {
  const {receiveVisit, listNextSteps} = await storeOpenStep();

  await receiveVisit('2026-03-05', {});

  expect(await listNextSteps()).toEqual([]);
});

it('ignores an older visit that arrives later', async () => {
  const {receiveVisit, listNextSteps} = await storeOpenStep();

  await receiveVisit('2026-02-01', {action: 'Call back'});

  expect(await listNextSteps()).toEqual(['Send quote']);
});

it('reopens a step when the visit that closed it is voided', async () => {
  const {session, receiveVisit, listNextSteps} = await storeOpenStep();
  const visitId = await receiveVisit('2026-03-05', {action: 'Order tile'});

  await editVisit(session, visitId, [
    {kind: 'header', key: 'voidReason', value: 'Misfiled'},
  ]);

  expect(await listNextSteps()).toEqual(['Send quote']);
});
