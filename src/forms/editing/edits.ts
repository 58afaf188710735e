import type {FormDefinition, FormField, FormStep} from '../../types';
import {rescaleLimits} from './references';

export type FormSettings = Omit<FormDefinition, 'steps'>;
export type StepSettings = Omit<FormStep, 'id' | 'fields'>;

/** An `index` is the element's position after the edit. */
export type DefinitionEdit =
  | {kind: 'replaceDefinition'; definition: FormDefinition}
  | {kind: 'changeForm'; changes: Partial<FormSettings>}
  | {kind: 'changeStep'; stepId: string; changes: Partial<StepSettings>}
  | {kind: 'insertStep'; step: FormStep; index: number}
  | {kind: 'moveStep'; stepId: string; index: number}
  | {kind: 'deleteStep'; stepId: string}
  | {kind: 'changeField'; field: FormField}
  | {kind: 'insertField'; field: FormField; stepId: string; index: number}
  | {kind: 'moveField'; fieldId: string; stepId: string; index: number}
  | {kind: 'deleteField'; fieldId: string};

type StepsEdit = Exclude<
  DefinitionEdit,
  {kind: 'replaceDefinition' | 'changeForm'}
>;

/** Returns the edited definition. Steps and fields that the edit leaves alone keep their identity. */
export function applyEdit(
  definition: FormDefinition,
  edit: DefinitionEdit,
): FormDefinition {
  if (edit.kind === 'replaceDefinition') {
    return edit.definition;
  }
  if (edit.kind === 'changeForm') {
    return {...definition, ...edit.changes};
  }
  return rescaleLimits(definition, {
    ...definition,
    steps: editSteps(definition.steps, edit),
  });
}

/** Returns `items` with `item` at `index`, and without its earlier occurrence. */
export function insertElement<Item extends {id: string}>(
  items: Item[],
  item: Item,
  index: number,
): Item[] {
  const others = items.filter(({id}) => id !== item.id);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

function replaceField(
  steps: FormStep[],
  fieldId: string,
  replacements: FormField[],
): FormStep[] {
  return steps.map(step =>
    step.fields.some(({id}) => id === fieldId)
      ? {
          ...step,
          fields: step.fields.flatMap(field =>
            field.id === fieldId ? replacements : field,
          ),
        }
      : step,
  );
}

function insertField(
  steps: FormStep[],
  field: FormField,
  {stepId, index}: {stepId: string; index: number},
): FormStep[] {
  return replaceField(steps, field.id, []).map(step =>
    step.id === stepId
      ? {...step, fields: insertElement(step.fields, field, index)}
      : step,
  );
}

function editSteps(steps: FormStep[], edit: StepsEdit): FormStep[] {
  switch (edit.kind) {
    case 'changeStep':
      return steps.map(step =>
        step.id === edit.stepId ? {...step, ...edit.changes} : step,
      );
    case 'insertStep':
      return insertElement(steps, edit.step, edit.index);
    case 'moveStep': {
      const step = steps.find(({id}) => id === edit.stepId);
      return step ? insertElement(steps, step, edit.index) : steps;
    }
    case 'deleteStep':
      return steps.filter(({id}) => id !== edit.stepId);
    case 'changeField':
      return replaceField(steps, edit.field.id, [edit.field]);
    case 'insertField':
      return insertField(steps, edit.field, edit);
    case 'moveField': {
      const field = steps
        .flatMap(step => step.fields)
        .find(({id}) => id === edit.fieldId);
      return field ? insertField(steps, field, edit) : steps;
    }
    case 'deleteField':
      return replaceField(steps, edit.fieldId, []);
  }
}
