import type {VisitDraft} from '../../database/drafts/table';
import {sumNumbers} from '../../forms/calculations';
import {evaluateVisit} from '../../forms/evaluateVisit';
import type {
  EvaluatedAnswer,
  EvaluatedSection,
  EvaluatedStep,
  VisitEvaluation,
} from '../../forms/evaluationTypes';

export interface SectionStatus extends EvaluatedSection {
  /** The answers that are missing, out of range or unreadable. */
  blockingAnswers: EvaluatedAnswer[];
  badCount: number;
}

export interface StepStatus extends EvaluatedStep {
  sections: SectionStatus[];
  /** Blocking answers and missing instances together. */
  remainingCount: number;
  badCount: number;
}

export interface DraftProgress {
  evaluation: VisitEvaluation;
  steps: StepStatus[];
  remainingCount: number;
}

/**
 * Finds what blocks Next and Submit. An edit is not blocked by what the visit
 * already lacked, so that nobody has to invent an answer to correct another.
 */
export function getDraftProgress(draft: VisitDraft): DraftProgress {
  const {definition, content, inputTexts, editBase} = draft;
  const evaluation = evaluateVisit(definition, content);
  const baseline = editBase && evaluateVisit(definition, editBase.content);

  function isBlocking({key, value, error}: EvaluatedAnswer): boolean {
    const isUnreadable = value === null && Boolean(inputTexts[key]?.trim());
    const isUnchanged = baseline?.answers.get(key)?.value === value;
    return isUnreadable || (error !== null && !isUnchanged);
  }

  const steps = evaluation.steps.map(({step, ...evaluated}): StepStatus => {
    const sections = evaluated.sections.map(section => ({
      ...section,
      blockingAnswers: section.answers.filter(isBlocking),
      badCount: section.answers.filter(answer => answer.isBad).length,
    }));
    const baselineStep = baseline?.steps.find(item => item.step.id === step.id);
    const missingInstanceCount = Math.max(
      evaluated.missingInstanceCount -
        (baselineStep?.missingInstanceCount ?? 0),
      0,
    );
    return {
      step,
      sections,
      missingInstanceCount,
      remainingCount:
        missingInstanceCount +
        sumNumbers(sections.map(section => section.blockingAnswers.length)),
      badCount: sumNumbers(sections.map(section => section.badCount)),
    };
  });
  return {
    evaluation,
    steps,
    remainingCount: sumNumbers(steps.map(step => step.remainingCount)),
  };
}
