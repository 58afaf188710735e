import {useState} from 'react';
import {Keyboard} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {hideToast} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import type {EvaluatedAnswer} from '../../../forms/evaluationTypes';
import {
  addInstance,
  canAddInstance,
  carryOverValues,
} from '../../../forms/instances';
import type {DraftChange} from '../draftChanges';
import {findStepPage, type StepPage} from '../page';
import type {SectionStatus, StepStatus} from '../progress';
import {useRunnerActions} from '../RunnerContext';

/** In `correcting`, a step was opened from Review, and Next and Back return there. */
type Mode = 'filling' | 'reviewing' | 'correcting';

export interface PageNavigation {
  /** Null on Review. */
  page: StepPage | null;
  isReviewNext: boolean;
  openStep: (stepStatus: StepStatus) => void;
  /** Opens an instance, or with null the list, after applying `change`. */
  openInstance: (
    stepId: string,
    instanceId: string | null,
    change?: DraftChange,
  ) => void;
  /** Scrolls to an answer on its page, and shows its error if it has one. */
  openAnswer: (answer: EvaluatedAnswer) => void;
  /** Opens an instance that still blocks Next. */
  openUnfinished: (section: SectionStatus) => void;
  openReview: () => void;
  openNextPage: () => void;
  /** Null on the first page. */
  openPreviousPage: (() => void) | null;
}

export function usePageNavigation(
  draft: VisitDraft,
  steps: StepStatus[],
): PageNavigation {
  const {saveChange, setFocus} = useRunnerActions();
  const isEdit = draft.purpose === 'edit';
  const editMode = draft.stepId === null ? 'reviewing' : 'correcting';
  const [mode, setMode] = useState<Mode>(isEdit ? editMode : 'filling');
  const page = mode === 'reviewing' ? null : findStepPage(draft, steps);
  const stepIndex = page?.stepIndex ?? steps.length;
  const nextStep = mode === 'filling' ? steps[stepIndex + 1] : undefined;

  function leavePage(): void {
    Keyboard.dismiss();
    // An Undo must not change a page that is no longer in view.
    hideToast();
    setFocus(null);
  }

  function openInstance(
    stepId: string,
    instanceId: string | null,
    change?: DraftChange,
  ): void {
    leavePage();
    setMode(mode === 'filling' ? 'filling' : 'correcting');
    saveChange(latest => ({...change?.(latest), stepId, instanceId}));
  }

  function openStep({step, sections, missingInstanceCount}: StepStatus): void {
    const needsFirstInstance =
      sections.length === 0 && missingInstanceCount > 0;
    if (needsFirstInstance && canAddInstance(draft.content)) {
      const instanceId = createUuid();
      openInstance(step.id, instanceId, ({content}) => ({
        content: addInstance(content, step, instanceId),
      }));
    } else {
      const onlyInstance = sections.length === 1 ? sections[0]?.instance : null;
      openInstance(step.id, onlyInstance?.id ?? null);
    }
  }

  function openAnswer({key, step, instance}: EvaluatedAnswer): void {
    openInstance(step.id, instance?.id ?? null);
    setFocus({key, target: 'question', showsError: true});
  }

  function openUnfinished({
    step,
    instance,
    answers,
    blockingAnswers: [firstAnswer],
  }: SectionStatus): void {
    const isOnlyPhotographed = answers.every(
      ({field, value}) =>
        value === null ||
        field.type === 'photos' ||
        field.copyFromPreviousInstance,
    );
    if (instance && isOnlyPhotographed) {
      // It opens at its photo, like a new item, with what was typed for the one before.
      openInstance(step.id, instance.id, ({content}) => ({
        content: carryOverValues(content, step, instance.id),
      }));
    } else if (firstAnswer) {
      openAnswer(firstAnswer);
    }
  }

  function openReview(): void {
    leavePage();
    setMode('reviewing');
    // An empty change renders the latest draft, so that Review never precedes a pending transition.
    saveChange(() => ({}));
  }

  function findBackAction(): (() => void) | null {
    if (mode === 'correcting' && page) {
      return openReview;
    }
    if (page?.section?.instance && page.stepStatus.sections.length > 1) {
      return () => openInstance(page.stepStatus.step.id, null);
    }
    const previousStep = steps[stepIndex - 1];
    if (!previousStep || isEdit) {
      return null;
    }
    return () => {
      openStep(previousStep);
      setMode('filling');
    };
  }

  return {
    page,
    isReviewNext: !nextStep,
    openStep,
    openInstance,
    openAnswer,
    openUnfinished,
    openReview,
    openNextPage: nextStep ? () => openStep(nextStep) : openReview,
    openPreviousPage: findBackAction(),
  };
}
