import type {VisitListItem} from '../../database/visits/queries';
import {buildAnswerKey} from '../../forms/answerKeys';
import {evaluateVisit} from '../../forms/evaluateVisit';

/** Counts the photos that belong in the report and have not reached the server. */
export function countMissingPhotos({visit, definition}: VisitListItem): number {
  const {content, receivedMediaIds} = visit.record;
  const {answers} = evaluateVisit(definition, content);
  const receivedIds = new Set(receivedMediaIds);
  return content.photos.filter(({id, fieldId, instanceId}) => {
    const answer = answers.get(buildAnswerKey(fieldId, instanceId));
    return answer && !answer.field.officeOnly && !receivedIds.has(id);
  }).length;
}
