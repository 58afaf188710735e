import {weakMapMemoize} from '@reduxjs/toolkit';
import type {FormDefinition, FormField, FormStep} from '../../types';
import {
  findMovedIds,
  indexById,
  isSameValue,
  listChangedKeys,
} from './comparison';

export interface DefinitionChange {
  kind: 'added' | 'removed' | 'changed' | 'moved';
  subject: 'form' | 'step' | 'field';
  element: Pick<FormStep, 'id' | 'labelEn' | 'labelEs'>;
  /** The properties that differ, when `kind` is `changed`. */
  keys: string[];
}

function compareElement(
  subject: 'step' | 'field',
  baseElement: FormStep | FormField | undefined,
  element: FormStep | FormField,
  isMoved: boolean,
): DefinitionChange[] {
  if (!baseElement) {
    return [{kind: 'added', subject, element, keys: []}];
  }
  const keys = listChangedKeys(baseElement, element, 'fields');
  const changes: DefinitionChange[] = [];
  if (keys.length > 0) {
    changes.push({kind: 'changed', subject, element, keys});
  }
  if (isMoved) {
    changes.push({kind: 'moved', subject, element, keys: []});
  }
  return changes;
}

function listRemovals<Element extends FormStep | FormField>(
  subject: 'step' | 'field',
  baseElements: Map<string, Element>,
  elements: Map<string, Element>,
): DefinitionChange[] {
  return [...baseElements.values()]
    .filter(({id}) => !elements.has(id))
    .map(element => ({kind: 'removed', subject, element, keys: []}));
}

function compareSettings(
  base: FormDefinition,
  draft: FormDefinition,
): DefinitionChange[] {
  const keys = listChangedKeys(base, draft, 'steps');
  const element = {id: '', labelEn: draft.titleEn, labelEs: draft.titleEs};
  return keys.length > 0
    ? [{kind: 'changed', subject: 'form', element, keys}]
    : [];
}

/** Cached by identity, so that an edit compares only the step that it touched. */
const hasSameFields = weakMapMemoize(
  (baseFields?: FormField[], fields?: FormField[]) =>
    isSameValue(baseFields, fields),
);

/** Returns what `draft` changes in `base`, in form order and with removals last. */
export function listDefinitionChanges(
  base: FormDefinition,
  draft: FormDefinition,
): DefinitionChange[] {
  const baseSteps = indexById(base.steps);
  const steps = indexById(draft.steps);
  const listEditedFields = ({id, fields}: FormStep): FormField[] =>
    hasSameFields(baseSteps.get(id)?.fields, steps.get(id)?.fields)
      ? []
      : fields;
  const baseFields = indexById(base.steps.flatMap(listEditedFields));
  const movedStepIds = findMovedIds(base.steps, draft.steps);

  function compareFields(step: FormStep): DefinitionChange[] {
    const baseStep = baseSteps.get(step.id);
    const siblings = baseStep ? listEditedFields(baseStep) : [];
    const siblingsById = indexById(siblings);
    const fields = listEditedFields(step);
    const movedIds = findMovedIds(siblings, fields);
    return fields.flatMap(field =>
      compareElement(
        'field',
        baseFields.get(field.id),
        field,
        movedIds.has(field.id) || !siblingsById.has(field.id),
      ),
    );
  }

  return [
    ...compareSettings(base, draft),
    ...draft.steps.flatMap(step => [
      ...compareElement(
        'step',
        baseSteps.get(step.id),
        step,
        movedStepIds.has(step.id),
      ),
      ...compareFields(step),
    ]),
    ...listRemovals('step', baseSteps, steps),
    ...listRemovals(
      'field',
      baseFields,
      indexById(draft.steps.flatMap(listEditedFields)),
    ),
  ];
}
