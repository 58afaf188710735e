import {Q} from '@nozbe/watermelondb';
import type {Batch} from '../Batch';
import type {LocalDatabase} from '../LocalDatabase';
import {getAffectedIds, isAppliedLocally} from '../syncOps/operationLinks';
import type {EntityName} from '../syncOps/operationLinks';
import {IS_NOT_PULLED, syncOpsTable} from '../syncOps/table';
import type {SyncOp} from '../syncOps/table';
import type {BaseRow} from '../table';
import {getServerRecord} from './syncedRow';
import type {SyncedRow, SyncState} from './syncedRow';
import type {PulledRecords, RecordUpdate, SyncedEntity} from './types';

export type AnyEntity = SyncedEntity<BaseRow, SyncedRow<BaseRow>>;

/** A null value is a record that the server no longer shows to this user. */
type ServerRecords = Map<string, BaseRow | null>;

function getChangedOps({
  savedOps = [],
  deletedOps = [],
}: RecordUpdate): SyncOp[] {
  return [...savedOps, ...deletedOps];
}

function getSyncState(syncOps: SyncOp[]): SyncState {
  // A report has a state of its own, which says nothing about its visit.
  const statuses = syncOps
    .filter(syncOp => syncOp.type !== 'report.send')
    .map(syncOp => syncOp.status);
  if (statuses.includes('failed')) {
    return 'failed';
  }
  if (statuses.includes('pending')) {
    return 'waiting';
  }
  return syncOps.length > 0 ? 'sent' : 'synced';
}

/** On a reset, this also deletes the company's rows that no operation applies to. */
async function collectServerRecords(
  batch: Batch,
  entity: AnyEntity,
  pulled: PulledRecords,
): Promise<ServerRecords> {
  const records: ServerRecords = new Map();
  if (pulled.isReset) {
    const inCompany = Q.where('companyId', pulled.companyId);
    await batch.deleteRows(entity.table, inCompany);
    const changedIds = await batch.database.fetchIds(
      entity.table,
      inCompany,
      Q.where('syncState', Q.notEq('synced')),
    );
    changedIds.forEach(id => records.set(id, null));
  }
  entity
    .selectRecords(pulled)
    ?.forEach(record => records.set(record.id, record));
  pulled.removals
    ?.filter(removal => removal.entity === entity.name)
    .forEach(removal => records.set(removal.id, null));
  return records;
}

/** Returns the operations that apply to each record once `update` is committed. */
async function fetchOpsByRecordId(
  database: LocalDatabase,
  entityName: EntityName,
  rootIds: string[],
  update: RecordUpdate,
): Promise<Map<string, SyncOp[]>> {
  const storedOps = await database.fetchRows(
    syncOpsTable,
    Q.where('rootId', Q.oneOf([...new Set(rootIds)])),
    IS_NOT_PULLED,
  );
  const changedOpIds = new Set(getChangedOps(update).map(({id}) => id));
  const syncOps = storedOps
    .filter(({id}) => !changedOpIds.has(id))
    .concat(update.savedOps?.filter(({status}) => status !== 'pulled') ?? [])
    .sort((left, right) => left.sequence - right.sequence);

  const opsByRecordId = new Map<string, SyncOp[]>();
  for (const syncOp of syncOps) {
    await database.timeSlicer.yieldIfExpired();
    for (const id of getAffectedIds(syncOp, entityName)) {
      opsByRecordId.set(id, [...(opsByRecordId.get(id) ?? []), syncOp]);
    }
  }
  return opsByRecordId;
}

/** Rewrites each row of `entity` that `update` affects, as server record plus operations. */
export async function rebuildEntity(
  batch: Batch,
  entity: AnyEntity,
  update: RecordUpdate,
): Promise<void> {
  const {database} = batch;
  const {pulled} = update;
  const serverRecords: ServerRecords = pulled
    ? await collectServerRecords(batch, entity, pulled)
    : new Map();
  const ids = new Set([
    ...serverRecords.keys(),
    ...getChangedOps(update).flatMap(syncOp =>
      getAffectedIds(syncOp, entity.name),
    ),
    ...((await entity.fetchDependentIds?.(batch)) ?? []),
  ]);
  if (ids.size === 0) {
    return;
  }

  const storedRows = await database.fetchRowsById(entity.table, [...ids]);
  const rootIds = [...ids].map(id => {
    if (!entity.getRootId) {
      return id;
    }
    const record = serverRecords.get(id) ?? storedRows.get(id)?.record;
    return record ? entity.getRootId(record) : id;
  });
  const opsByRecordId = await fetchOpsByRecordId(
    database,
    entity.name,
    rootIds,
    update,
  );

  function rebuildRow(id: string): SyncedRow<BaseRow> | null {
    const storedRow = storedRows.get(id);
    const syncOps = opsByRecordId.get(id) ?? [];
    const serverRecord =
      storedRow && !serverRecords.has(id) && !pulled?.isReset
        ? getServerRecord(storedRow)
        : (serverRecords.get(id) ?? null);
    const record = syncOps
      .filter(isAppliedLocally)
      .reduce<BaseRow | null>(
        (value, syncOp) => entity.applyOperation(value, syncOp, id),
        serverRecord,
      );
    const companyId = (storedRow ?? syncOps[0] ?? pulled)?.companyId;
    if (!record || !companyId) {
      return null;
    }
    const baseRecord = syncOps.length > 0 ? serverRecord : null;
    return {
      id,
      companyId,
      syncState: getSyncState(syncOps),
      record,
      baseRecord,
    };
  }

  const rebuiltRows = await database.timeSlicer.mapItems(ids, rebuildRow);
  const rows = rebuiltRows.filter(row => row !== null);
  // A put replaces the deletion, so only the records that no longer exist lose their rows.
  ids.forEach(id => batch.deleteRow(entity.table, id));
  for (const row of await entity.addColumns(rows, batch)) {
    batch.putRow(entity.table, row);
  }
}
