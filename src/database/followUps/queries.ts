import {Q} from '@nozbe/watermelondb';
import {map, of} from 'rxjs';
import type {Observable} from 'rxjs';
import type {FollowUpState} from '../../types';
import {buildEqualityClauses} from '../clauses';
import type {LocalDatabase} from '../LocalDatabase';
import {pullStatesTable} from '../pullStates/table';
import {buildReferenceClauses} from '../visits/filter';
import {buildVisitItems, VISIT_ITEM_TABLES} from '../visits/queries';
import type {VisitListItem} from '../visits/queries';
import {visitsTable} from '../visits/table';
import {followUpsTable, getFollowUpId} from './table';
import type {FollowUpRow} from './table';

/** The follow-ups of a voided visit never match. */
export interface FollowUpFilter {
  companyId: string;
  state?: FollowUpState;
  /** False matches both `open` and `in_progress`. */
  isClosed?: boolean;
  assigneeId?: string;
  visitId?: string;
  formId?: string;
  customerId?: string;
  siteId?: string;
  /** A calendar date, exclusive. */
  dueBefore?: string;
}

export interface FollowUpListItem {
  followUp: FollowUpRow;
  /** Null until a first pull has reached the visit. */
  source: VisitListItem | null;
}

const IN_LIST_ORDER = [
  Q.sortBy('createdAt', Q.desc),
  Q.sortBy('instanceNumber'),
  Q.sortBy('id'),
];

async function buildClauses(
  database: LocalDatabase,
  {customerId, siteId, dueBefore, ...values}: FollowUpFilter,
): Promise<Q.Where[]> {
  // The index that covers `state` starts with `isClosed`.
  const isClosed = values.state ? values.state === 'closed' : undefined;
  return [
    ...buildEqualityClauses({...values, isVoid: false}),
    ...buildEqualityClauses({isClosed}),
    ...(await buildReferenceClauses(database, {customerId, siteId})),
    ...(dueBefore ? [Q.where('dueDate', Q.lt(dueBefore))] : []),
  ];
}

async function countFollowUps(
  database: LocalDatabase,
  filter: FollowUpFilter,
): Promise<number> {
  return database.countRows(
    followUpsTable,
    ...(await buildClauses(database, filter)),
  );
}

function observeItems(
  database: LocalDatabase,
  getClauses: () => Promise<Q.Clause[]>,
): Observable<FollowUpListItem[]> {
  return database.observeResult(
    [followUpsTable, ...VISIT_ITEM_TABLES],
    async () => {
      const followUps = await database.fetchRows(
        followUpsTable,
        ...(await getClauses()),
      );
      const visits = await database.fetchRowsById(
        visitsTable,
        followUps.map(({visitId}) => visitId),
      );
      const items = await buildVisitItems(database, [...visits.values()]);
      const sources = new Map(items.map(item => [item.visit.id, item]));
      return followUps.map(followUp => ({
        followUp,
        source: sources.get(followUp.visitId) ?? null,
      }));
    },
  );
}

/** Emits the newest `limit` follow-ups that match `filter`. */
export function observeFollowUps(
  database: LocalDatabase,
  filter: FollowUpFilter,
  limit: number,
): Observable<FollowUpListItem[]> {
  return observeItems(database, async () => [
    ...(await buildClauses(database, filter)),
    ...IN_LIST_ORDER,
    Q.take(limit),
  ]);
}

/** Emits the id of every match in the list's order, or none for a null `filter`. */
export function observeFollowUpIds(
  database: LocalDatabase,
  filter: FollowUpFilter | null,
): Observable<string[]> {
  if (!filter) {
    return of([]);
  }
  return database.observeResult([followUpsTable], async () =>
    database.fetchIds(
      followUpsTable,
      ...(await buildClauses(database, filter)),
      ...IN_LIST_ORDER,
    ),
  );
}

export function observeAnswerFollowUp(
  database: LocalDatabase,
  visitId: string,
  answerKey: string,
): Observable<FollowUpRow | null> {
  return database.observeRow(followUpsTable, getFollowUpId(visitId, answerKey));
}

export function observeFollowUp(
  database: LocalDatabase,
  followUpId: string,
): Observable<FollowUpListItem | null> {
  return observeItems(database, async () => [Q.where('id', followUpId)]).pipe(
    map(([item]) => item ?? null),
  );
}

export function observeFollowUpCount(
  database: LocalDatabase,
  filter: FollowUpFilter,
): Observable<number> {
  return database.observeResult([followUpsTable], () =>
    countFollowUps(database, filter),
  );
}

/** For a viewer, who receives no follow-ups, this is the server's count. */
export function observeOpenFollowUpCount(
  database: LocalDatabase,
  companyId: string,
): Observable<number> {
  return database.observeResult([followUpsTable, pullStatesTable], async () => {
    const pullState = await database.findRow(pullStatesTable, companyId);
    return (
      pullState?.openFollowUpCount ??
      countFollowUps(database, {companyId, isClosed: false})
    );
  });
}
