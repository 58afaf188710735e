import {Q} from '@nozbe/watermelondb';
import type {Batch} from '../Batch';
import type {PulledRecords} from '../syncedRecords/types';
import {visitsTable} from '../visits/table';
import type {VisitRow} from '../visits/table';
import {nextStepsTable} from './table';

function getNextStepId(visit: VisitRow): string {
  return visit.customerId ?? visit.id;
}

function saveNextStep(batch: Batch, id: string, candidates: VisitRow[]): void {
  const [visit] = candidates
    .filter(candidate => getNextStepId(candidate) === id)
    .sort((left, right) => right.submittedAt - left.submittedAt);
  if (!visit) {
    batch.deleteRow(nextStepsTable, id);
    return;
  }
  batch.putRow(nextStepsTable, {
    id,
    companyId: visit.companyId,
    visitId: visit.id,
    userId: visit.userId,
    isOpen: visit.nextStep !== null,
    dueDate: visit.nextStepDate,
  });
}

/** Recomputes the next step of each customer whose visits `batch` writes or deletes. */
export async function updateNextSteps(
  batch: Batch,
  pulled?: PulledRecords,
): Promise<void> {
  const {database} = batch;
  const newVisits = batch
    .getPutRows(visitsTable)
    .filter(visit => visit.asksNextStep && !visit.isVoid);
  if (pulled?.isReset) {
    await batch.deleteRows(
      nextStepsTable,
      Q.where('companyId', pulled.companyId),
    );
    newVisits.forEach(visit =>
      saveNextStep(batch, getNextStepId(visit), newVisits),
    );
    return;
  }

  const changedVisitIds = batch.getChangedIds(visitsTable);
  const staleRows = await database.fetchRows(
    nextStepsTable,
    Q.where('visitId', Q.oneOf(changedVisitIds)),
  );
  for (const id of new Set([
    ...staleRows.map(row => row.id),
    ...newVisits.map(getNextStepId),
  ])) {
    const storedVisits = await database.fetchRows(
      visitsTable,
      Q.where('customerId', id),
      Q.where('asksNextStep', true),
      Q.where('isVoid', false),
      Q.where('id', Q.notIn(changedVisitIds)),
      Q.sortBy('submittedAt', Q.desc),
      Q.take(1),
    );
    saveNextStep(batch, id, [...newVisits, ...storedVisits]);
  }
}
