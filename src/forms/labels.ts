import type {
  CalculatedField,
  ChoiceOption,
  FormDefinition,
  FormField,
  FormStep,
  Language,
  NumberField,
  Repeat,
} from '../types';

type OptionalText = string | null | undefined;

/** Returns the text in `language`, or the other one when that is blank. */
export function selectTranslation(
  english: OptionalText,
  spanish: OptionalText,
  language: Language,
): string {
  const [preferred, fallback] =
    language === 'es' ? [spanish, english] : [english, spanish];
  return preferred?.trim() || fallback?.trim() || '';
}

/** Joins the parts that are not blank, as in "Room 2 · Kitchen". */
export function joinLabels(...parts: (OptionalText | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFormTitle(
  form: Pick<FormDefinition, 'titleEn' | 'titleEs'>,
  language: Language,
): string {
  return selectTranslation(form.titleEn, form.titleEs, language);
}

export function getFormDescription(
  form: Pick<FormDefinition, 'descriptionEn' | 'descriptionEs'>,
  language: Language,
): string {
  return selectTranslation(form.descriptionEn, form.descriptionEs, language);
}

export function getLabel(
  element: Pick<FormField | FormStep, 'labelEn' | 'labelEs'>,
  language: Language,
): string {
  return selectTranslation(element.labelEn, element.labelEs, language);
}

export function getHelpText(field: FormField, language: Language): string {
  return selectTranslation(field.helpEn, field.helpEs, language);
}

export function getOptionLabel(
  option: ChoiceOption,
  language: Language,
): string {
  return selectTranslation(option.en, option.es, language);
}

export function getItemLabel(repeat: Repeat, language: Language): string {
  return selectTranslation(repeat.itemLabelEn, repeat.itemLabelEs, language);
}

export function getUnitLabel(
  field: NumberField | CalculatedField,
  language: Language,
): string {
  return selectTranslation(field.unit, field.unitEs, language);
}

export function isBlankText(english: string, spanish: string): boolean {
  return !english.trim() && !spanish.trim();
}
