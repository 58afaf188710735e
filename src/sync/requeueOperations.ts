import {Q} from '@nozbe/watermelondb';
import {pullStatesTable} from '../database/pullStates/table';
import {findSetting, saveSetting} from '../database/settings';
import {IS_SENT, syncOpsTable} from '../database/syncOps/table';
import {updateQueue} from '../database/syncOps/updateQueue';
import type {Account, ErrorCode} from '../types';
import {listCompanyIds} from './AccountStore';
import type {SyncContext} from './syncContext';

const ACCESS_ERROR_CODES: ErrorCode[] = [
  'accessEnded',
  'forbidden',
  'notFound',
  'subscriptionRequired',
];

/** After a restore of the server, queues all retained work again and restarts the pull. */
export async function requeueOnNewEpoch(
  {database, media}: SyncContext,
  {epoch}: Account,
): Promise<void> {
  if ((await findSetting(database, 'epoch')) === epoch) {
    return;
  }
  await database.writeBatch(async batch => {
    const sentOps = await database.fetchRows(syncOpsTable, IS_SENT);
    await updateQueue(batch, {
      savedOps: sentOps.map(syncOp => ({
        ...syncOp,
        status: 'pending',
        isResent: true,
        changeCounter: null,
        acknowledgedAt: null,
      })),
    });
    for (const pullState of await database.fetchRows(pullStatesTable)) {
      batch.putRow(pullStatesTable, {...pullState, cursor: null});
    }
  });
  await media.requeueUploads();
  // The epoch is stored last, so that an interrupted attempt is repeated.
  await saveSetting(database, 'epoch', epoch);
}

/** Retries work that was refused for lack of access, once that access has changed. */
export async function requeueOnAccessChange(
  {database}: SyncContext,
  account: Account,
): Promise<void> {
  const accessSummary = JSON.stringify([
    account.entitlement.activeUntil,
    account.memberships,
  ]);
  if ((await findSetting(database, 'accessSummary')) === accessSummary) {
    return;
  }
  await database.writeBatch(async batch => {
    const failedOps = await database.fetchRows(
      syncOpsTable,
      Q.where('status', 'failed'),
      Q.where('companyId', Q.oneOf(listCompanyIds(account, 'active'))),
    );
    await updateQueue(batch, {
      savedOps: failedOps
        .filter(
          ({lastError}) =>
            lastError && ACCESS_ERROR_CODES.includes(lastError.code),
        )
        .map(syncOp => ({...syncOp, status: 'pending'})),
    });
  });
  await saveSetting(database, 'accessSummary', accessSummary);
}
