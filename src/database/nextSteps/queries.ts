import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';
import {buildEqualityClauses} from '../clauses';
import type {LocalDatabase} from '../LocalDatabase';
import {buildVisitItems, VISIT_ITEM_TABLES} from '../visits/queries';
import type {VisitListItem} from '../visits/queries';
import {visitsTable} from '../visits/table';
import type {VisitRow} from '../visits/table';
import {nextStepsTable} from './table';

export interface NextStepFilter {
  companyId: string;
  userId?: string;
  customerId?: string;
  /** A calendar date. Leaves out the steps that are due later or have no date. */
  dueBy?: string;
}

const LAST_DATE = '9999-12-31';

function compareDueDates(left: VisitRow, right: VisitRow): number {
  return (left.nextStepDate ?? LAST_DATE).localeCompare(
    right.nextStepDate ?? LAST_DATE,
  );
}

/** Emits the visits whose next step is open, earliest date first. */
export function observeNextSteps(
  database: LocalDatabase,
  {companyId, customerId, userId, dueBy}: NextStepFilter,
): Observable<VisitListItem[]> {
  return database.observeResult(VISIT_ITEM_TABLES, async () => {
    const nextSteps = await database.fetchRows(
      nextStepsTable,
      ...buildEqualityClauses({
        companyId,
        userId,
        id: customerId,
        isOpen: true,
      }),
      ...(dueBy ? [Q.where('dueDate', Q.lte(dueBy))] : []),
    );
    const visits = await database.fetchRowsById(
      visitsTable,
      nextSteps.map(({visitId}) => visitId),
    );
    return buildVisitItems(
      database,
      [...visits.values()].sort(compareDueDates),
    );
  });
}
