import {format} from 'date-fns/format';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';
import type {
  AnswerValue,
  CalculatedField,
  FormField,
  Language,
  NumberField,
} from '../types';
import {formatLength} from './formatLength';
import {formatNumber} from './formatNumber';
import {getOptionLabel, getUnitLabel} from './labels';
import type {Quantity} from './quantities';
import {normalizeValue} from './rules';

type Translations = Record<Language, string>;

const CALCULATED_DECIMAL_COUNT = 2;

// These words are part of the rules that the server shares, so they are not in src/i18n.
const BINARY_LABELS: Record<string, Translations> = {
  pass: {en: 'Pass', es: 'Cumple'},
  fail: {en: 'Fail', es: 'No cumple'},
  yes: {en: 'Yes', es: 'Sí'},
  no: {en: 'No', es: 'No'},
  na: {en: 'N/A', es: 'No aplica'},
};
const MEDIA_NOUNS = {
  photos: {en: 'photo', es: 'foto'},
  attachment: {en: 'file', es: 'archivo'},
};
const SQUARE_FEET: Translations = {en: 'sq ft', es: 'pies²'};
const CUBIC_FEET: Translations = {en: 'cu ft', es: 'pies³'};
const BEFORE_NOON: Translations = {en: 'AM', es: 'a. m.'};
const AFTER_NOON: Translations = {en: 'PM', es: 'p. m.'};

interface FormattableAnswer {
  field: FormField;
  value: AnswerValue | undefined;
  /** Needed for a calculated field only. */
  quantity?: Quantity | null;
}

/** Returns the answer as text in `language`; an empty string when it is blank. */
export function formatAnswer(
  {field, value, quantity = null}: FormattableAnswer,
  language: Language,
): string {
  if (typeof value === 'number') {
    return formatNumericValue(field, value, quantity, language);
  }
  const normalized = normalizeValue(field, value);
  if (normalized === null) {
    return '';
  }
  const text = String(normalized);
  switch (field.type) {
    case 'choice':
    case 'multipleChoice':
      return field.options
        .filter(option => [normalized].flat().includes(option.id))
        .map(option => getOptionLabel(option, language))
        .join(', ');
    case 'passFail':
    case 'yesNo':
      return BINARY_LABELS[text]?.[language] ?? '';
    case 'date':
      return formatCalendarDate(text, language);
    case 'time':
      return formatTimeOfDay(text, language);
    default:
      return text.trim();
  }
}

/** Formats a `YYYY-MM-DD` date with the month spelled out. */
function formatCalendarDate(date: string, language: Language): string {
  return language === 'es'
    ? format(parseISO(date), 'PPP', {locale: es})
    : format(parseISO(date), 'MMMM d, yyyy');
}

function formatTimeOfDay(time: string, language: Language): string {
  const hour = Number(time.slice(0, 2));
  const period = hour < 12 ? BEFORE_NOON : AFTER_NOON;
  return `${hour % 12 || 12}${time.slice(2)} ${period[language]}`;
}

function formatNumericValue(
  field: FormField,
  value: number,
  quantity: Quantity | null,
  language: Language,
): string {
  switch (field.type) {
    case 'number':
      return appendUnit(formatNumber(value), field, language);
    case 'measure':
      return formatLength(value, field.unit);
    case 'calculated':
      return quantity
        ? formatQuantity(value, quantity, language)
        : appendUnit(
            formatNumber(value, CALCULATED_DECIMAL_COUNT),
            field,
            language,
          );
    case 'photos':
    case 'attachment':
      return `${value} ${MEDIA_NOUNS[field.type][language]}${value === 1 ? '' : 's'}`;
    default:
      return '';
  }
}

function formatQuantity(
  value: number,
  {dimension, unit}: Quantity,
  language: Language,
): string {
  if (dimension === 1) {
    return formatLength(value, unit);
  }
  if (unit === 'ft') {
    const label = dimension === 2 ? SQUARE_FEET : CUBIC_FEET;
    return `${formatNumber(value, 1)} ${label[language]}`;
  }
  const label = dimension === 2 ? 'm²' : 'm³';
  return `${formatNumber(value, CALCULATED_DECIMAL_COUNT)} ${label}`;
}

function appendUnit(
  amount: string,
  field: NumberField | CalculatedField,
  language: Language,
): string {
  const unit = getUnitLabel(field, language);
  return /^([/%]|$)/.test(unit) ? amount + unit : `${amount} ${unit}`;
}
