import {Q} from '@nozbe/watermelondb';
import {getErrorBody} from '../api/errors';
import {
  getCreatedIds,
  getOrderingKey,
  getReferencedIds,
} from '../database/syncOps/operationLinks';
import {
  IN_QUEUE_ORDER,
  IS_UNSENT,
  syncOpsTable,
} from '../database/syncOps/table';
import type {SyncOp, SyncOpStatus} from '../database/syncOps/table';
import {updateQueue} from '../database/syncOps/updateQueue';
import type {TimeSlicer} from '../database/TimeSlicer';
import {formatTimestamp} from '../database/writeContext';
import type {OperationResult} from '../types';
import type {SyncContext} from './syncContext';

const MAX_OPERATION_COUNT = 50;
/** In characters of JSON. A request of this size gets through a weak signal in time. */
const MAX_REQUEST_SIZE = 256 * 1024;
const PUSH_TIMEOUT_MS = 120_000;

const STATUS_BY_OUTCOME: Record<OperationResult['outcome'], SyncOpStatus> = {
  applied: 'acknowledged',
  refused: 'failed',
  retry: 'pending',
};

/** The operations that the server has not applied, which hold back their dependents. */
class UnappliedOperations {
  private readonly orderingKeys = new Set<string>();
  private readonly missingRecordIds = new Set<string>();

  addOperation(syncOp: SyncOp): void {
    this.orderingKeys.add(getOrderingKey(syncOp.operation));
    getCreatedIds(syncOp).forEach(id => this.missingRecordIds.add(id));
  }

  isBlocking({operation}: SyncOp): boolean {
    return (
      this.orderingKeys.has(getOrderingKey(operation)) ||
      getReferencedIds(operation).some(id => this.missingRecordIds.has(id))
    );
  }
}

/** Selects one request's operations from the start of `candidates`. */
async function selectOperations(
  candidates: SyncOp[],
  unapplied: UnappliedOperations,
  timeSlicer: TimeSlicer,
): Promise<{selectedOps: SyncOp[]; lastSequence: number}> {
  const selectedByKey = new Map<string, SyncOp>();
  let requestSize = 0;
  let lastSequence = 0;
  for (const syncOp of candidates) {
    await timeSlicer.yieldIfExpired();
    if (syncOp.status === 'failed' || unapplied.isBlocking(syncOp)) {
      unapplied.addOperation(syncOp);
    } else {
      const key = getOrderingKey(syncOp.operation);
      requestSize += JSON.stringify(syncOp.operation).length;
      const isFull = selectedByKey.size > 0 && requestSize > MAX_REQUEST_SIZE;
      // The second edit of a record must not be applied if the first is not.
      if (isFull || selectedByKey.has(key)) {
        break;
      }
      selectedByKey.set(key, syncOp);
    }
    lastSequence = syncOp.sequence;
  }
  return {selectedOps: [...selectedByKey.values()], lastSequence};
}

async function sendOperations(
  {api, clock, deviceId}: SyncContext,
  syncOps: SyncOp[],
  signal: AbortSignal,
): Promise<OperationResult[]> {
  const request = {
    deviceId,
    sentAt: formatTimestamp(clock.now()),
    operations: syncOps.map(syncOp => syncOp.operation),
    resentOperationIds: syncOps
      .filter(syncOp => syncOp.isResent)
      .map(({id}) => id),
  };
  try {
    const response = await api.client.pushOperations(request, {
      signal,
      timeout: PUSH_TIMEOUT_MS,
    });
    return response.data.results;
  } catch (requestError) {
    const error = getErrorBody(requestError);
    // An operation that is too large on its own would otherwise stop the queue for ever.
    if (error?.code === 'limitExceeded' && syncOps.length === 1) {
      return syncOps.map(({id}) => ({
        id,
        outcome: 'refused',
        changeCounter: null,
        error,
      }));
    }
    throw requestError;
  }
}

/** Sends `syncOps`, and returns them with the server's answers stored. */
async function pushAndStoreResults(
  context: SyncContext,
  syncOps: SyncOp[],
  signal: AbortSignal,
): Promise<SyncOp[]> {
  const results = await sendOperations(context, syncOps, signal);
  const serverTime = Date.parse(context.accountStore.account.value.serverTime);
  const savedOps = syncOps.map((syncOp): SyncOp => {
    const result = results.find(({id}) => id === syncOp.id);
    return {
      ...syncOp,
      status: STATUS_BY_OUTCOME[result?.outcome ?? 'retry'],
      attempts: syncOp.attempts + 1,
      changeCounter: result?.changeCounter ?? null,
      acknowledgedAt: result?.outcome === 'applied' ? serverTime : null,
      lastError: result?.error ?? null,
    };
  });
  await context.database.writeBatch(batch => updateQueue(batch, {savedOps}));
  return savedOps;
}

/** Makes one pass over the queue, in order. Resolves with whether an operation is left to retry. */
export async function pushOperations(
  context: SyncContext,
  signal: AbortSignal,
): Promise<boolean> {
  const unapplied = new UnappliedOperations();
  let hasOperationsToRetry = false;
  let cursor = 0;
  while (true) {
    const candidates = await context.database.fetchRows(
      syncOpsTable,
      IS_UNSENT,
      Q.where('sequence', Q.gt(cursor)),
      IN_QUEUE_ORDER,
      Q.take(MAX_OPERATION_COUNT),
    );
    if (candidates.length === 0) {
      return hasOperationsToRetry;
    }
    const {selectedOps, lastSequence} = await selectOperations(
      candidates,
      unapplied,
      context.database.timeSlicer,
    );
    cursor = lastSequence;
    const answeredOps =
      selectedOps.length > 0
        ? await pushAndStoreResults(context, selectedOps, signal)
        : [];
    for (const syncOp of answeredOps.filter(
      ({status}) => status !== 'acknowledged',
    )) {
      unapplied.addOperation(syncOp);
      hasOperationsToRetry ||= syncOp.status === 'pending';
    }
  }
}
