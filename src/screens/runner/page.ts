import type {VisitDraft} from '../../database/drafts/table';
import type {SectionStatus, StepStatus} from './progress';

export interface StepPage {
  stepIndex: number;
  stepStatus: StepStatus;
  /** Null on the list of a repeating step's instances. */
  section: SectionStatus | null;
}

/** Returns the page at the draft's stored position, or the next one if that step is hidden. */
export function findStepPage(
  {definition, stepId, instanceId}: VisitDraft,
  steps: StepStatus[],
): StepPage | null {
  const storedIndex = definition.steps.findIndex(step => step.id === stepId);
  const stepIndex = steps.findIndex(
    ({step}) => definition.steps.indexOf(step) >= storedIndex,
  );
  const stepStatus = steps[stepIndex];
  if (!stepStatus) {
    return null;
  }
  const section = stepStatus.sections.find(
    ({instance}) => instance === null || instance.id === instanceId,
  );
  return {stepIndex, stepStatus, section: section ?? null};
}

/** Identifies a page; null stands for Review. */
export function getPageKey(page: StepPage | null): string {
  return page
    ? `${page.stepStatus.step.id}:${page.section?.instance?.id ?? ''}`
    : 'review';
}
