import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';
import {customersTable, sitesTable} from '../customers/table';
import {draftsTable} from '../drafts/table';
import {hasEditChanges} from '../drafts/writes';
import type {LocalDatabase} from '../LocalDatabase';
import {
  buildVisitItems,
  VISIT_ITEM_TABLES,
  type VisitListItem,
} from './queries';
import {visitsTable} from './table';

/** Emits the visits that have an edit draft with changes. */
export function observeUnsavedEdits(
  database: LocalDatabase,
): Observable<VisitListItem[]> {
  return database.observeResult(
    [draftsTable, ...VISIT_ITEM_TABLES],
    async () => {
      const drafts = await database.fetchRows(
        draftsTable,
        Q.where('purpose', 'edit'),
      );
      const visits = await database.fetchRowsById(
        visitsTable,
        drafts.filter(hasEditChanges).map(({visitId}) => visitId),
      );
      return buildVisitItems(database, [...visits.values()]);
    },
  );
}

/** Emits the names of customers and sites by id. A merged one keeps its own name. */
export function observeReferenceNames(
  database: LocalDatabase,
  ids: string[],
): Observable<Record<string, string>> {
  return database.observeResult([customersTable, sitesTable], async () => {
    const customers = await database.fetchRowsById(customersTable, ids);
    const sites = await database.fetchRowsById(sitesTable, ids);
    return Object.fromEntries(
      [...customers, ...sites].map(([id, {record}]) => [id, record.name]),
    );
  });
}
