import type {Observable} from 'rxjs';
import {buildAnswerKey} from '../../forms/answerKeys';
import {evaluateVisit} from '../../forms/evaluateVisit';
import {followUpsTable} from '../followUps/table';
import type {LocalDatabase} from '../LocalDatabase';
import {buildVisitItems} from '../visits/queries';
import {visitsTable} from '../visits/table';

/** Counts the follow-ups whose answer is neither office-only nor hidden. */
export function observePrintableFollowUpCount(
  database: LocalDatabase,
  followUpIds: string[],
): Observable<number> {
  return database.observeResult([followUpsTable, visitsTable], async () => {
    const rows = await database.fetchRowsById(followUpsTable, followUpIds);
    const followUps = Array.from(rows.values(), row => row.record);
    const visits = await database.fetchRowsById(
      visitsTable,
      followUps.map(({visitId}) => visitId),
    );
    const items = await buildVisitItems(database, [...visits.values()]);
    const answersByVisitId = new Map(
      items.map(({visit, definition}) => [
        visit.id,
        evaluateVisit(definition, visit.record.content).answers,
      ]),
    );
    return followUps.filter(({visitId, fieldId, instanceId}) => {
      const key = buildAnswerKey(fieldId, instanceId);
      const answer = answersByVisitId.get(visitId)?.get(key);
      return answer && !answer.field.officeOnly;
    }).length;
  });
}
