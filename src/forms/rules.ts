import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import type {AnswerValue, FormField, Rule} from '../types';
import {isDisplayable} from './calculations';
import type {AnswerError} from './evaluationTypes';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Returns `value`, or null when it is blank or is no answer to `field`. */
export function normalizeValue(
  field: FormField,
  value: AnswerValue | undefined,
): AnswerValue {
  if (field.type === 'multipleChoice' && Array.isArray(value)) {
    const optionIds = field.options
      .map(option => option.id)
      .filter(id => value.includes(id));
    return optionIds.length > 0 ? optionIds : null;
  }
  if (typeof value === 'string') {
    return isValidText(field, value) ? value : null;
  }
  const isNumeric = field.type === 'number' || field.type === 'measure';
  return isNumeric && typeof value === 'number' && isDisplayable(value)
    ? value
    : null;
}

export function matchesRule(rule: Rule, value: AnswerValue): boolean {
  const items: AnswerValue[] = Array.isArray(value) ? value : [value];
  if (rule.op === 'equals') {
    return items.includes(rule.value);
  }
  if (rule.op === 'oneOf') {
    return rule.values.some(item => items.includes(item));
  }
  if (typeof value !== 'number') {
    return false;
  }
  switch (rule.op) {
    case 'notBetween':
      return value < rule.min || value > rule.max;
    case 'lt':
      return value < rule.value;
    case 'gt':
      return value > rule.value;
    case 'gte':
      return value >= rule.value;
  }
}

export function isBadValue(field: FormField, value: AnswerValue): boolean {
  return field.badWhen ? matchesRule(field.badWhen, value) : false;
}

/** Returns why the normalized `value` blocks Submit, if it does. */
export function findAnswerError(
  field: FormField,
  value: AnswerValue,
): AnswerError | null {
  if (value === null) {
    return field.required && field.type !== 'calculated' ? 'required' : null;
  }
  if (field.type !== 'number' || typeof value !== 'number') {
    return null;
  }
  if (value < (field.min ?? -Infinity)) {
    return 'belowMin';
  }
  if (value > (field.max ?? Infinity)) {
    return 'aboveMax';
  }
  return field.isInteger && !Number.isInteger(value) ? 'notInteger' : null;
}

function isValidText(field: FormField, text: string): boolean {
  switch (field.type) {
    case 'passFail':
      return ['pass', 'fail', 'na'].includes(text);
    case 'yesNo':
      return ['yes', 'no', 'na'].includes(text);
    case 'choice':
      return field.options.some(option => option.id === text);
    case 'date':
      return DATE_PATTERN.test(text) && isValid(parseISO(text));
    case 'time':
      return TIME_PATTERN.test(text);
    case 'text':
    case 'note':
      return text.trim() !== '';
    default:
      return false;
  }
}
