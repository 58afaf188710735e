import type {VisitListItem} from '../../database/visits/queries';
import {evaluateVisit} from '../../forms/evaluateVisit';
import {formatAnswer} from '../../forms/formatAnswer';
import {joinLabels} from '../../forms/labels';
import {findRoleAnswer} from '../../forms/summary';
import type {Language} from '../../types';

/** Returns the next step with its note. For a choice, `visit.nextStep` holds only the option id. */
export function formatNextStep(
  {visit, definition}: Pick<VisitListItem, 'visit' | 'definition'>,
  language: Language,
): string {
  const answer = findRoleAnswer(
    evaluateVisit(definition, visit.record.content),
    'nextStep',
  );
  return answer ? joinLabels(formatAnswer(answer, language), answer.note) : '';
}
