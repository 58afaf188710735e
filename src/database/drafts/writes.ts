import {Q} from '@nozbe/watermelondb';
import {v4 as createUuid} from 'uuid';
import {createEmptyContent} from '../../forms/content';
import type {FormDefinition} from '../../types';
import type {Batch, BatchExtension} from '../Batch';
import {formVersionsTable} from '../forms/table';
import type {LocalDatabase} from '../LocalDatabase';
import {capturesTable} from '../media/tables';
import {isSameJson} from '../syncedRecords/edits';
import {getBaseRevision} from '../syncedRecords/syncedRow';
import {requireSendableVisit} from '../syncOps/operationLimits';
import {queueOperations} from '../syncOps/queueOperations';
import type {OperationInput} from '../syncOps/queueOperations';
import {diffVisits} from '../visits/changes';
import {visitsTable} from '../visits/table';
import {formatTimestamp} from '../writeContext';
import type {Clock, WriteContext} from '../writeContext';
import {draftsTable} from './table';
import type {DraftPurpose, DraftRow, DraftValues, VisitDraft} from './table';

function addDraft(
  batch: Batch,
  clock: Clock,
  values: Partial<DraftRow> & Pick<DraftRow, 'companyId' | 'purpose'>,
): string {
  const id = createUuid();
  batch.putRow(draftsTable, {
    id,
    visitId: id,
    formId: null,
    formVersionId: null,
    customerId: null,
    siteId: null,
    workOrder: null,
    lat: null,
    lng: null,
    gpsAccuracyM: null,
    stepId: null,
    instanceId: null,
    startedAt: clock.now(),
    updatedAt: clock.now(),
    inputTexts: {},
    editBase: null,
    tryOutDefinition: null,
    ...values,
    content: values.content ?? createEmptyContent(),
  });
  return id;
}

export function startVisitDraft(
  {database, clock}: WriteContext,
  values: Partial<DraftValues> & {formVersionId: string},
): Promise<string> {
  return database.writeBatch(async batch => {
    const {companyId, formId} = await database.requireRow(
      formVersionsTable,
      values.formVersionId,
    );
    return addDraft(batch, clock, {
      ...values,
      purpose: 'visit',
      companyId,
      formId,
    });
  });
}

export function hasEditChanges(draft: DraftRow): boolean {
  return (
    draft.editBase !== null && diffVisits(draft.editBase, draft).length > 0
  );
}

/** A shot is not in its draft until it is resized, which a full disk can delay. */
async function hasWaitingCaptures(
  database: LocalDatabase,
  draftId: string,
): Promise<boolean> {
  return (
    (await database.countRows(capturesTable, Q.where('holderId', draftId))) > 0
  );
}

/** Resumes the visit's open edit, unless that has no changes and the visit has changed. */
export function startEditDraft(
  {database, clock}: WriteContext,
  visitId: string,
): Promise<string> {
  return database.writeBatch(async batch => {
    const visit = await database.requireRow(visitsTable, visitId);
    const {companyId, formId, formVersionId, customerId, siteId, workOrder} =
      visit;
    const {lat, lng, gpsAccuracyM, content} = visit.record;
    const editableValues = {customerId, siteId, workOrder, content};
    const editBase = {...editableValues, revision: getBaseRevision(visit)};

    const [openDraft] = await database.fetchRows(
      draftsTable,
      Q.where('visitId', visitId),
    );
    if (openDraft) {
      if (
        hasEditChanges(openDraft) ||
        isSameJson(openDraft.editBase, editBase) ||
        (await hasWaitingCaptures(database, openDraft.id))
      ) {
        return openDraft.id;
      }
      batch.deleteRow(draftsTable, openDraft.id);
    }
    return addDraft(batch, clock, {
      ...editableValues,
      purpose: 'edit',
      companyId,
      visitId,
      formId,
      formVersionId,
      lat,
      lng,
      gpsAccuracyM,
      editBase,
    });
  });
}

export function startTryOutDraft(
  {database, clock}: WriteContext,
  {companyId, definition}: {companyId: string; definition: FormDefinition},
): Promise<string> {
  return database.writeBatch(batch =>
    addDraft(batch, clock, {
      purpose: 'tryOut',
      companyId,
      tryOutDefinition: definition,
    }),
  );
}

/** See `DraftStore.updateDraft`. */
export function updateDraft(
  {drafts, clock}: Pick<WriteContext, 'drafts' | 'clock'>,
  draftId: string,
  getChanges: (draft: VisitDraft) => Partial<DraftValues>,
  extendBatch?: BatchExtension,
): Promise<boolean> {
  return drafts.updateDraft(
    draftId,
    draft => ({...getChanges(draft), updatedAt: clock.now()}),
    extendBatch,
  );
}

/** Replaces a draft with its operations. A second call finds no draft and queues nothing. */
async function finishDraft(
  context: WriteContext,
  draftId: string,
  expectedPurpose: DraftPurpose,
  buildOperations: (draft: VisitDraft) => OperationInput[],
): Promise<boolean> {
  const isQueued = await queueOperations(context, async batch => {
    const hasRow = await context.database.hasRow(draftsTable, draftId);
    const draft = hasRow && (await context.drafts.findDraft(draftId));
    if (!draft) {
      return [];
    }
    if (draft.purpose !== expectedPurpose) {
      throw new Error(
        `Draft ${draftId} has purpose ${draft.purpose}, expected ${expectedPurpose}`,
      );
    }
    requireSendableVisit(draft.definition, draft.content);
    batch.deleteRow(draftsTable, draftId);
    return buildOperations(draft);
  });
  context.drafts.closeDraft(draftId);
  return isQueued;
}

/** Resolves with the id of the visit, which is the draft's. */
export async function submitDraft(
  context: WriteContext,
  draftId: string,
): Promise<string> {
  await finishDraft(context, draftId, 'visit', draft => {
    const {companyId, formVersionId} = draft;
    if (!formVersionId) {
      throw new Error(`Draft ${draftId} has no formVersionId`);
    }
    const payload = {
      visitId: draft.visitId,
      formVersionId,
      customerId: draft.customerId,
      siteId: draft.siteId,
      workOrder: draft.workOrder?.trim() || null,
      startedAt: formatTimestamp(draft.startedAt),
      submittedAt: formatTimestamp(context.clock.now()),
      lat: draft.lat,
      lng: draft.lng,
      gpsAccuracyM: draft.gpsAccuracyM,
      content: draft.content,
    };
    return [{type: 'visit.submit', companyId, payload}];
  });
  return draftId;
}

/** Queues what differs from the start of the edit. Resolves with whether anything did. */
export function saveEditDraft(
  context: WriteContext,
  draftId: string,
): Promise<boolean> {
  return finishDraft(context, draftId, 'edit', draft => {
    const {companyId, visitId, editBase} = draft;
    if (!editBase || !hasEditChanges(draft)) {
      return [];
    }
    const payload = {
      visitId,
      baseRevision: editBase.revision,
      editedAt: formatTimestamp(context.clock.now()),
      changes: diffVisits(editBase, draft),
    };
    return [{type: 'visit.edit', companyId, payload}];
  });
}

export async function discardDraft(
  {database, drafts}: WriteContext,
  draftId: string,
): Promise<void> {
  await database.writeBatch(batch => batch.deleteRow(draftsTable, draftId));
  drafts.closeDraft(draftId);
}

/** Deletes the try-outs that were open when the app was last killed. */
export function deleteTryOutDrafts(database: LocalDatabase): Promise<void> {
  return database.writeBatch(batch =>
    batch.deleteRows(draftsTable, Q.where('purpose', 'tryOut')),
  );
}
