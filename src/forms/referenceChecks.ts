import type {
  Calculation,
  CalculationOperator,
  Condition,
  FormDefinition,
  FormField,
  FormStep,
  Rule,
} from '../types';
import {MAX_OPERAND_COUNT} from './definitionLimits';

export type ReferenceErrorCode =
  | 'sourceDeleted'
  | 'sourceNotEarlier'
  | 'sourceOutOfScope'
  | 'sourceNotRepeating'
  | 'typeMismatch'
  | 'optionDeleted'
  | 'invalidRange'
  | 'incomplete';

type CheckResult = ReferenceErrorCode | null;

export interface FieldLocation {
  field: FormField;
  step: FormStep;
  /** The number of fields before this one in the form. */
  position: number;
}

export const OPERAND_COUNTS: Record<
  CalculationOperator,
  {min: number; max: number}
> = {
  sum: {min: 1, max: MAX_OPERAND_COUNT},
  difference: {min: 2, max: MAX_OPERAND_COUNT},
  product: {min: 2, max: MAX_OPERAND_COUNT},
  min: {min: 1, max: MAX_OPERAND_COUNT},
  perimeter: {min: 2, max: 2},
  addPercent: {min: 2, max: 2},
  divideRoundUp: {min: 2, max: 2},
  repeatSum: {min: 1, max: 1},
  repeatCount: {min: 0, max: 0},
};

const BINARY_VALUES = {yesNo: ['yes', 'no'], passFail: ['pass', 'fail']};

export function isAggregate(operator: CalculationOperator): boolean {
  return operator === 'repeatSum' || operator === 'repeatCount';
}

export function isNumericField({type}: FormField): boolean {
  return type === 'number' || type === 'measure' || type === 'calculated';
}

/** A rule on photos or attachments compares their count. */
export function isComparableField(field: FormField): boolean {
  return (
    isNumericField(field) ||
    field.type === 'photos' ||
    field.type === 'attachment'
  );
}

/** Returns the answers that a rule on `field` can name, or null when they are not a fixed set. */
export function listRuleValues(field: FormField): string[] | null {
  if (field.type === 'yesNo' || field.type === 'passFail') {
    return [
      ...BINARY_VALUES[field.type],
      ...(field.allowNotApplicable ? ['na'] : []),
    ];
  }
  return 'options' in field ? field.options.map(option => option.id) : null;
}

/** Returns the answers that `rule` names, or null when it compares a number. */
export function getRuleValues(rule: Rule): string[] | null {
  if (rule.op === 'oneOf') {
    return rule.values;
  }
  return rule.op === 'equals' && typeof rule.value === 'string'
    ? [rule.value]
    : null;
}

/** Returns why `rule` cannot be applied to the answer of `field`, or null. */
export function checkRule(rule: Rule, field: FormField): CheckResult {
  const values = getRuleValues(rule);
  if (values) {
    return checkValues(values, field);
  }
  if (!isComparableField(field)) {
    return 'typeMismatch';
  }
  return rule.op === 'notBetween' && rule.min > rule.max
    ? 'invalidRange'
    : null;
}

function checkValues(values: string[], field: FormField): CheckResult {
  if (values.length === 0) {
    return 'incomplete';
  }
  const validValues = listRuleValues(field);
  const invalidValues = values.filter(value => !validValues?.includes(value));
  if (invalidValues.length === 0) {
    return null;
  }
  const lacksOnlyNotApplicable =
    validValues !== null && invalidValues.every(value => value === 'na');
  return 'options' in field || lacksOnlyNotApplicable
    ? 'optionDeleted'
    : 'typeMismatch';
}

/**
 * Resolves the ids in one definition. Every `position` is the number of fields
 * that come before the reference.
 */
export class ReferenceChecker {
  readonly steps = new Map<string, {step: FormStep; position: number}>();
  readonly fields = new Map<string, FieldLocation>();

  constructor(definition: FormDefinition) {
    let position = 0;
    for (const step of definition.steps) {
      if (!this.steps.has(step.id)) {
        this.steps.set(step.id, {step, position});
      }
      for (const field of step.fields) {
        if (!this.fields.has(field.id)) {
          this.fields.set(field.id, {field, step, position});
        }
        position += 1;
      }
    }
  }

  checkCondition(
    condition: Condition | null | undefined,
    position: number,
  ): CheckResult {
    return condition
      ? this.checkSource(condition.fieldId, position, ({field}) =>
          checkRule(condition.rule, field),
        )
      : null;
  }

  checkCalculation(
    calculation: Calculation,
    step: FormStep,
    position: number,
  ): CheckResult {
    const {operator, operands, subtractWhen} = calculation;
    const {min, max} = OPERAND_COUNTS[operator];
    if (operands.length < min || operands.length > max) {
      return 'incomplete';
    }
    const error = isAggregate(operator)
      ? this.checkAggregate(calculation, position)
      : this.checkOperands(calculation, step, position);
    return error ?? this.checkCondition(subtractWhen, position);
  }

  /** Checks that each operand has exactly one number for an instance of `step`. */
  checkOperands(
    {operator, operands}: Calculation,
    step: FormStep,
    position: number,
  ): CheckResult {
    function checkOperand(source: FieldLocation): CheckResult {
      if (
        source.step !== step &&
        (source.step.repeat || operator === 'repeatSum')
      ) {
        return 'sourceOutOfScope';
      }
      return isNumericField(source.field) ? null : 'typeMismatch';
    }
    const errors = operands
      .filter(operand => typeof operand === 'string')
      .map(fieldId => this.checkSource(fieldId, position, checkOperand));
    return errors.find(Boolean) ?? null;
  }

  private checkAggregate(
    calculation: Calculation,
    position: number,
  ): CheckResult {
    if (!calculation.stepId) {
      return 'incomplete';
    }
    const source = this.steps.get(calculation.stepId);
    if (!source) {
      return 'sourceDeleted';
    }
    if (!source.step.repeat) {
      return 'sourceNotRepeating';
    }
    if (source.position + source.step.fields.length > position) {
      return 'sourceNotEarlier';
    }
    return (
      this.checkOperands(calculation, source.step, position) ??
      this.checkCondition(calculation.where, position)
    );
  }

  private checkSource(
    fieldId: string,
    position: number,
    checkUse: (source: FieldLocation) => CheckResult,
  ): CheckResult {
    const source = this.fields.get(fieldId);
    if (!source) {
      return 'sourceDeleted';
    }
    return source.position >= position ? 'sourceNotEarlier' : checkUse(source);
  }
}
