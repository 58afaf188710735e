import type {TFunction} from 'i18next';
import {createEmptyContent} from '../../forms/content';
import {evaluateVisit} from '../../forms/evaluateVisit';
import {isDefinitionSupported} from '../../forms/fields';
import type {FormDefinition} from '../../types';

/** Returns "4 steps", or "3–8 steps" where answers reveal more, or why the form cannot start. */
export function describeFormLength(
  t: TFunction,
  definition: FormDefinition,
): string {
  if (!isDefinitionSupported(definition)) {
    return t('startVisit.update.title');
  }
  const minCount = evaluateVisit(definition, createEmptyContent()).steps.length;
  const maxCount = definition.steps.length;
  return minCount === maxCount
    ? t('startVisit.forms.stepCount', {count: maxCount})
    : t('startVisit.forms.stepRange', {minCount, maxCount});
}
