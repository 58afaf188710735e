import type {
  ReportSendPayload,
  RevisionEntry,
  VisitEditPayload,
  VisitRecord,
  VisitRevisionRecord,
  VisitSubmitPayload,
} from '../../types';
import type {SyncOp} from '../syncOps/table';
import {formatTimestamp} from '../writeContext';
import {applyVisitChanges, compareVisits} from './changes';

/** The server assigns the real number and receive time. */
function buildProvisionalRevision(
  revision: number,
  editedBy: string,
  editedAt: string,
  entries: RevisionEntry[],
): VisitRevisionRecord {
  return {
    revision,
    editedBy,
    editedAt,
    receivedAt: editedAt,
    clockOffsetSeconds: 0,
    entries,
  };
}

function buildSubmittedVisit(
  {visitId, ...values}: VisitSubmitPayload,
  formId: string,
  userId: string,
): VisitRecord {
  return {
    ...values,
    id: visitId,
    formId,
    userId,
    receivedAt: values.submittedAt,
    revision: 1,
    badResultCount: 0,
    flags: [],
    voidReason: null,
    receivedMediaIds: [],
    revisions: [buildProvisionalRevision(1, userId, values.submittedAt, [])],
    reportDeliveries: [],
  };
}

function applyEdit(
  visit: VisitRecord,
  {changes, editedAt}: VisitEditPayload,
  userId: string,
): VisitRecord {
  const editedVisit = applyVisitChanges(visit, changes);
  const entries = compareVisits(visit, editedVisit).map(entry => ({
    ...entry,
    isApplied: true,
    conflictingUserId: null,
  }));
  if (entries.length === 0) {
    return visit;
  }
  const revision = visit.revision + 1;
  return {
    ...editedVisit,
    revision,
    revisions: [
      ...visit.revisions,
      buildProvisionalRevision(revision, userId, editedAt, entries),
    ],
  };
}

function addReportDelivery(
  visit: VisitRecord,
  {deliveryId, recipientEmail}: ReportSendPayload,
  {userId, createdAt}: SyncOp,
): VisitRecord {
  if (visit.reportDeliveries.some(({id}) => id === deliveryId)) {
    return visit;
  }
  return {
    ...visit,
    reportDeliveries: [
      ...visit.reportDeliveries,
      {
        id: deliveryId,
        visitId: visit.id,
        sentBy: userId,
        recipientEmail,
        revision: visit.revision,
        state: 'sending',
        refusalReason: null,
        requestedAt: formatTimestamp(createdAt),
        sentAt: null,
      },
    ],
  };
}

export function applyVisitOperation(
  visit: VisitRecord | null,
  syncOp: SyncOp,
): VisitRecord | null {
  const {operation, userId, visitEffects} = syncOp;
  switch (operation.type) {
    case 'visit.submit':
      return (
        visit ??
        (visitEffects &&
          buildSubmittedVisit(operation.payload, visitEffects.formId, userId))
      );
    case 'visit.edit':
      return visit && applyEdit(visit, operation.payload, userId);
    case 'report.send':
      return visit && addReportDelivery(visit, operation.payload, syncOp);
    default:
      return visit;
  }
}
