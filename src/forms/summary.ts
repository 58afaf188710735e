import type {Language, SemanticRole} from '../types';
import type {
  EvaluatedAnswer,
  EvaluatedSection,
  VisitEvaluation,
} from './evaluationTypes';
import {formatAnswer} from './formatAnswer';
import {getItemLabel, joinLabels} from './labels';

/** Counts the visible pass/fail answers. N/A and blank ones are in neither count. */
export function countPassResults(evaluation: VisitEvaluation): {
  passCount: number;
  totalCount: number;
} {
  const values = Array.from(evaluation.answers.values())
    .filter(answer => answer.field.type === 'passFail')
    .map(answer => answer.value);
  const passCount = values.filter(value => value === 'pass').length;
  const failCount = values.filter(value => value === 'fail').length;
  return {passCount, totalCount: passCount + failCount};
}

/** Returns the first answered field with `role` in the instance, else outside repeats. */
export function findRoleAnswer(
  evaluation: VisitEvaluation,
  role: SemanticRole,
  instanceId: string | null = null,
): EvaluatedAnswer | null {
  const matches = Array.from(evaluation.answers.values()).filter(
    answer => answer.field.semanticRole === role && answer.value !== null,
  );
  return (
    matches.find(answer => answer.instance?.id === instanceId) ??
    matches.find(answer => answer.instance === null) ??
    null
  );
}

/** Returns what names a visit that has no customer, such as a vehicle's unit; null when blank. */
export function getVisitName(
  evaluation: VisitEvaluation,
  language: Language,
): string | null {
  const answer = findRoleAnswer(evaluation, 'instanceTitle');
  return answer && formatAnswer(answer, language);
}

/** Returns the instance's `instanceTitle` answers, such as "Kitchen"; null when blank. */
export function getInstanceName(
  section: EvaluatedSection,
  language: Language,
): string | null {
  const names = section.answers
    .filter(
      ({field, value}) =>
        field.semanticRole === 'instanceTitle' && value !== null,
    )
    .map(answer => formatAnswer(answer, language));
  return joinLabels(...names) || null;
}

/** Returns the item label and number, such as "Room 2"; empty outside repeats. */
export function formatInstanceNumber(
  {step, instance}: Pick<EvaluatedSection, 'step' | 'instance'>,
  language: Language,
): string {
  return step.repeat && instance
    ? `${getItemLabel(step.repeat, language)} ${instance.number}`.trim()
    : '';
}

/** Returns a title such as "Room 2 · Kitchen"; empty outside repeats. */
export function formatInstanceTitle(
  section: EvaluatedSection,
  language: Language,
): string {
  const number = formatInstanceNumber(section, language);
  return number && joinLabels(number, getInstanceName(section, language));
}
