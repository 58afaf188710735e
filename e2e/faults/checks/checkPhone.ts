import assert from 'node:assert/strict';
import {companiesTable} from '../../../src/database/companies/table';
import {
  customersTable,
  sitesTable,
} from '../../../src/database/customers/table';
import {followUpsTable} from '../../../src/database/followUps/table';
import {formsTable, formVersionsTable} from '../../../src/database/forms/table';
import {membersTable} from '../../../src/database/members/table';
import {getServerRecord} from '../../../src/database/syncedRecords/syncedRow';
import type {SyncedRow} from '../../../src/database/syncedRecords/syncedRow';
import {IS_UNSENT, syncOpsTable} from '../../../src/database/syncOps/table';
import type {BaseRow, Table} from '../../../src/database/table';
import {visitsTable} from '../../../src/database/visits/table';
import {getMediaDirectory} from '../../../src/sync/media/mediaPaths';
import type {MemberRecord} from '../../../src/types';
import type {SimulatedPhone} from '../phone/SimulatedPhone';
import {listFiles, type ServerState} from './serverState';

const NO_RECORDS: ServerState = {
  company: null,
  members: [],
  forms: [],
  formVersions: [],
  customers: [],
  sites: [],
  visits: [],
  followUps: [],
};

function selectVisibleWork(server: ServerState, {role, userId}: MemberRecord) {
  if (role !== 'field') {
    return {followUps: role === 'viewer' ? [] : server.followUps};
  }
  const ownVisits = server.visits.filter(visit => visit.userId === userId);
  const followUps = server.followUps.filter(
    ({assigneeId, visitId}) =>
      assigneeId === userId || ownVisits.some(({id}) => id === visitId),
  );
  const visits = server.visits.filter(
    visit =>
      server.company?.crewSeesAllVisits ||
      visit.userId === userId ||
      followUps.some(({visitId}) => visitId === visit.id),
  );
  return {followUps, visits};
}

/** States the access rules again, so that the check does not depend on the server's. */
function selectVisibleRecords(
  server: ServerState,
  userId: string,
): ServerState {
  const member = server.members.find(record => record.userId === userId)!;
  if (member.status !== 'active') {
    return NO_RECORDS;
  }
  if (member.role === 'admin') {
    return server;
  }
  return {
    ...server,
    ...selectVisibleWork(server, member),
    company: {...server.company!, joinCode: null, followUpEmails: []},
    members: server.members.map(record => ({...record, email: null})),
  };
}

export function fetchUnsentOps({session}: SimulatedPhone) {
  return session.database.fetchRows(syncOpsTable, IS_UNSENT);
}

function assertSameRecords(
  description: string,
  actualRecords: BaseRow[],
  expectedRecords: BaseRow[],
) {
  const indexRecords = (records: BaseRow[]) => ({
    [description]: Object.fromEntries(records.map(item => [item.id, item])),
  });
  assert.deepEqual(indexRecords(actualRecords), indexRecords(expectedRecords));
}

async function checkRecords(phone: SimulatedPhone, visible: ServerState) {
  const {database} = phone.session;
  const hasUnsentWork = (await fetchUnsentOps(phone)).length > 0;
  const expectedByTable = new Map<Table<SyncedRow<BaseRow>>, BaseRow[]>([
    [companiesTable, visible.company ? [visible.company] : []],
    [membersTable, visible.members],
    [formsTable, visible.forms],
    [customersTable, visible.customers],
    [sitesTable, visible.sites],
    [visitsTable, visible.visits],
    [followUpsTable, visible.followUps],
  ]);
  for (const [table, expectedRecords] of expectedByTable) {
    const description = `${table.schema.name} of ${phone.name}`;
    const rows = await database.fetchRows(table);
    const records = rows.flatMap(row => getServerRecord(row) ?? []);
    assertSameRecords(description, records, expectedRecords);
    assert(
      hasUnsentWork || rows.every(row => row.syncState === 'synced'),
      `The ${description} differ from the server's, but nothing is queued.`,
    );
  }

  const versions = await database.fetchRowsById(
    formVersionsTable,
    visible.formVersions.map(({id}) => id),
  );
  assertSameRecords(
    `formVersions of ${phone.name}`,
    Array.from(versions.values(), row => row.record),
    visible.formVersions,
  );
}

async function checkDownloads(phone: SimulatedPhone, visible: ServerState) {
  const visibleFiles = listFiles(visible);
  const downloads = await phone.storage.files.list(
    getMediaDirectory(phone.session.userId, 'downloads'),
  );
  for (const {name} of downloads) {
    assert(
      visibleFiles.some(({id}) => name.startsWith(id)),
      `${phone.name} holds the download ${name} of a record that it may not see.`,
    );
  }
}

/** Checks that `phone` holds exactly the server's records that its user may see. */
export async function checkPhone(
  server: ServerState,
  phone: SimulatedPhone,
): Promise<void> {
  const visible = selectVisibleRecords(server, phone.session.userId);
  await checkRecords(phone, visible);
  await checkDownloads(phone, visible);
}
