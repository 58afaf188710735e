import {firstValueFrom} from 'rxjs';
import {
  buildDefinition,
  buildMember,
  buildVisit,
  COMPANY_ID,
  MEMBERSHIP_ID,
} from '../../testing/records';
import {
  createTestSession,
  fetchUnsentOps,
  listQueuedOperations,
} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import {companiesTable} from '../companies/table';
import {editCompany} from '../companies/writes';
import {observeForms} from '../forms/queries';
import {publishForm, setFormArchived} from '../forms/writes';
import {membersTable} from '../members/table';
import {
  approveMember,
  inviteMember,
  removeMember,
  setMemberRole,
} from '../members/writes';
import {sendReport} from '../reports/writes';
import {visitsTable} from '../visits/table';
import {editVisit} from '../visits/writes';
import {discardOperation} from './writes';

/** Has the server refuse everything queued, goes offline and returns the first operation. */
async function refuseQueue(
  {session, server, services, syncNow},
  code = 'invalidRequest',
) {
  server.getOperationError = () => code;
  await syncNow();
  services.device.setOnline(false);
  const [failedOp] = await fetchUnsentOps(session);
  return failedOp;
}

describe('a waiting operation', () => {
  it('shows one invitation for an address that is invited twice', async () => {
    const {session} = await createTestSession({records: {members: []}});

    await inviteMember(session, COMPANY_ID, {
      email: 'luis@example.com',
      role: 'field',
    });
    await inviteMember(session, COMPANY_ID, {
      email: ' Luis@Example.com',
      role: 'viewer',
    });

    expect(await session.database.fetchRows(membersTable)).toMatchObject([
      {status: 'invited', syncState: 'waiting', record: {role: 'viewer'}},
    ]);
  });

  it('shows an approved member as active', async () => {
    const member = buildMember({userId: 'luis', status: 'requested'});
    const {session} = await createTestSession({records: {members: [member]}});

    await approveMember(session, {
      membershipId: member.id,
      role: 'manager',
      hasFieldRole: true,
    });

    const {record} = await session.database.requireRow(membersTable, member.id);
    expect(record).toMatchObject({
      status: 'active',
      role: 'manager',
      hasFieldRole: true,
    });
  });

  it('shows a removed member as removed', async () => {
    const {session} = await createTestSession();

    await removeMember(session, MEMBERSHIP_ID);

    expect(
      await session.database.findRow(membersTable, MEMBERSHIP_ID),
    ).toMatchObject({status: 'removed'});
  });

  it('shows a form as archived', async () => {
    const {session, database, form} = await createSessionWithForm();

    await setFormArchived(session, form.id, true);

    expect(
      await firstValueFrom(observeForms(database, COMPANY_ID)),
    ).toMatchObject([{record: {isArchived: true}}]);
  });

  it('offers no form version that the server has not confirmed', async () => {
    const {session, database, form} = await createSessionWithForm();
    const definition = buildDefinition({titleEn: 'Unconfirmed'});

    await publishForm(session, COMPANY_ID, {
      formId: form.id,
      baseVersion: 1,
      templateKey: null,
      definition,
    });

    expect(
      await firstValueFrom(observeForms(database, COMPANY_ID)),
    ).toMatchObject([{definition: {titleEn: 'Safety walk'}}]);
  });

  it('lists a report without marking its visit as waiting', async () => {
    const {session, database, formVersion, receiveChanges} =
      await createSessionWithForm();
    const visit = buildVisit(formVersion);
    await receiveChanges({visits: [visit]});

    const deliveryId = await sendReport(session, {
      visitId: visit.id,
      recipientEmail: 'gc@example.com',
    });

    expect(await database.findRow(visitsTable, visit.id)).toMatchObject({
      syncState: 'sent',
      record: {reportDeliveries: [{id: deliveryId, state: 'sending'}]},
    });
  });
});

describe('a refused operation', () => {
  it('shows the old role again after a refused demotion', async () => {
    const phone = await createTestSession({role: 'admin'});
    await setMemberRole(phone.session, {
      membershipId: MEMBERSHIP_ID,
      role: 'viewer',
      hasFieldRole: false,
    });

    await refuseQueue(phone, 'lastAdmin');

    expect(
      await phone.session.database.findRow(membersTable, MEMBERSHIP_ID),
    ).toMatchObject({syncState: 'failed', record: {role: 'admin'}});
  });

  it('keeps the other values of a corrected edit', async () => {
    const phone = await createTestSession();
    await editCompany(phone.session, COMPANY_ID, {
      name: 'New',
      timeZone: 'Mars',
    });
    await refuseQueue(phone);

    await editCompany(phone.session, COMPANY_ID, {timeZone: 'UTC'});

    expect(await fetchUnsentOps(phone.session)).toMatchObject([
      {
        status: 'pending',
        operation: {payload: {changes: {name: 'New', timeZone: 'UTC'}}},
      },
    ]);
  });

  it('includes the edits held behind a corrected submission', async () => {
    const phone = await createSessionWithForm();
    const visitId = await phone.submitVisit();
    await editVisit(phone.session, visitId, [
      {kind: 'value', key: 'remarks', value: 'Held'},
    ]);
    await refuseQueue(phone);

    await editVisit(phone.session, visitId, [
      {kind: 'header', key: 'workOrder', value: 'WO-2'},
    ]);

    expect(await listQueuedOperations(phone.session)).toMatchObject([
      {
        type: 'visit.submit',
        payload: {
          workOrder: 'WO-2',
          content: {answers: {remarks: {value: 'Held'}}},
        },
      },
    ]);
  });

  it('is replaced by a new publish of the same form', async () => {
    const phone = await createSessionWithForm();
    const publication = {
      formId: phone.form.id,
      templateKey: null,
      definition: buildDefinition(),
    };
    await publishForm(phone.session, COMPANY_ID, {
      ...publication,
      baseVersion: 1,
    });
    await refuseQueue(phone, 'versionConflict');

    await publishForm(phone.session, COMPANY_ID, {
      ...publication,
      baseVersion: 2,
    });

    expect(await listQueuedOperations(phone.session)).toMatchObject([
      {payload: {baseVersion: 2}},
    ]);
  });

  it("restores the server's value when it is discarded", async () => {
    const phone = await createTestSession();
    await editCompany(phone.session, COMPANY_ID, {name: 'New'});
    const failedOp = await refuseQueue(phone);

    await discardOperation(phone.session, failedOp.id);

    expect(
      await phone.session.database.findRow(companiesTable, COMPANY_ID),
    ).toMatchObject({
      syncState: 'synced',
      record: {name: 'Acme Flooring'},
    });
  });

  it('cannot be discarded when it is a visit', async () => {
    const phone = await createSessionWithForm();
    await phone.submitVisit();
    const failedOp = await refuseQueue(phone);

    await discardOperation(phone.session, failedOp.id);

    expect(await listQueuedOperations(phone.session)).toHaveLength(1);
  });
});
