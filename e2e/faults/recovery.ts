// What users do once the faults have ended.
import assert from 'node:assert/strict';
import {mediaFilesTable} from '../../src/database/media/tables';
import {IS_UNCONFIRMED} from '../../src/database/media/uploads';
import {setMemberRole} from '../../src/database/members/writes';
import {IS_SENT, syncOpsTable} from '../../src/database/syncOps/table';
import {retryOperation} from '../../src/database/syncOps/writes';
import {approveRequests, requestToRejoin} from './actions/administration';
import type {ActionContext} from './actions/context';
import {fetchUnsentOps} from './checks/checkPhone';
import type {Company} from './company';
import type {SimulatedPhone} from './phone/SimulatedPhone';

const MAX_SYNC_ROUND_COUNT = 20;

export async function describeUnsentWork(
  phones: SimulatedPhone[],
): Promise<string[]> {
  const descriptions = [];
  for (const phone of phones) {
    for (const {type, status, lastError} of await fetchUnsentOps(phone)) {
      descriptions.push(
        `${phone.name}: ${type} is ${status} (${lastError?.message})`,
      );
    }
  }
  return descriptions;
}

/** The result changes whenever the phone has changed something on the server. */
async function summarizeProgress(phone: SimulatedPhone): Promise<string> {
  const {database} = phone.session;
  return JSON.stringify([
    await describeUnsentWork([phone]),
    await database.countRows(mediaFilesTable, IS_UNCONFIRMED),
    (await database.fetchRows(syncOpsTable, IS_SENT)).map(
      ({attempts}) => attempts,
    ),
  ]);
}

/** Resolves with whether the sync succeeded, and had nothing to deliver. */
async function syncPhone(phone: SimulatedPhone): Promise<boolean> {
  await phone.openApp();
  const previousProgress = await summarizeProgress(phone);
  phone.isOnline.set(true);
  await phone.session.sync.runWithUploads();
  const {errorCode, isSessionExpired} = phone.session.sync.status.value;
  return (
    errorCode === null &&
    !isSessionExpired &&
    (await summarizeProgress(phone)) === previousProgress
  );
}

/** Syncs the phones in turn, until each has synced since the server last changed. */
export async function syncUntilStable(phones: SimulatedPhone[]): Promise<void> {
  let stableCount = 0;
  for (let index = 0; stableCount < phones.length; index++) {
    assert(
      index < MAX_SYNC_ROUND_COUNT * phones.length,
      `The phones are not stable after ${MAX_SYNC_ROUND_COUNT} rounds.`,
    );
    const isStable = await syncPhone(phones[index % phones.length]!);
    stableCount = isStable ? stableCount + 1 : 0;
  }
}

/** Lets everyone back in as a manager with the field role. They then press Retry. */
export async function restoreAccess(
  {admin, members}: Company,
  buildContext: (phone: SimulatedPhone) => ActionContext,
): Promise<void> {
  const phones = [admin, ...members];
  for (const member of members) {
    await requestToRejoin(buildContext(member));
  }
  await syncPhone(admin);

  phones.forEach(phone => phone.isOnline.set(false));
  await approveRequests(buildContext(admin));
  for (const member of members) {
    await setMemberRole(admin.session, {
      membershipId: member.membership.id,
      role: 'manager',
      hasFieldRole: true,
    });
  }
  await syncPhone(admin);

  for (const phone of phones) {
    for (const {id} of await fetchUnsentOps(phone)) {
      await retryOperation(phone.session, id);
    }
  }
  await syncUntilStable(phones);
}
