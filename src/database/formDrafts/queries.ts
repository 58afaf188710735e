import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';
import {listDefinitionChanges} from '../../forms/editing/changes';
import type {ErrorCode, FormRecord, FormVersionRecord} from '../../types';
import {formsTable, formVersionsTable} from '../forms/table';
import type {LocalDatabase} from '../LocalDatabase';
import {pullStatesTable} from '../pullStates/table';
import {IS_NOT_PULLED, type SyncOp, syncOpsTable} from '../syncOps/table';
import {type FormDraft, formDraftsTable} from './table';

/** What the server has of one form, and what is on its way there. */
export interface PublicationState {
  form: FormRecord | null;
  currentVersion: FormVersionRecord | null;
  /** The version that the draft builds on. */
  baseVersion: FormVersionRecord | null;
  isWaiting: boolean;
  refusalCode: ErrorCode | null;
}

export interface WorkingCopy {
  draft: FormDraft;
  publication: PublicationState;
  /** The number of unpublished changes; 0 for a form that was never published. */
  changeCount: number;
}

type DraftOrigin = Pick<FormDraft, 'id' | 'baseVersion' | 'queuedVersionId'>;

const PUBLICATION_TABLES = [formsTable, formVersionsTable, syncOpsTable];

/** True when another admin published after the draft was started. */
export function hasVersionConflict({
  currentVersion,
  baseVersion,
}: PublicationState): boolean {
  return (currentVersion?.version ?? 0) > (baseVersion?.version ?? 0);
}

export function getNextVersion({currentVersion}: PublicationState): number {
  return (currentVersion?.version ?? 0) + 1;
}

export function fetchPublishOperations(
  database: LocalDatabase,
  formId: string,
): Promise<SyncOp[]> {
  return database.fetchRows(
    syncOpsTable,
    Q.where('rootId', formId),
    Q.where('type', 'form.publish'),
    IS_NOT_PULLED,
  );
}

async function findNewestVersion(
  database: LocalDatabase,
  formId: string,
  clause: Q.Where,
): Promise<FormVersionRecord | null> {
  const [row] = await database.fetchRows(
    formVersionsTable,
    Q.where('formId', formId),
    clause,
    Q.sortBy('version', Q.desc),
    Q.take(1),
  );
  return row?.record ?? null;
}

async function fetchPublicationState(
  database: LocalDatabase,
  {id, baseVersion, queuedVersionId}: DraftOrigin,
): Promise<PublicationState> {
  const form = (await database.findRow(formsTable, id))?.record ?? null;
  const [syncOp] = await fetchPublishOperations(database, id);
  const isRefused = syncOp?.status === 'failed';
  const isBase = Q.or(
    Q.where('version', baseVersion),
    Q.where('id', queuedVersionId),
  );
  return {
    form,
    currentVersion:
      form &&
      (await findNewestVersion(
        database,
        id,
        Q.where('id', form.currentVersionId),
      )),
    baseVersion: await findNewestVersion(database, id, isBase),
    isWaiting: syncOp !== undefined && !isRefused,
    refusalCode: isRefused ? (syncOp.lastError?.code ?? null) : null,
  };
}

export function observePublicationState(
  database: LocalDatabase,
  origin: DraftOrigin,
): Observable<PublicationState> {
  return database.observeResult(PUBLICATION_TABLES, () =>
    fetchPublicationState(database, origin),
  );
}

/** Returns the stored draft if it has unpublished work, and else a copy of the current version. */
export async function findWorkingCopy(
  database: LocalDatabase,
  companyId: string,
  formId: string,
): Promise<WorkingCopy | null> {
  const storedDraft = await database.findRow(formDraftsTable, formId);
  const origin = {id: formId, baseVersion: 0, queuedVersionId: null};
  const publication = await fetchPublicationState(
    database,
    storedDraft ?? origin,
  );
  const {form, baseVersion, currentVersion, isWaiting} = publication;
  if (storedDraft) {
    const changeCount = baseVersion
      ? listDefinitionChanges(baseVersion.definition, storedDraft.definition)
          .length
      : 0;
    if (!baseVersion || changeCount > 0 || isWaiting) {
      return {draft: {...storedDraft}, publication, changeCount};
    }
  }
  if (!form || !currentVersion) {
    return null;
  }
  const {version, definition} = currentVersion;
  return {
    draft: {
      ...origin,
      companyId,
      templateKey: form.templateKey,
      baseVersion: version,
      definition,
    },
    publication: {...publication, baseVersion: currentVersion},
    changeCount: 0,
  };
}

/** Emits a working copy of each form and draft. */
export function observeWorkingCopies(
  database: LocalDatabase,
  companyId: string,
): Observable<WorkingCopy[]> {
  const inCompany = Q.where('companyId', companyId);
  return database.observeResult(
    [...PUBLICATION_TABLES, formDraftsTable],
    async () => {
      const formIds = new Set([
        ...(await database.fetchIds(formsTable, inCompany)),
        ...(await database.fetchIds(formDraftsTable, inCompany)),
      ]);
      const copies = await Promise.all(
        [...formIds].map(id => findWorkingCopy(database, companyId, id)),
      );
      return copies.filter(copy => copy !== null);
    },
  );
}

/** Emits how far a company is with its first form; `unknown` before its first pull. */
export function observeFirstFormStage(
  database: LocalDatabase,
  companyId: string,
): Observable<'unknown' | 'none' | 'draft' | 'published'> {
  const inCompany = Q.where('companyId', companyId);
  return database.observeResult(
    [formsTable, formDraftsTable, pullStatesTable],
    async () => {
      if (await database.countRows(formsTable, inCompany)) {
        return 'published';
      }
      if (await database.countRows(formDraftsTable, inCompany)) {
        return 'draft';
      }
      return (await database.hasRow(pullStatesTable, companyId))
        ? 'none'
        : 'unknown';
    },
  );
}
