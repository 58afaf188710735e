import {evaluateVisit} from '../../forms/evaluateVisit';
import {findRoleAnswer} from '../../forms/summary';
import type {FormDefinition, Operation, VisitContent} from '../../types';
import {getFollowUpId} from '../followUps/table';
import {findDefinition} from '../forms/queries';
import {formVersionsTable} from '../forms/table';
import type {LocalDatabase} from '../LocalDatabase';
import {getServerRecord} from '../syncedRecords/syncedRow';
import type {SyncOp, VisitEffects} from '../syncOps/table';
import {applyVisitChanges} from './changes';
import {visitsTable} from './table';

function listFollowUps(
  visitId: string,
  definition: FormDefinition,
  content: VisitContent,
): VisitEffects['openedFollowUps'] {
  const evaluation = evaluateVisit(definition, content);
  return evaluation.badAnswers.map(({key, field, instance}) => {
    const dueDate = findRoleAnswer(evaluation, 'dueDate', instance?.id)?.value;
    return {
      id: getFollowUpId(visitId, key),
      visitId,
      fieldId: field.id,
      instanceId: instance?.id ?? null,
      dueDate: typeof dueDate === 'string' ? dueDate : null,
    };
  });
}

/** `replacedOps` are the unsent operations that `operation` corrects and includes. */
export async function buildVisitEffects(
  database: LocalDatabase,
  {type, payload}: Operation,
  replacedOps: SyncOp[],
): Promise<VisitEffects | null> {
  if (type === 'visit.submit') {
    const {formId, record} = await database.requireRow(
      formVersionsTable,
      payload.formVersionId,
    );
    return {
      formId,
      openedFollowUps: listFollowUps(
        payload.visitId,
        record.definition,
        payload.content,
      ),
    };
  }
  if (type !== 'visit.edit') {
    return null;
  }

  const visit = await database.findRow(visitsTable, payload.visitId);
  const definition =
    visit && (await findDefinition(database, visit.formVersionId));
  if (!visit || !definition) {
    return null;
  }
  const oldVisit =
    (replacedOps.length > 0 && getServerRecord(visit)) || visit.record;
  const newVisit = applyVisitChanges(oldVisit, payload.changes);
  const oldIds = new Set(
    listFollowUps(visit.id, definition, oldVisit.content).map(({id}) => id),
  );
  return {
    formId: visit.formId,
    openedFollowUps: listFollowUps(
      visit.id,
      definition,
      newVisit.content,
    ).filter(({id}) => !oldIds.has(id)),
  };
}
