import type {FormDefinition, FormField, VisitContent} from '../types';
import {buildAnswerKey} from './answerKeys';
import {createEmptyContent} from './content';
import {evaluateVisit} from './evaluateVisit';
import {appendBlankInstance} from './instances';

const DESCRIPTIVE_TYPES: FormField['type'][] = [
  'text',
  'note',
  'choice',
  'multipleChoice',
  'yesNo',
  'number',
];

/** False for results, readings, dates and media, which each visit must record anew. */
export function canCopyFromLastVisit(field: FormField): boolean {
  return DESCRIPTIVE_TYPES.includes(field.type) && !field.badWhen;
}

/**
 * Returns the content of a new visit with the carry-over values of
 * `lastContent`, which may belong to an earlier version of the form.
 */
export function copyFromLastVisit(
  definition: FormDefinition,
  lastContent: VisitContent,
  createId: () => string,
): VisitContent {
  const {steps} = evaluateVisit(definition, lastContent);
  const answers: VisitContent['answers'] = {};
  let content = createEmptyContent();
  for (const section of steps.flatMap(step => step.sections)) {
    const copiedAnswers = section.answers.filter(
      ({field, value}) =>
        field.copyFromLastVisit &&
        canCopyFromLastVisit(field) &&
        value !== null,
    );
    const instanceId =
      section.instance && copiedAnswers.length > 0 ? createId() : null;
    if (instanceId) {
      content = appendBlankInstance(content, section.step.id, instanceId);
    }
    for (const {field, value} of copiedAnswers) {
      answers[buildAnswerKey(field.id, instanceId)] = {value, note: null};
    }
  }
  return {...content, answers};
}
