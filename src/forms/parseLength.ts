import type {LengthUnit} from '../types';
import {type LengthTerm, splitLengthTerms} from './lengthTerms';
import {normalizeNumberText, readAmounts} from './numberText';
import {isImperialUnit, NANOMETERS_PER_UNIT} from './units';

export type LengthParseResult =
  | {status: 'ok'; nanometers: number}
  /** `candidates` are nanometers, likeliest first. A single one needs confirmation. */
  | {status: 'ambiguous'; candidates: number[]}
  | {status: 'invalid'};

/** Returns each length in nanometers that `amountText` can mean in `unit`. */
type LengthReader = (amountText: string, unit: LengthUnit) => number[];

const INVALID: LengthParseResult = {status: 'invalid'};

/** The units that may follow a unit. The first one applies to a bare number. */
const SUBUNITS: Partial<Record<LengthUnit, LengthUnit[]>> = {
  ft: ['in'],
  m: ['cm', 'mm'],
  cm: ['mm'],
};

/** `120 ft2` and `12m2`, whose last digit is an exponent. */
const AREA_OR_VOLUME = /( ft|m)[23]$/;
/** `12-6`, `12 6` and `12 6 1/2`. */
const UNMARKED_FEET_AND_INCHES = /^(\d+)[ -](\d+(?:[.,]\d+|[ -]\d+\/\d+)?)$/;
/** `12.6`, `12.10` and `35-1/4`, whose second part may be inches. */
const POSSIBLE_INCHES = /^([1-9]\d*)(?:[.,](0?[1-9]|1[01])|-(\d+\/\d+))$/;
/** A door's size, `2/8` for 2 ft 8 in. */
const DOOR_SIZE = /^([1-9])\/([1-9]|1[01])$/;
const TAPE_FRACTION = /^(1\/2|[13]\/4|[1357]\/8)$/;
/** A window's size, `3050` for 3 ft 0 in by 5 ft 0 in. */
const WINDOW_SIZE = /^([1-9])(\d)([1-9])(\d)$/;

/**
 * Reads a typed or pasted length. A number without a unit is in `defaultUnit`,
 * where `ft` means feet and inches. Blank text is invalid, never zero.
 */
export function parseLength(
  text: string,
  defaultUnit: LengthUnit,
  decimalSeparator = '.',
): LengthParseResult {
  const hasDecimalComma = decimalSeparator === ',';
  const readLengths: LengthReader = (amountText, unit) =>
    readAmounts(amountText, {
      mayUseDecimalComma: hasDecimalComma || unit !== 'ft',
      mayGroupWithPoint: hasDecimalComma,
    }).map(amount => Math.round(amount * NANOMETERS_PER_UNIT[unit]));

  const normalized = normalizeNumberText(text);
  const [first, second, ...extraTerms] = splitLengthTerms(normalized) ?? [];
  if (!first || extraTerms.length > 0 || AREA_OR_VOLUME.test(normalized)) {
    return INVALID;
  }
  if (second) {
    return parseCompoundLength(first, second, readLengths);
  }
  return first.unit
    ? buildResult(readLengths(first.amountText, first.unit))
    : parseBareLength(first.amountText, defaultUnit, readLengths);
}

/** Reads `12x14` or `36 × 60` as two lengths in nanometers; null for any other text. */
export function parseLengthPair(
  text: string,
  defaultUnit: LengthUnit,
): [number, number] | null {
  const [firstText, secondText, ...extraTexts] =
    text.split(/[x×*]| by | por /i);
  if (!firstText || !secondText || extraTexts.length > 0) {
    return null;
  }
  // In `36 x 60 in` the one unit belongs to both numbers.
  const [term, ...otherTerms] =
    splitLengthTerms(normalizeNumberText(secondText)) ?? [];
  const sharedUnit = otherTerms.length === 0 ? term?.unit : null;
  const first = parseLength(firstText, sharedUnit ?? defaultUnit);
  const second = parseLength(secondText, defaultUnit);
  return first.status === 'ok' && second.status === 'ok'
    ? [first.nanometers, second.nanometers]
    : null;
}

