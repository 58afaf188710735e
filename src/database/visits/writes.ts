import type {VisitChange} from '../../types';
import {getBaseRevision} from '../syncedRecords/syncedRow';
import {queueOperations} from '../syncOps/queueOperations';
import {formatTimestamp} from '../writeContext';
import type {WriteContext} from '../writeContext';
import {applyVisitChanges, diffVisits} from './changes';
import {visitsTable} from './table';

/** Edits a visit without a draft, as when voiding it or attaching a file. */
export async function editVisit(
  context: WriteContext,
  visitId: string,
  requestedChanges: VisitChange[],
): Promise<void> {
  await queueOperations(context, async () => {
    const visit = await context.database.requireRow(visitsTable, visitId);
    const payload = {
      visitId,
      baseRevision: getBaseRevision(visit),
      editedAt: formatTimestamp(context.clock.now()),
      changes: diffVisits(
        visit.record,
        applyVisitChanges(visit.record, requestedChanges),
      ),
    };
    return payload.changes.length > 0
      ? [{type: 'visit.edit', companyId: visit.companyId, payload}]
      : [];
  });
}
