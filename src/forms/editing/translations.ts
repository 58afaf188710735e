import {weakMapMemoize} from '@reduxjs/toolkit';
import type {FormDefinition, FormField, FormStep, Language} from '../../types';
import type {DefinitionEdit} from './edits';

type TextLocation =
  | {kind: 'title' | 'description'}
  | {kind: 'stepLabel' | 'itemLabel'; stepId: string}
  | {kind: 'label' | 'help'; stepId: string; fieldId: string}
  | {kind: 'option'; stepId: string; fieldId: string; optionId: string};

/** A text that exists in one language only. */
export type MissingTranslation = TextLocation & {
  /** The language in which the text is blank. */
  language: Language;
  sourceText: string;
};

const PROPERTY_SUFFIXES = {en: 'En', es: 'Es'} as const;

/** Returns the language in which only one of the two texts is blank, if any. */
export function findMissingLanguage(
  english = '',
  spanish = '',
): Language | null {
  if (Boolean(english.trim()) === Boolean(spanish.trim())) {
    return null;
  }
  return english.trim() ? 'es' : 'en';
}

function checkText(
  location: TextLocation,
  english = '',
  spanish = '',
): MissingTranslation[] {
  const language = findMissingLanguage(english, spanish);
  return language
    ? [{...location, language, sourceText: english.trim() || spanish.trim()}]
    : [];
}

function checkField(stepId: string, field: FormField): MissingTranslation[] {
  const ids = {stepId, fieldId: field.id};
  return [
    ...checkText({kind: 'label', ...ids}, field.labelEn, field.labelEs),
    ...checkText({kind: 'help', ...ids}, field.helpEn, field.helpEs),
    ...('options' in field ? field.options : []).flatMap(({id, en, es}) =>
      checkText({kind: 'option', ...ids, optionId: id}, en, es),
    ),
  ];
}

/** Cached by identity, so that an edit checks only the step that it touched. */
const checkStep = weakMapMemoize(
  ({id: stepId, labelEn, labelEs, repeat, fields}: FormStep) => [
    ...checkText({kind: 'stepLabel', stepId}, labelEn, labelEs),
    ...checkText(
      {kind: 'itemLabel', stepId},
      repeat?.itemLabelEn,
      repeat?.itemLabelEs,
    ),
    ...fields.flatMap(field => checkField(stepId, field)),
  ],
);

export function listMissingTranslations(
  definition: FormDefinition,
): MissingTranslation[] {
  const {titleEn, titleEs, descriptionEn, descriptionEs, steps} = definition;
  return [
    ...checkText({kind: 'title'}, titleEn, titleEs),
    ...checkText({kind: 'description'}, descriptionEn, descriptionEs),
    ...steps.flatMap(step => checkStep(step)),
  ];
}

function requireElement<Element extends {id: string}>(
  elements: Element[],
  id: string,
): Element {
  const element = elements.find(candidate => candidate.id === id);
  if (!element) {
    throw new Error(`The definition has no element with id ${id}`);
  }
  return element;
}

/** Returns the edit that fills in `translation` with `text`. */
export function buildTranslationEdit(
  {steps}: FormDefinition,
  translation: MissingTranslation,
  text: string,
): DefinitionEdit {
  const suffix = PROPERTY_SUFFIXES[translation.language];
  if (!('stepId' in translation)) {
    return {kind: 'changeForm', changes: {[translation.kind + suffix]: text}};
  }
  const {
    id: stepId,
    repeat,
    fields,
  } = requireElement(steps, translation.stepId);
  if (!('fieldId' in translation)) {
    const changes =
      translation.kind === 'itemLabel'
        ? {repeat: repeat && {...repeat, [`itemLabel${suffix}`]: text}}
        : {[`label${suffix}`]: text};
    return {kind: 'changeStep', stepId, changes};
  }
  const field = requireElement(fields, translation.fieldId);
  if (translation.kind === 'option' && 'options' in field) {
    const options = field.options.map(option =>
      option.id === translation.optionId
        ? {...option, [translation.language]: text}
        : option,
    );
    return {kind: 'changeField', field: {...field, options}};
  }
  return {
    kind: 'changeField',
    field: {...field, [translation.kind + suffix]: text},
  };
}
