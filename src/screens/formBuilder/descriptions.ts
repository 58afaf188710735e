import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {countFields, type DefinitionError} from '../../forms/definitionChecks';
import {formatAnswer} from '../../forms/formatAnswer';
import {
  joinLabels,
  getFormTitle,
  getItemLabel,
  getLabel,
} from '../../forms/labels';
import type {Quantity} from '../../forms/quantities';
import {useLanguage} from '../../i18n';
import type {
  FormDefinition,
  FormField,
  FormStep,
  Language,
  Rule,
} from '../../types';

const MAX_SUMMARY_VALUE_COUNT = 2;

/** The field that a rule applies to. */
export interface RuleSubject {
  field: FormField;
  quantity?: Quantity;
}

export interface Wording {
  t: TFunction;
  language: Language;
}

export function useWording(): Wording {
  const {t} = useTranslation();
  return {t, language: useLanguage()};
}

export function getFormName(
  {t, language}: Wording,
  definition: FormDefinition,
): string {
  return getFormTitle(definition, language) || t('formBuilder.untitledForm');
}

export function getStepName({t, language}: Wording, step: FormStep): string {
  return getLabel(step, language) || t('formBuilder.untitledStep');
}

export function getFieldName({t, language}: Wording, field: FormField): string {
  return getLabel(field, language) || t('formBuilder.untitledField');
}

export function formatRuleValue(
  {field, quantity}: RuleSubject,
  value: string | number,
  language: Language,
): string {
  const answer = field.type === 'multipleChoice' ? [String(value)] : value;
  return formatAnswer({field, quantity, value: answer}, language) || '…';
}

/** Returns the words that follow "is", such as "Fail" or "under 39″". */
export function describeRule(
  {t, language}: Wording,
  subject: RuleSubject,
  rule: Rule,
): string {
  const formatValue = (value: string | number): string =>
    formatRuleValue(subject, value, language);
  if (rule.op === 'notBetween') {
    return t('formBuilder.rule.notBetween', {
      min: formatValue(rule.min),
      max: formatValue(rule.max),
    });
  }
  if (rule.op !== 'oneOf') {
    return t(`formBuilder.rule.phrases.${rule.op}`, {
      value: formatValue(rule.value),
    });
  }
  const others = rule.values.map(formatValue);
  const last = others.pop() ?? '…';
  return others.length > 0
    ? t('formBuilder.rule.alternatives', {others: others.join(', '), last})
    : last;
}

function summarizeRule(
  wording: Wording,
  subject: RuleSubject,
  rule: Rule,
): string {
  if (rule.op !== 'oneOf' || rule.values.length <= MAX_SUMMARY_VALUE_COUNT) {
    return describeRule(wording, subject, rule);
  }
  const labels = rule.values
    .slice(0, MAX_SUMMARY_VALUE_COUNT)
    .map(value => formatRuleValue(subject, value, wording.language));
  return `${labels.join(', ')}…`;
}

export function describeCondition(
  wording: Wording,
  source: RuleSubject | undefined,
  rule: Rule,
): string {
  if (!source) {
    return wording.t('formBuilder.errors.sourceDeleted');
  }
  const key =
    source.field.type === 'multipleChoice' ? 'includesSentence' : 'sentence';
  return wording.t(`formBuilder.condition.${key}`, {
    question: getFieldName(wording, source.field),
    rule: describeRule(wording, source, rule),
  });
}

/** `source` is the field that the condition of `subject` names. */
export function summarizeField(
  wording: Wording,
  subject: RuleSubject,
  source: RuleSubject | undefined,
): string {
  const {t} = wording;
  const {type, visibleWhen, badWhen, officeOnly} = subject.field;
  return joinLabels(
    t(`formBuilder.types.${type}`),
    visibleWhen &&
      source &&
      t('formBuilder.condition.summary', {
        rule: summarizeRule(wording, source, visibleWhen.rule),
      }),
    badWhen &&
      t('formBuilder.rule.badSummary', {
        rule: summarizeRule(wording, subject, badWhen),
      }),
    officeOnly && t('formBuilder.field.officeOnly'),
  );
}

export function summarizeStep(
  {t, language}: Wording,
  {repeat, fields, visibleWhen}: FormStep,
): string {
  const item = repeat && (getItemLabel(repeat, language).toLowerCase() || '…');
  return joinLabels(
    item && t('formBuilder.step.repeatsPer', {item}),
    t('formBuilder.fieldCount', {count: fields.length}),
    visibleWhen && t('formBuilder.condition.sometimes'),
  );
}

export function summarizeSize(t: TFunction, steps: FormStep[]): string {
  return joinLabels(
    t('formBuilder.stepCount', {count: steps.length}),
    t('formBuilder.fieldCount', {count: countFields({steps})}),
  );
}

export function describeError(
  t: TFunction,
  {code, property}: DefinitionError,
): string {
  const message = t(`formBuilder.errors.${code}`);
  return property
    ? t(`formBuilder.errorProperties.${property}`, {message})
    : message;
}
