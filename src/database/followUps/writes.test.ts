import {firstValueFrom} from 'rxjs';
import {buildContent, COMPANY_ID} from '../../testing/records';
import {
  createTestSession,
  listQueuedOperations,
} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import {editVisit} from '../visits/writes';
import {observeFollowUps, observeOpenFollowUpCount} from './queries';
import {followUpsTable} from './table';
import {addFollowUpNote, editFollowUps} from './writes';

async function submitBadResult() {
  const context = await createSessionWithForm();
  const visitId = await context.submitVisit({
    content: buildContent({guardrails: 'fail'}),
  });
  const [followUpId] = await context.database.fetchIds(followUpsTable);
  return {...context, visitId, followUpId};
}

function countOpenFollowUps({database}) {
  return firstValueFrom(observeOpenFollowUpCount(database, COMPANY_ID));
}

it('shows an offline note and a change of state in the thread', async () => {
  const {session, database, followUpId} = await submitBadResult();

  await addFollowUpNote(session, followUpId, {text: 'Fixed', photos: []});
  await editFollowUps(session, [followUpId], {state: 'closed'});

  const {record} = await database.requireRow(followUpsTable, followUpId);
  expect(record).toMatchObject({
    closedAt: expect.any(String),
    notes: [
      {kind: 'note', text: 'Fixed'},
      {kind: 'state', text: 'closed'},
    ],
  });
});

it('queues nothing for a value that does not change', async () => {
  const {session, followUpId} = await submitBadResult();

  await editFollowUps(session, [followUpId], {state: 'open'});

  expect(await listQueuedOperations(session)).toMatchObject([
    {type: 'visit.submit'},
  ]);
});

it.each([
  [{assigneeId: 'luis', state: 'open', dueBefore: '2026-03-11'}, 1],
  [{dueBefore: '2026-03-10'}, 0],
  [{assigneeId: 'other'}, 0],
  [{isClosed: true}, 0],
])('lists for the filter %j %i follow-ups', async (filter, expectedCount) => {
  const {session, database, followUpId} = await submitBadResult();
  await editFollowUps(session, [followUpId], {
    assigneeId: 'luis',
    dueDate: '2026-03-10',
  });

  const items = await firstValueFrom(
    observeFollowUps(database, {companyId: COMPANY_ID, ...filter}, 50),
  );

  expect(items).toHaveLength(expectedCount);
});

it('stays open when its answer turns good', async () => {
  const {session, visitId} = await submitBadResult();

  await editVisit(session, visitId, [
    {kind: 'value', key: 'guardrails', value: 'pass'},
  ]);

  expect(await countOpenFollowUps(session)).toBe(1);
});

it('stays closed when another answer is edited', async () => {
  const {session, visitId, followUpId} = await submitBadResult();
  await editFollowUps(session, [followUpId], {state: 'closed'});

  await editVisit(session, visitId, [
    {kind: 'value', key: 'remarks', value: 'Wet'},
  ]);

  expect(await countOpenFollowUps(session)).toBe(0);
});

it('reopens when its answer turns bad again', async () => {
  const {session, visitId, followUpId} = await submitBadResult();
  await editFollowUps(session, [followUpId], {state: 'closed'});
  await editVisit(session, visitId, [
    {kind: 'value', key: 'guardrails', value: 'pass'},
  ]);

  await editVisit(session, visitId, [
    {kind: 'value', key: 'guardrails', value: 'fail'},
  ]);

  expect(await countOpenFollowUps(session)).toBe(1);
});

it('leaves the count when its visit is voided', async () => {
  const {session, visitId} = await submitBadResult();

  await editVisit(session, visitId, [
    {kind: 'header', key: 'voidReason', value: 'Misfiled'},
  ]);

  expect(await countOpenFollowUps(session)).toBe(0);
});

it("keeps the server's count for a viewer until a page changes it", async () => {
  const {session, receiveChanges} = await createTestSession({
    role: 'viewer',
    records: {openFollowUpCount: 12},
  });

  await receiveChanges({openFollowUpCount: null});

  expect(await countOpenFollowUps(session)).toBe(12);
});
