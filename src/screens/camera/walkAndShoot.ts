import type {FormField, FormStep} from '../../types';

/**
 * Returns the field that receives a new item's photos: one that is visible
 * before any question is answered, and a photo field if there is one.
 */
export function findNextItemField(
  step: FormStep,
  currentField: FormField,
): FormField | undefined {
  const candidates = [currentField, ...step.fields].filter(
    field => !field.visibleWhen,
  );
  return (
    candidates.find(field => field.type === 'photos') ??
    candidates.find(field => field === currentField)
  );
}
