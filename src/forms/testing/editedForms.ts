import type {FormDefinition, FormField} from '../../types';
import {applyEdit, type DefinitionEdit} from '../editing/edits';
import {listFields} from '../fields';
import {buildForm} from './buildForm';

export const VAN_CHECK = buildForm([
  {
    id: 'outside',
    fields: [
      {id: 'tires', type: 'passFail'},
      {id: 'lights', type: 'passFail'},
      {id: 'mirrors', type: 'passFail'},
    ],
  },
  {
    id: 'cab',
    fields: [
      {id: 'horn', type: 'passFail'},
      {
        id: 'fuel',
        type: 'choice',
        options: [{id: 'full', en: 'Full', es: 'Lleno'}],
      },
    ],
  },
]);

export function editVanCheck(...edits: DefinitionEdit[]): FormDefinition {
  return edits.reduce(applyEdit, VAN_CHECK);
}

export function getField(
  definition: FormDefinition,
  fieldId: string,
): FormField {
  return listFields(definition).find(({id}) => id === fieldId)!;
}

export function buildFieldChange(
  fieldId: string,
  changes: Partial<FormField>,
): DefinitionEdit {
  return {
    kind: 'changeField',
    field: {...getField(VAN_CHECK, fieldId), ...changes} as FormField,
  };
}

export function buildFieldInsertion(
  id: string,
  stepId: string,
  index: number,
): DefinitionEdit {
  return {
    kind: 'insertField',
    field: {id, type: 'text', labelEn: id, labelEs: ''},
    stepId,
    index,
  };
}

/** Returns the ids in the notation `step: field field`. */
export function listOutline({steps}: FormDefinition): string[] {
  return steps.map(
    step => `${step.id}: ${step.fields.map(({id}) => id).join(' ')}`,
  );
}
