import type {Operation} from '../../types';
import type {SyncOp} from './table';

export type EntityName =
  'company' | 'customer' | 'followUp' | 'form' | 'member' | 'site' | 'visit';

interface OperationTarget {
  entity: EntityName;
  id: string;
}

/** Returns the record that `operation` changes. */
export function getTarget({
  type,
  payload,
  companyId,
}: Operation): OperationTarget {
  switch (type) {
    case 'visit.submit':
    case 'visit.edit':
    case 'report.send':
      return {entity: 'visit', id: payload.visitId};
    case 'customer.create':
    case 'customer.edit':
      return {entity: 'customer', id: payload.customerId};
    case 'customer.merge':
      return {entity: 'customer', id: payload.sourceId};
    case 'site.create':
    case 'site.edit':
      return {entity: 'site', id: payload.siteId};
    case 'site.merge':
      return {entity: 'site', id: payload.sourceId};
    case 'form.publish':
    case 'form.archive':
      return {entity: 'form', id: payload.formId};
    case 'followUp.edit':
    case 'followUp.addNote':
      return {entity: 'followUp', id: payload.followUpId};
    case 'company.edit':
      return {entity: 'company', id: companyId};
    case 'member.invite':
    case 'member.approve':
    case 'member.setRole':
    case 'member.remove':
      return {entity: 'member', id: payload.membershipId};
  }
}

export function getRootId(operation: Operation): string {
  const {payload} = operation;
  return 'visitId' in payload ? payload.visitId : getTarget(operation).id;
}

function getOpenedFollowUpIds({visitEffects}: SyncOp): string[] {
  return visitEffects?.openedFollowUps.map(followUp => followUp.id) ?? [];
}

/** Returns the ids of the records of `entity` that `syncOp` changes. */
export function getAffectedIds(syncOp: SyncOp, entity: EntityName): string[] {
  const target = getTarget(syncOp.operation);
  if (target.entity === entity) {
    return [target.id];
  }
  return entity === 'followUp' ? getOpenedFollowUpIds(syncOp) : [];
}

/**
 * Operations with the same key write the same values, so each waits for the one
 * before it, and a later one corrects an earlier one that failed.
 */
export function getOrderingKey(operation: Operation): string {
  const {id} = getTarget(operation);
  switch (operation.type) {
    case 'followUp.addNote':
    case 'report.send':
      return operation.id;
    case 'customer.merge':
    case 'site.merge':
    case 'form.archive':
      return `${operation.type}:${id}`;
    default:
      return id;
  }
}

export function isCreation({type}: SyncOp): boolean {
  return ['visit.submit', 'customer.create', 'site.create'].includes(type);
}

/** Returns the ids of the records that the server lacks until it applies `syncOp`. */
export function getCreatedIds(syncOp: SyncOp): string[] {
  const targetIds = isCreation(syncOp) ? [getTarget(syncOp.operation).id] : [];
  return [...targetIds, ...getOpenedFollowUpIds(syncOp)];
}

function getForeignIds({type, payload}: Operation): (string | null)[] {
  switch (type) {
    case 'visit.submit':
      return [payload.customerId, payload.siteId];
    case 'visit.edit':
      return payload.changes.map(change =>
        change.kind === 'reference' ? change.value : null,
      );
    case 'site.create':
      return [payload.customerId];
    case 'customer.merge':
    case 'site.merge':
      return [payload.targetId];
    case 'followUp.edit':
    case 'followUp.addNote':
      return [payload.visitId];
    default:
      return [];
  }
}

/** Returns the ids of all records that `operation` names. */
export function getReferencedIds(operation: Operation): string[] {
  return [getTarget(operation).id, ...getForeignIds(operation)].filter(
    id => id !== null,
  );
}

/** Refused input stays on screen to be corrected; a refused command has no effect. */
export function isAppliedLocally(syncOp: SyncOp): boolean {
  const holdsUserInput =
    isCreation(syncOp) ||
    syncOp.type.endsWith('.edit') ||
    syncOp.type === 'followUp.addNote';
  return syncOp.status !== 'failed' || holdsUserInput;
}
