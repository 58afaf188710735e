import {subDays} from 'date-fns/subDays';
import {firstValueFrom} from 'rxjs';
import {v4 as createUuid} from 'uuid';
import {buildVisit, USER_ID} from '../../testing/records';
import {createSessionWithForm} from '../../testing/visits';
import {observeUnseenConflicts} from './queries';
import {markConflictsSeen} from './writes';

const OTHER_USER_ID = createUuid();

async function createScenario() {
  const {session, database, formVersion, receiveChanges} =
    await createSessionWithForm();
  const visit = buildVisit(formVersion);

  async function receiveConflict(loserId: string, ageInDays: number) {
    const receivedAt = subDays(Date.now(), ageInDays).toISOString();
    const target = {kind: 'header', key: 'workOrder'} as const;
    visit.revisions.push({
      revision: ++visit.revision,
      editedBy: loserId === USER_ID ? OTHER_USER_ID : USER_ID,
      editedAt: receivedAt,
      receivedAt,
      clockOffsetSeconds: 0,
      entries: [
        {
          before: {...target, value: 'WO-1'},
          after: {...target, value: 'WO-2'},
          isApplied: true,
          conflictingUserId: loserId,
        },
      ],
    });
    await receiveChanges({visits: [visit]});
  }

  return {
    receiveConflict,
    markSeen: () => markConflictsSeen(session, visit),
    listUnseen: () => firstValueFrom(observeUnseenConflicts(database, USER_ID)),
  };
}

describe('observeUnseenConflicts', () => {
  it('leaves out a conflict that the user won', async () => {
    const {receiveConflict, listUnseen} = await createScenario();

    await receiveConflict(OTHER_USER_ID, 1);

    expect(await listUnseen()).toHaveLength(0);
  });

  it('leaves out a conflict older than 90 days', async () => {
    const {receiveConflict, listUnseen} = await createScenario();

    await receiveConflict(USER_ID, 91);

    expect(await listUnseen()).toHaveLength(0);
  });

  it('lists a visit again when a second change of the user loses', async () => {
    const {receiveConflict, markSeen, listUnseen} = await createScenario();
    await receiveConflict(USER_ID, 2);
    await markSeen();

    await receiveConflict(USER_ID, 1);

    expect(await listUnseen()).toHaveLength(1);
  });
});
