import {Q} from '@nozbe/watermelondb';
import {v4 as createUuid} from 'uuid';
import type {Operation} from '../../types';
import type {Batch} from '../Batch';
import type {LocalDatabase} from '../LocalDatabase';
import {queueUploads} from '../media/uploads';
import {buildVisitEffects} from '../visits/effects';
import type {WriteContext} from '../writeContext';
import {combineOperations} from './combineOperations';
import {requireSendableSize} from './operationLimits';
import {getOrderingKey, getRootId} from './operationLinks';
import {IN_QUEUE_ORDER, IS_UNSENT, syncOpsTable} from './table';
import type {SyncOp} from './table';
import {updateQueue} from './updateQueue';

type WithoutEnvelope<Each> = Each extends Operation
  ? Omit<Each, 'id' | 'schemaVersion'>
  : never;

export type OperationInput = WithoutEnvelope<Operation>;

interface Correction {
  operation: Operation;
  replacedOps: SyncOp[];
}

async function fetchLastSequence(database: LocalDatabase): Promise<number> {
  const [lastOp] = await database.fetchRows(
    syncOpsTable,
    Q.sortBy('sequence', Q.desc),
    Q.take(1),
  );
  return lastOp?.sequence ?? 0;
}

/** Folds a failed operation of the same record, and those behind it, into `operation`. */
async function buildCorrection(
  database: LocalDatabase,
  operation: Operation,
): Promise<Correction> {
  const unsentOps = await database.fetchRows(
    syncOpsTable,
    Q.where('rootId', getRootId(operation)),
    IS_UNSENT,
    IN_QUEUE_ORDER,
  );
  const earlierOps = unsentOps.filter(
    syncOp => getOrderingKey(syncOp.operation) === getOrderingKey(operation),
  );
  const [firstOp, ...heldOps] = earlierOps;
  const combined =
    firstOp?.status === 'failed' &&
    [
      ...heldOps.map(syncOp => syncOp.operation),
      operation,
    ].reduce<Operation | null>(
      (earlier, later) => earlier && combineOperations(earlier, later),
      firstOp.operation,
    );
  return combined
    ? {operation: {...combined, id: operation.id}, replacedOps: earlierOps}
    : {operation, replacedOps: []};
}

async function addOperations(
  context: WriteContext,
  batch: Batch,
  inputs: OperationInput[],
): Promise<void> {
  const {database} = context;
  const lastSequence = await fetchLastSequence(database);
  const savedOps: SyncOp[] = [];
  const deletedOps: SyncOp[] = [];
  for (const input of inputs) {
    const {operation, replacedOps} = await buildCorrection(database, {
      ...input,
      id: createUuid(),
      schemaVersion: 1,
    });
    requireSendableSize(operation);
    deletedOps.push(...replacedOps);
    savedOps.push({
      id: operation.id,
      companyId: operation.companyId,
      userId: context.userId,
      type: operation.type,
      sequence: lastSequence + savedOps.length + 1,
      rootId: getRootId(operation),
      status: 'pending',
      attempts: 0,
      isResent: false,
      changeCounter: null,
      createdAt: context.clock.now(),
      acknowledgedAt: null,
      lastError: null,
      visitEffects: await buildVisitEffects(database, operation, replacedOps),
      operation,
      // A correction stays ahead of the operations that depend on it.
      ...(replacedOps[0] && {sequence: replacedOps[0].sequence}),
    });
    await queueUploads(batch, operation);
  }
  await updateQueue(batch, {savedOps, deletedOps});
}

/**
 * Commits the operations that `buildOperations` returns, the records that they
 * change and the rows that it adds to `batch`, in one transaction. Resolves with
 * whether anything was queued.
 */
export async function queueOperations(
  context: WriteContext,
  buildOperations: (
    batch: Batch,
  ) => OperationInput[] | Promise<OperationInput[]>,
): Promise<boolean> {
  const isQueued = await context.database.writeBatch(async batch => {
    const inputs = await buildOperations(batch);
    await addOperations(context, batch, inputs);
    return inputs.length > 0;
  });
  if (isQueued) {
    context.requestSync();
  }
  return isQueued;
}
