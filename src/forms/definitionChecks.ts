import type {ChoiceField, FormDefinition, FormField, FormStep} from '../types';
import {
  MAX_FIELD_COUNT,
  MAX_OPTION_COUNT,
  MAX_STEP_COUNT,
} from './definitionLimits';
import {isBlankText} from './labels';
import {
  checkRule,
  type FieldLocation,
  ReferenceChecker,
  type ReferenceErrorCode,
} from './referenceChecks';

export type DefinitionErrorCode =
  | 'missingTitle'
  | 'noSteps'
  | 'tooManySteps'
  | 'tooManyFields'
  | 'tooManyOptions'
  | 'duplicateId'
  | 'missingLabel'
  | 'missingItemLabel'
  | 'emptyStep'
  | 'noOptions'
  | 'missingOptionLabel'
  | ReferenceErrorCode;

export interface DefinitionError {
  code: DefinitionErrorCode;
  stepId?: string;
  fieldId?: string;
  property?: 'visibleWhen' | 'badWhen' | 'calculation';
}

/** Records an error of the element being checked, unless `code` is falsy. */
type ReportError = (
  code: DefinitionErrorCode | false | null | undefined,
  property?: DefinitionError['property'],
) => void;

export function countFields(definition: Pick<FormDefinition, 'steps'>): number {
  return definition.steps.reduce((sum, step) => sum + step.fields.length, 0);
}

/**
 * Returns the errors that stop Publish, in form order. The server has the same
 * checks, and both run against one file of cases.
 */
export function findDefinitionErrors(
  definition: FormDefinition,
  checker = new ReferenceChecker(definition),
): DefinitionError[] {
  const errors: DefinitionError[] = [];
  function createReporter(stepId?: string, fieldId?: string): ReportError {
    return (code, property) =>
      code && errors.push({code, stepId, fieldId, property});
  }

  checkForm(definition, createReporter());
  let position = 0;
  for (const step of definition.steps) {
    checkStep(step, position, checker, createReporter(step.id));
    for (const field of step.fields) {
      checkField(
        {field, step, position},
        checker,
        createReporter(step.id, field.id),
      );
      position += 1;
    }
  }
  return errors;
}

function checkForm(definition: FormDefinition, reportError: ReportError): void {
  const {titleEn, titleEs, steps} = definition;
  reportError(isBlankText(titleEn, titleEs) && 'missingTitle');
  reportError(steps.length === 0 && 'noSteps');
  reportError(steps.length > MAX_STEP_COUNT && 'tooManySteps');
  reportError(countFields(definition) > MAX_FIELD_COUNT && 'tooManyFields');
}

function checkStep(
  step: FormStep,
  position: number,
  checker: ReferenceChecker,
  reportError: ReportError,
): void {
  const {repeat} = step;
  reportError(checker.steps.get(step.id)?.step !== step && 'duplicateId');
  reportError(isBlankText(step.labelEn, step.labelEs) && 'missingLabel');
  reportError(
    repeat &&
      isBlankText(repeat.itemLabelEn, repeat.itemLabelEs) &&
      'missingItemLabel',
  );
  reportError(step.fields.length === 0 && 'emptyStep');
  reportError(
    checker.checkCondition(step.visibleWhen, position),
    'visibleWhen',
  );
}

function checkField(
  {field, step, position}: FieldLocation,
  checker: ReferenceChecker,
  reportError: ReportError,
): void {
  reportError(
    checker.fields.get(field.id)?.position !== position && 'duplicateId',
  );
  reportError(isBlankText(field.labelEn, field.labelEs) && 'missingLabel');
  reportError('options' in field && checkOptions(field));
  reportError(hasInvertedLimits(field) && 'invalidRange');
  reportError(
    checker.checkCondition(field.visibleWhen, position),
    'visibleWhen',
  );
  reportError(field.badWhen && checkRule(field.badWhen, field), 'badWhen');
  if (field.type === 'calculated') {
    reportError(
      checker.checkCalculation(field.calculation, step, position),
      'calculation',
    );
  }
}

function hasInvertedLimits(field: FormField): boolean {
  return (
    field.type === 'number' &&
    (field.min ?? -Infinity) > (field.max ?? Infinity)
  );
}

function checkOptions({options}: ChoiceField): DefinitionErrorCode | null {
  if (options.length === 0) {
    return 'noOptions';
  }
  if (options.length > MAX_OPTION_COUNT) {
    return 'tooManyOptions';
  }
  if (new Set(options.map(option => option.id)).size < options.length) {
    return 'duplicateId';
  }
  return options.some(({en, es}) => isBlankText(en, es))
    ? 'missingOptionLabel'
    : null;
}
