import {Q} from '@nozbe/watermelondb';
import {
  IS_UNSENT,
  type SyncOp,
  syncOpsTable,
} from '../../../src/database/syncOps/table';
import type {ActionContext} from './context';

function listEditedRemarks(syncOps: SyncOp[]): string[] {
  return syncOps
    .flatMap(({operation}) =>
      operation.type === 'visit.edit' ? operation.payload.changes : [],
    )
    .filter(change => change.key === 'remarks')
    .map(change => String(change.value));
}

/**
 * Calls `saveEdit`. An edit of a refused visit replaces that visit's unsent operations, so a value
 * that its author has overwritten is never sent, and a refused submission is sent as corrected.
 */
export async function trackVisitEdit(
  {expectations, phone}: ActionContext,
  visitId: string,
  saveEdit: () => Promise<unknown>,
): Promise<void> {
  const fetchUnsentOps = () =>
    phone.session.database.fetchRows(
      syncOpsTable,
      Q.where('rootId', visitId),
      IS_UNSENT,
    );
  const earlierOps = await fetchUnsentOps();
  await saveEdit();
  if (!earlierOps.some(({status}) => status === 'failed')) {
    return;
  }

  const currentOps = await fetchUnsentOps();
  const currentRemarks = listEditedRemarks(currentOps);
  for (const marker of listEditedRemarks(earlierOps)) {
    if (!currentRemarks.includes(marker)) {
      expectations.savedMarkers.delete(marker);
    }
  }
  for (const {operation} of currentOps) {
    if (operation.type === 'visit.submit') {
      const {content} = operation.payload;
      expectations.submittedContents.set(visitId, content);
      expectations.savedMarkers.delete(String(content.answers.remarks?.value));
    }
  }
}
