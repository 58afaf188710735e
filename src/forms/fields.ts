import type {CalculationOperator, FormDefinition, FormField} from '../types';

// Records, so that the compiler reports a type or an operator that is missing here.
const SUPPORTED_FIELD_TYPES: Record<FormField['type'], true> = {
  text: true,
  note: true,
  number: true,
  yesNo: true,
  passFail: true,
  choice: true,
  multipleChoice: true,
  date: true,
  time: true,
  measure: true,
  photos: true,
  attachment: true,
  calculated: true,
};

const SUPPORTED_OPERATORS: Record<CalculationOperator, true> = {
  sum: true,
  difference: true,
  product: true,
  min: true,
  perimeter: true,
  addPercent: true,
  divideRoundUp: true,
  repeatSum: true,
  repeatCount: true,
};

export function listFields(definition: FormDefinition): FormField[] {
  return definition.steps.flatMap(step => step.fields);
}

/** False when `definition` uses a field type or an operator from a newer release. */
export function isDefinitionSupported(definition: FormDefinition): boolean {
  return listFields(definition).every(
    field =>
      field.type in SUPPORTED_FIELD_TYPES &&
      (field.type !== 'calculated' ||
        field.calculation.operator in SUPPORTED_OPERATORS),
  );
}
