import {listFields} from '../../forms/fields';
import {getLabel, joinLabels} from '../../forms/labels';
import {formatInstanceNumber, formatInstanceTitle} from '../../forms/summary';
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
  /** "Room 2 · Kitchen", or "Room 2" once it is removed. */
  getInstanceTitle(instance: RepeatInstance): string;
  /** "Rooms" */
  getStepTitle(instance: RepeatInstance): string;
  /** "Room 2 · Kitchen · Length" */
  getQuestionTitle(question: QuestionRef): string;
}

export function createQuestionTitles(
  {visit, definition, evaluation}: VisitView,
  language: Language,
): QuestionTitles {
  const {content, revisions} = visit.record;
  const steps = new Map(definition.steps.map(step => [step.id, step]));
  const fields = listFields(definition);
  const sections = evaluation.steps.flatMap(step => step.sections);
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
    const section = sections.find(
      candidate => candidate.instance?.id === instance.id,
    );
    if (section) {
      return formatInstanceTitle(section, language);
    }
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
