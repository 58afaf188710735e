import {Q} from '@nozbe/watermelondb';
import {switchMap} from 'rxjs';
import type {Observable} from 'rxjs';
import {buildEqualityClauses} from '../clauses';
import {findDefinition} from '../forms/queries';
import type {LocalDatabase} from '../LocalDatabase';
import {draftsTable} from './table';
import type {DraftRow, VisitDraft} from './table';

export async function addDefinition(
  database: LocalDatabase,
  row: DraftRow,
): Promise<VisitDraft> {
  const definition = row.formVersionId
    ? await findDefinition(database, row.formVersionId)
    : row.tryOutDefinition;
  if (!definition) {
    throw new Error(
      `Draft ${row.id} has no definition: formVersionId is ${row.formVersionId}`,
    );
  }
  return {...row, definition};
}

/** Emits the drafts of new visits, last changed first. Without `companyId`, all of them. */
export function observeVisitDrafts(
  database: LocalDatabase,
  companyId?: string,
): Observable<VisitDraft[]> {
  return database
    .observeRows(
      draftsTable,
      ...buildEqualityClauses({purpose: 'visit', companyId}),
      Q.sortBy('updatedAt', Q.desc),
    )
    .pipe(
      switchMap(rows =>
        Promise.all(rows.map(row => addDefinition(database, row))),
      ),
    );
}
