import {Q} from '@nozbe/watermelondb';
import {buildEqualityClauses} from '../clauses';
import {fetchMergedIds} from '../customers/merges';
import {customersTable, sitesTable} from '../customers/table';
import type {LocalDatabase} from '../LocalDatabase';
import {splitSearchTerms} from '../searchText';

export type SearchScope = 'customer' | 'site' | 'workOrder';

export interface VisitFilter {
  companyId: string;
  userId?: string;
  formId?: string;
  customerId?: string;
  siteId?: string;
  /** Inclusive, in epoch milliseconds. */
  submittedFrom?: number;
  /** Exclusive, in epoch milliseconds. */
  submittedBefore?: number;
  hasBadResult?: boolean;
  /** Matches the visits in which this field has a bad answer. */
  badFieldId?: string;
  includesVoid?: boolean;
  /** Each word of `text` must occur in one of `scopes`; none means all three. */
  search?: {text: string; scopes?: SearchScope[]};
}

const ALL_SCOPES: SearchScope[] = ['customer', 'site', 'workOrder'];

const REFERENCES = {
  customer: {table: customersTable, column: 'customerId'},
  site: {table: sitesTable, column: 'siteId'},
} as const;

/** Names are searched in their own tables, so that a rename rewrites no visit. */
async function buildTermClause(
  database: LocalDatabase,
  companyId: string,
  term: string,
  scopes: SearchScope[],
): Promise<{clause: Q.Where; nameCount: number}> {
  const containsTerm = Q.where('searchText', Q.includes(term));
  const alternatives: Q.Where[] = [];
  let nameCount = 0;
  for (const scope of scopes) {
    if (scope === 'workOrder') {
      alternatives.push(containsTerm);
    } else {
      const {table, column} = REFERENCES[scope];
      const ids = await database.fetchIds(
        table,
        Q.where('companyId', companyId),
        containsTerm,
      );
      alternatives.push(Q.where(column, Q.oneOf(ids)));
      nameCount += ids.length;
    }
  }
  return {clause: Q.or(alternatives), nameCount};
}

/** Matches the filter's customer and site, and those that were merged into them. */
export async function buildReferenceClauses(
  database: LocalDatabase,
  filter: Pick<VisitFilter, 'customerId' | 'siteId'>,
): Promise<Q.Where[]> {
  const clauses: Q.Where[] = [];
  for (const {table, column} of Object.values(REFERENCES)) {
    const id = filter[column];
    if (id) {
      clauses.push(
        Q.where(column, Q.oneOf(await fetchMergedIds(database, table, id))),
      );
    }
  }
  return clauses;
}

export async function buildVisitClauses(
  database: LocalDatabase,
  filter: VisitFilter,
): Promise<Q.Where[]> {
  const {companyId, userId, formId, hasBadResult, search} = filter;
  const isVoid = filter.includesVoid ? undefined : false;
  const clauses = [
    ...buildEqualityClauses({companyId, userId, formId, hasBadResult, isVoid}),
    ...(await buildReferenceClauses(database, filter)),
  ];
  if (filter.submittedFrom !== undefined) {
    clauses.push(Q.where('submittedAt', Q.gte(filter.submittedFrom)));
  }
  if (filter.submittedBefore !== undefined) {
    clauses.push(Q.where('submittedAt', Q.lt(filter.submittedBefore)));
  }
  if (filter.badFieldId !== undefined) {
    clauses.push(
      Q.where('badFieldIds', Q.includes(JSON.stringify(filter.badFieldId))),
    );
  }
  const scopes = search?.scopes?.length ? search.scopes : ALL_SCOPES;
  const terms = await Promise.all(
    splitSearchTerms(search?.text ?? '').map(term =>
      buildTermClause(database, companyId, term, scopes),
    ),
  );
  // SQLite tests clauses in order, so the rarest word rejects most rows before a long id list is read.
  terms.sort((left, right) => left.nameCount - right.nameCount);
  return [...clauses, ...terms.map(({clause}) => clause)];
}
