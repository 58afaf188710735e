import type {Observable} from 'rxjs';
import type {FormDefinition} from '../../types';
import {companiesTable} from '../companies/table';
import {customersTable, sitesTable} from '../customers/table';
import {followUpsTable} from '../followUps/table';
import {findDefinition} from '../forms/queries';
import {formsTable} from '../forms/table';
import type {LocalDatabase} from '../LocalDatabase';
import {membersTable} from '../members/table';
import {buildVisitItems, VISIT_ITEM_TABLES} from '../visits/queries';
import {visitsTable} from '../visits/table';

/** What a user recognizes a record by. */
export interface SyncSubject {
  definition?: FormDefinition | null;
  name?: string | null;
  submittedAt?: number;
}

async function findRecordName(
  database: LocalDatabase,
  recordId: string,
): Promise<string | undefined> {
  const namedRow =
    (await database.findRow(customersTable, recordId)) ??
    (await database.findRow(sitesTable, recordId)) ??
    (await database.findRow(companiesTable, recordId));
  return (
    namedRow?.record.name ??
    (await database.findRow(membersTable, recordId))?.record.displayName
  );
}

async function fetchSyncSubject(
  database: LocalDatabase,
  recordId: string,
): Promise<SyncSubject> {
  const followUp = await database.findRow(followUpsTable, recordId);
  const visit = await database.findRow(
    visitsTable,
    followUp?.record.visitId ?? recordId,
  );
  if (visit) {
    const [item] = await buildVisitItems(database, [visit]);
    return {
      definition: item?.definition,
      name:
        (item?.site ?? item?.customer)?.record.name ?? visit.record.workOrder,
      submittedAt: visit.submittedAt,
    };
  }
  const form = await database.findRow(formsTable, recordId);
  return form
    ? {definition: await findDefinition(database, form.record.currentVersionId)}
    : {name: await findRecordName(database, recordId)};
}

/** `recordId` may name a record of any kind. A follow-up is described by its visit. */
export function observeSyncSubject(
  database: LocalDatabase,
  recordId: string,
): Observable<SyncSubject> {
  return database.observeResult(VISIT_ITEM_TABLES, () =>
    fetchSyncSubject(database, recordId),
  );
}
