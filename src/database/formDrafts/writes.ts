import {Q} from '@nozbe/watermelondb';
import {v4 as createUuid} from 'uuid';
import type {Batch} from '../Batch';
import {publishForm} from '../forms/writes';
import {updateQueue} from '../syncOps/updateQueue';
import type {WriteContext} from '../writeContext';
import {fetchPublishOperations, findWorkingCopy} from './queries';
import {type FormDraft, formDraftsTable} from './table';

export type NewFormDraft = Pick<FormDraft, 'templateKey' | 'definition'>;

export function saveFormDraft(
  {database}: WriteContext,
  draft: FormDraft,
): Promise<void> {
  return database.writeBatch(batch => batch.putRow(formDraftsTable, draft));
}

/** Resolves with the id of the new form. */
export async function createFormDraft(
  context: WriteContext,
  companyId: string,
  {templateKey, definition}: NewFormDraft,
): Promise<string> {
  const id = createUuid();
  await saveFormDraft(context, {
    id,
    companyId,
    templateKey,
    definition,
    baseVersion: 0,
    queuedVersionId: null,
  });
  return id;
}

/** Queues the next version, and resolves with the draft as it is now stored. */
export async function publishFormDraft(
  context: WriteContext,
  draft: FormDraft,
): Promise<FormDraft> {
  const {id: formId, companyId, baseVersion, templateKey, definition} = draft;
  const formVersionId = createUuid();
  const queuedDraft = {...draft, queuedVersionId: formVersionId};
  await publishForm(
    context,
    companyId,
    {formId, formVersionId, baseVersion, templateKey, definition},
    batch => batch.putRow(formDraftsTable, queuedDraft),
  );
  return queuedDraft;
}

async function deleteRefusedPublications(
  batch: Batch,
  formId: string,
): Promise<void> {
  const syncOps = await fetchPublishOperations(batch.database, formId);
  await updateQueue(batch, {
    deletedOps: syncOps.filter(({status}) => status === 'failed'),
  });
}

/** Saves a draft that now builds on another admin's version, which settles its refusal. */
export function saveRebasedFormDraft(
  {database}: WriteContext,
  draft: FormDraft,
): Promise<void> {
  return database.writeBatch(async batch => {
    batch.putRow(formDraftsTable, draft);
    await deleteRefusedPublications(batch, draft.id);
  });
}

export function deleteFormDraft(
  {database}: WriteContext,
  formId: string,
): Promise<void> {
  return database.writeBatch(async batch => {
    batch.deleteRow(formDraftsTable, formId);
    await deleteRefusedPublications(batch, formId);
  });
}

/** Deletes the drafts of a company that hold no unpublished work. */
export async function deletePublishedFormDrafts(
  batch: Batch,
  companyId: string,
): Promise<void> {
  const {database} = batch;
  for (const id of await database.fetchIds(
    formDraftsTable,
    Q.where('companyId', companyId),
  )) {
    const workingCopy = await findWorkingCopy(database, companyId, id);
    if (workingCopy?.publication.baseVersion && workingCopy.changeCount === 0) {
      batch.deleteRow(formDraftsTable, id);
    }
  }
}
