import {hasPendingAccountChanges} from '../database/syncOps/queries';
import {listCompanyIds} from './AccountStore';
import {pullPage, pullTemplates} from './pullChanges';
import {pushOperations} from './pushOperations';
import {requeueOnAccessChange, requeueOnNewEpoch} from './requeueOperations';
import {deleteExpiredOperations, dropRemovedCompanies} from './retention';
import type {SyncContext} from './syncContext';

/** A long first pull is split across cycles, which bounds the wait of a caller that awaits one. */
const MAX_PAGES_PER_COMPANY = 10;

export interface CycleOptions {
  signal: AbortSignal;
  /** Whether another cycle is waiting, in which case the pull yields to it. */
  shouldYield(): boolean;
}

export interface CycleResult {
  /** The failures of single steps, none of which stopped the others. */
  errors: unknown[];
  hasOperationsToRetry: boolean;
  hasMorePages: boolean;
}

/** Uploads the waiting files. A removed company's files are deleted once they have arrived. */
export async function sendUploads(context: SyncContext): Promise<void> {
  await context.media.sendUploads();
  await dropRemovedCompanies(context).catch(console.warn);
}

/** Pulls one page of each unfinished company per round. Resolves with whether pages remain. */
async function pullCompanies(
  companyIds: string[],
  pullNextPage: (companyId: string) => Promise<boolean>,
  shouldYield: () => boolean,
): Promise<boolean> {
  let unfinishedIds = companyIds;
  let pageCount = 0;
  do {
    const hasMore = await Promise.all(unfinishedIds.map(pullNextPage));
    unfinishedIds = unfinishedIds.filter((_, index) => hasMore[index]);
    pageCount += 1;
  } while (
    unfinishedIds.length > 0 &&
    pageCount < MAX_PAGES_PER_COMPANY &&
    !shouldYield()
  );
  return unfinishedIds.length > 0;
}

/** Refreshes the account, pushes, then pulls. Rejects if the account cannot be refreshed. */
export async function runSyncCycle(
  context: SyncContext,
  {signal, shouldYield}: CycleOptions,
): Promise<CycleResult> {
  const errors: unknown[] = [];
  function recordError(error: unknown): false {
    errors.push(error);
    return false;
  }

  const account = await context.accountStore.refreshAccount(signal);
  await requeueOnNewEpoch(context, account);
  await requeueOnAccessChange(context, account).catch(recordError);
  const hasAccountChanges = await hasPendingAccountChanges(context.database);
  const hasOperationsToRetry = await pushOperations(context, signal).catch(
    recordError,
  );
  if (hasAccountChanges) {
    await context.accountStore.refreshAccount(signal).catch(recordError);
  }
  await dropRemovedCompanies(context).catch(recordError);
  // Answers never wait for photos.
  void sendUploads(context);

  const templatesPull = pullTemplates(context, signal).catch(recordError);
  const hasMorePages = await pullCompanies(
    listCompanyIds(account, 'active'),
    companyId => pullPage(context, companyId, signal).catch(recordError),
    shouldYield,
  );
  await templatesPull;

  await deleteExpiredOperations(context).catch(recordError);
  return {errors, hasOperationsToRetry, hasMorePages};
}