function parseBareLength(
  text: string,
  unit: LengthUnit,
  readLengths: LengthReader,
): LengthParseResult {
  const readFeetAndInches = (feet = '', inches = '') =>
    addLengths(readLengths(feet, 'ft'), readLengths(inches, 'in'));

  const [, feet, inches] = UNMARKED_FEET_AND_INCHES.exec(text) ?? [];
  if (feet && inches) {
    if (unit === 'ft') {
      return parseCompoundLength(
        {amountText: feet, unit: 'ft'},
        {amountText: inches, unit: 'in'},
        readLengths,
      );
    }
    const asOneNumber = /^\d{3}$/.test(inches)
      ? feet + inches
      : `${feet}.${inches}`;
    return buildAmbiguousResult([
      ...readFeetAndInches(feet, inches),
      ...readLengths(asOneNumber, unit),
    ]);
  }

  const lengths = readLengths(text, unit);
  if (!isImperialUnit(unit)) {
    return buildResult(lengths);
  }
  const possibleInches = unit === 'ft' ? POSSIBLE_INCHES.exec(text) : null;
  const doorSize = TAPE_FRACTION.test(text) ? null : DOOR_SIZE.exec(text);
  const windowSize = WINDOW_SIZE.exec(text);
  return buildResult([
    ...readFeetAndInches(doorSize?.[1], doorSize?.[2]),
    ...readFeetAndInches(windowSize?.[1], windowSize?.[2]),
    ...readFeetAndInches(windowSize?.[3], windowSize?.[4]),
    ...lengths,
    ...readFeetAndInches(
      possibleInches?.[1],
      possibleInches?.[2] ?? possibleInches?.[3],
    ),
  ]);
}

function parseCompoundLength(
  first: LengthTerm,
  second: LengthTerm,
  readLengths: LengthReader,
): LengthParseResult {
  const subunits = (first.unit && SUBUNITS[first.unit]) ?? [];
  // In `6" 1/2` the fraction belongs to the inches before it.
  const secondUnit = second.unit ?? subunits[0] ?? first.unit;
  if (!first.unit || !secondUnit) {
    return INVALID;
  }
  const unitSize = NANOMETERS_PER_UNIT[first.unit];
  const majorLengths = readLengths(first.amountText, first.unit);
  const minorLengths = readLengths(second.amountText, secondUnit);
  const totals = addLengths(majorLengths, minorLengths);

  if (subunits.includes(secondUnit)) {
    const isRegular =
      majorLengths.every(length => length % unitSize === 0) &&
      minorLengths.every(length => length < unitSize);
    // `3m5` is said for 3.5 m as well as for 3.05 m.
    const decimalLengths =
      first.unit === 'm' && !second.unit
        ? readLengths(`${first.amountText}.${second.amountText}`, 'm')
        : [];
    const candidates = [...decimalLengths, ...totals];
    return isRegular
      ? buildResult(candidates)
      : buildAmbiguousResult(candidates);
  }
  if (!isImperialUnit(first.unit) || !isImperialUnit(secondUnit)) {
    return INVALID;
  }
  // The marks are swapped or repeated, as in `12" 6'` and `12'6'`.
  return buildAmbiguousResult([
    ...addLengths(
      readLengths(first.amountText, 'ft'),
      readLengths(second.amountText, 'in'),
    ),
    ...totals,
  ]);
}

function addLengths(firstLengths: number[], secondLengths: number[]): number[] {
  return firstLengths.flatMap(first =>
    secondLengths.map(second => first + second),
  );
}

function buildAmbiguousResult(lengths: number[]): LengthParseResult {
  return lengths.length > 0 && lengths.every(Number.isSafeInteger)
    ? {status: 'ambiguous', candidates: Array.from(new Set(lengths))}
    : INVALID;
}

function buildResult(lengths: number[]): LengthParseResult {
  const [nanometers = NaN] = lengths;
  return new Set(lengths).size === 1 && Number.isSafeInteger(nanometers)
    ? {status: 'ok', nanometers}
    : buildAmbiguousResult(lengths);
}
