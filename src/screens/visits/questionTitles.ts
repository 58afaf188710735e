import {listFields} from '../../forms/fields';
import {getLabel, joinLabels} from '../../forms/labels';
import {formatInstanceNumber} from '../../forms/summary';
import type {
  FormField,
  Language,
  RepeatInstance,
  VisitChange,
  VisitRevisionRecord,
} from '../../types';
import type {VisitView} from './visitView';

export interface QuestionRef {
  fieldId: string | null;
  instanceId: string | null;
}

/** Names the questions of a visit, including hidden ones and those of removed instances. */
export interface QuestionTitles {
  findField(fieldId: string | null): FormField | undefined;
  /** "Room 2" */
  getInstanceTitle(instance: RepeatInstance): string;
  /** "Rooms" */
  getStepTitle(instance: RepeatInstance): string;
  /** "Room 2 · Length" */
  getQuestionTitle(question: QuestionRef): string;
}

export function createQuestionTitles(
  {visit, definition}: Pick<VisitView, 'visit' | 'definition'>,
  language: Language,
): QuestionTitles {
  const {content, revisions} = visit.record;
  const steps = new Map(definition.steps.map(step => [step.id, step]));
  const fields = listFields(definition);
  const instances = [
    ...content.instances,
    ...revisions
      .flatMap(listRevisionChanges)
      .flatMap(change =>
        change.kind === 'instance' ? (change.value ?? []) : [],
      ),
  ];

  function findField(fieldId: string | null): FormField | undefined {
    return fields.find(({id}) => id === fieldId);
  }

  function getInstanceTitle(instance: RepeatInstance): string {
    const step = steps.get(instance.stepId);
    return step ? formatInstanceNumber({step, instance}, language) : '';
  }

  function getStepTitle({stepId}: RepeatInstance): string {
    const step = steps.get(stepId);
    return step ? getLabel(step, language) : '';
  }

  function getQuestionTitle({fieldId, instanceId}: QuestionRef): string {
    const field = findField(fieldId);
    const instance = instances.find(({id}) => id === instanceId);
    return joinLabels(
      instance && getInstanceTitle(instance),
      field && getLabel(field, language),
    );
  }

  return {findField, getInstanceTitle, getStepTitle, getQuestionTitle};
}

/** Returns the old and the new state of every entry. */
export function listRevisionChanges({
  entries,
}: VisitRevisionRecord): VisitChange[] {
  return entries.flatMap(({before, after}) => [before, after]);
}
