import {v4 as createUuid} from 'uuid';
import type {
  FormDefinition,
  FormField,
  FormStep,
  Rule,
  SemanticRole,
} from '../../types';
import {checkRule, isComparableField, listRuleValues} from '../referenceChecks';
import {mapConditions} from './references';

export type FieldType = FormField['type'];

const ELEMENT_ID_LENGTH = 12;
const FAIL_RULE: Rule = {op: 'equals', value: 'fail'};

export function createElementId(): string {
  return createUuid().slice(-ELEMENT_ID_LENGTH);
}

export function createField(): FormField {
  return {
    id: createElementId(),
    type: 'passFail',
    labelEn: '',
    labelEs: '',
    required: true,
    allowNotApplicable: true,
    badWhen: FAIL_RULE,
  };
}

export function createStep(): FormStep {
  return {id: createElementId(), labelEn: '', labelEs: '', fields: []};
}

export function createBlankDefinition(): FormDefinition {
  return {
    titleEn: '',
    titleEs: '',
    icon: 'clipboardList',
    tone: 'blue',
    customerRequirement: 'optional',
    allowPassRemaining: true,
    steps: [{...createStep(), labelEn: 'Questions', labelEs: 'Preguntas'}],
  };
}

export function canHaveRule(field: FormField): boolean {
  return isComparableField(field) || listRuleValues(field) !== null;
}

export function createValueRule(values: string[]): Rule {
  const [value] = values;
  return value !== undefined && values.length === 1
    ? {op: 'equals', value}
    : {op: 'oneOf', values};
}

/** Returns the most likely rule on `field`. On a choice it names no option yet. */
export function createDefaultRule(field: FormField): Rule {
  if (isComparableField(field)) {
    return {op: 'gt', value: 0};
  }
  if (field.type === 'passFail') {
    return FAIL_RULE;
  }
  return createValueRule(field.type === 'yesNo' ? ['yes'] : []);
}

export function listSemanticRoles(type: FieldType): SemanticRole[] {
  if (type === 'date') {
    return ['dueDate', 'nextStepDate'];
  }
  return ['text', 'note', 'choice'].includes(type)
    ? ['instanceTitle', 'nextStep']
    : [];
}

/** Returns `field` with another type and every setting that still applies. */
export function changeFieldType(field: FormField, type: FieldType): FormField {
  if (field.type === type) {
    return field;
  }
  const converted = convertField(field, type);
  const {badWhen, semanticRole} = field;
  const defaultRule = type === 'passFail' ? FAIL_RULE : null;
  return {
    ...converted,
    badWhen: badWhen && !checkRule(badWhen, converted) ? badWhen : defaultRule,
    semanticRole: listSemanticRoles(type).find(role => role === semanticRole),
  };
}

function convertField(field: FormField, type: FieldType): FormField {
  const shared = {
    id: field.id,
    labelEn: field.labelEn,
    labelEs: field.labelEs,
    helpEn: field.helpEn,
    helpEs: field.helpEs,
    required: field.required,
    visibleWhen: field.visibleWhen,
    officeOnly: field.officeOnly,
    copyFromPreviousInstance: field.copyFromPreviousInstance,
    copyFromLastVisit: field.copyFromLastVisit,
  };
  switch (type) {
    case 'passFail':
    case 'yesNo':
      return {...shared, type, allowNotApplicable: type === 'passFail'};
    case 'choice':
    case 'multipleChoice':
      return {
        ...shared,
        type,
        options: 'options' in field ? field.options : [],
      };
    case 'measure':
      return {...shared, type, unit: 'ft'};
    case 'calculated':
      return {
        ...shared,
        type,
        required: false,
        calculation: {operator: 'sum', operands: []},
      };
    default:
      return {...shared, type};
  }
}

/** Returns a copy with new ids, in which references within the step follow the copy. */
export function duplicateStep(step: FormStep): FormStep {
  const newIds = new Map(
    step.fields.map(field => [field.id, createElementId()]),
  );
  const mapId = (id: string): string => newIds.get(id) ?? id;

  function copyField(original: FormField): FormField {
    const field = mapConditions(
      {...original, id: mapId(original.id)},
      condition => ({...condition, fieldId: mapId(condition.fieldId)}),
    );
    if (field.type !== 'calculated') {
      return field;
    }
    const operands = field.calculation.operands.map(operand =>
      typeof operand === 'string' ? mapId(operand) : operand,
    );
    return {...field, calculation: {...field.calculation, operands}};
  }

  return {...step, id: createElementId(), fields: step.fields.map(copyField)};
}
