import type {Operation, VisitEditOperation} from '../../types';
import {applyVisitChanges, mergeVisitChanges} from '../visits/changes';

function combineVisitOperations(
  earlier: Operation,
  {payload}: VisitEditOperation,
): Operation | null {
  if (earlier.type === 'visit.edit') {
    const changes = mergeVisitChanges(earlier.payload.changes, payload.changes);
    return {
      ...earlier,
      payload: {...earlier.payload, editedAt: payload.editedAt, changes},
    };
  }
  // A submission has no field for the reason of a void.
  const isVoid = payload.changes.some(
    change => change.kind === 'header' && change.key === 'voidReason',
  );
  return earlier.type === 'visit.submit' && !isVoid
    ? {...earlier, payload: applyVisitChanges(earlier.payload, payload.changes)}
    : null;
}

/**
 * Returns one operation with the effect of `earlier` followed by `later`, which
 * have the same ordering key, or null when no single operation can express it.
 */
export function combineOperations(
  earlier: Operation,
  later: Operation,
): Operation | null {
  if (later.type === 'visit.edit') {
    return combineVisitOperations(earlier, later);
  }
  if (!('changes' in later.payload)) {
    return later;
  }
  const {changes, ...editFields} = later.payload;
  const payload =
    'changes' in earlier.payload
      ? {...editFields, changes: {...earlier.payload.changes, ...changes}}
      : {...earlier.payload, ...changes};
  return {...earlier, payload} as Operation;
}
