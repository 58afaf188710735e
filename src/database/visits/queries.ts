import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';
import {listFields} from '../../forms/fields';
import type {FormDefinition, FormField} from '../../types';
import {fetchMergeTargets} from '../customers/merges';
import {customersTable, sitesTable} from '../customers/table';
import type {CustomerRow, SiteRow} from '../customers/table';
import {fetchDefinitions} from '../forms/queries';
import type {LocalDatabase} from '../LocalDatabase';
import {buildVisitClauses} from './filter';
import type {VisitFilter} from './filter';
import {visitsTable} from './table';
import type {VisitRow} from './table';

export interface VisitListItem {
  visit: VisitRow;
  /** The definition of the version that the visit was started on. */
  definition: FormDefinition;
  customer: CustomerRow | null;
  site: SiteRow | null;
}

export interface FailedQuestion {
  formId: string;
  /** The definition of the newest visit in which the question failed. */
  definition: FormDefinition;
  field: FormField;
  failureCount: number;
}

export const VISIT_ITEM_TABLES = [visitsTable, customersTable, sitesTable];

/** A first pull writes hundreds of pages, and each would otherwise cause a recount. */
const FAILURE_RECOUNT_INTERVAL_MS = 500;

const NEWEST_FIRST = Q.sortBy('submittedAt', Q.desc);

/** Joins each visit with its definition, customer and site. */
export async function buildVisitItems(
  database: LocalDatabase,
  visits: VisitRow[],
): Promise<VisitListItem[]> {
  const [definitions, customers, sites] = await Promise.all([
    fetchDefinitions(
      database,
      visits.map(visit => visit.formVersionId),
    ),
    fetchMergeTargets(
      database,
      customersTable,
      visits.map(visit => visit.customerId),
    ),
    fetchMergeTargets(
      database,
      sitesTable,
      visits.map(visit => visit.siteId),
    ),
  ]);
  return visits.flatMap(visit => {
    const definition = definitions.get(visit.formVersionId);
    const customer = customers.get(visit.customerId) ?? null;
    const site = sites.get(visit.siteId) ?? null;
    return definition ? [{visit, definition, customer, site}] : [];
  });
}

/** Emits the newest `limit` visits that match `filter`. */
export function observeVisits(
  database: LocalDatabase,
  filter: VisitFilter,
  limit: number,
): Observable<VisitListItem[]> {
  return database.observeResult(VISIT_ITEM_TABLES, async () => {
    const visits = await database.fetchRows(
      visitsTable,
      ...(await buildVisitClauses(database, filter)),
      NEWEST_FIRST,
      Q.take(limit),
    );
    return buildVisitItems(database, visits);
  });
}

export function observeVisit(
  database: LocalDatabase,
  visitId: string,
): Observable<VisitListItem | null> {
  return database.observeResult(VISIT_ITEM_TABLES, async () => {
    const visits = await database.fetchRows(
      visitsTable,
      Q.where('id', visitId),
    );
    const [item] = await buildVisitItems(database, visits);
    return item ?? null;
  });
}

export function observeVisitCount(
  database: LocalDatabase,
  filter: VisitFilter,
): Observable<number> {
  return database.observeResult(VISIT_ITEM_TABLES, async () =>
    database.countRows(
      visitsTable,
      ...(await buildVisitClauses(database, filter)),
    ),
  );
}

async function countFailures(
  database: LocalDatabase,
  visits: VisitRow[],
): Promise<FailedQuestion[]> {
  const definitions = await fetchDefinitions(
    database,
    visits.map(visit => visit.formVersionId),
  );
  const questions = new Map<string, FailedQuestion>();
  for (const {formId, formVersionId, badFieldIds} of visits) {
    for (const fieldId of badFieldIds) {
      const key = `${formId}/${fieldId}`;
      const question = questions.get(key);
      const definition = question?.definition ?? definitions.get(formVersionId);
      const field =
        question?.field ??
        (definition && listFields(definition).find(({id}) => id === fieldId));
      if (definition && field) {
        const failureCount = (question?.failureCount ?? 0) + 1;
        questions.set(key, {formId, definition, field, failureCount});
      }
    }
  }
  return [...questions.values()];
}

/** This reads each matching visit that has a bad result, so give `filter` a date range. */
export function observeMostFailedQuestions(
  database: LocalDatabase,
  filter: VisitFilter,
  limit: number,
): Observable<FailedQuestion[]> {
  return database.observeResult(
    [visitsTable],
    async () => {
      const visits = await database.fetchRowsInChunks(
        visitsTable,
        ...(await buildVisitClauses(database, {...filter, hasBadResult: true})),
        NEWEST_FIRST,
      );
      const questions = await countFailures(database, visits);
      return questions
        .sort((left, right) => right.failureCount - left.failureCount)
        .slice(0, limit);
    },
    FAILURE_RECOUNT_INTERVAL_MS,
  );
}
