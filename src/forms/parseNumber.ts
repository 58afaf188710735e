import {removeFloatNoise} from './calculations';
import {normalizeNumberText, readAmounts} from './numberText';

export type NumberParseResult =
  | {status: 'ok'; value: number}
  | {status: 'ambiguous'; candidates: number[]}
  | {status: 'invalid'};

export interface NumberParseOptions {
  isInteger?: boolean;
  /** The field's unit in each language. It may follow the number. */
  unitLabels?: (string | null | undefined)[];
  /** The decimal key of the phone's region. */
  decimalSeparator?: string;
}

const SQUARE_FEET =
  / ?(sf|sq\.? ?ft\.?|ft\^?2|square feet|pies\^?2|pies cuadrados)$/;
const RATIO = /^(\d+)\/\d+$/;

/** Reads a typed number, with a decimal point, a decimal comma or a fraction. */
export function parseNumber(
  text: string,
  {
    isInteger = false,
    unitLabels = [],
    decimalSeparator,
  }: NumberParseOptions = {},
): NumberParseResult {
  const units = unitLabels.flatMap(
    label => normalizeNumberText(label ?? '') || [],
  );
  const denominator = findUnitDenominator(units);
  const normalized = normalizeNumberText(text);
  const signed = removeUnit(normalized, units, denominator);
  const unsigned = signed.replace(/^[-+]/, '');
  const hasDecimalComma = decimalSeparator === ',';
  const amounts = readAmounts(unsigned, {
    mayUseDecimalComma: hasDecimalComma && !isInteger,
    mayGroupWithPoint: hasDecimalComma || isInteger,
  });
  // In a field of 32nds, `1/8` is either four of them or an eighth of one.
  const isOtherRatio = signed === normalized && RATIO.test(unsigned);
  const readings =
    denominator && isOtherRatio
      ? amounts.flatMap(amount => [
          removeFloatNoise(amount * denominator),
          amount,
        ])
      : amounts;
  const candidates = Array.from(new Set(readings), amount =>
    signed.startsWith('-') && amount > 0 ? -amount : amount,
  );
  const [value] = candidates;
  if (value === undefined) {
    return {status: 'invalid'};
  }
  return candidates.length === 1
    ? {status: 'ok', value}
    : {status: 'ambiguous', candidates};
}

/** Returns 12 for the unit `/12` of a pitch, and null for a unit that is no denominator. */
function findUnitDenominator(units: string[]): number | null {
  const [digits] = units.flatMap(unit => /^\/(\d+)/.exec(unit)?.[1] ?? []);
  return digits ? Number(digits) : null;
}

function removeUnit(
  text: string,
  units: string[],
  denominator: number | null,
): string {
  const suffixes = denominator
    ? [...units, `/${denominator}`, `/${denominator}"`, `:${denominator}`]
    : units;
  const suffix = suffixes.find(
    item => !/^\d/.test(item) && text.endsWith(item),
  );
  if (suffix) {
    return text.slice(0, -suffix.length).trim();
  }
  return units.some(unit => SQUARE_FEET.test(unit))
    ? text.replace(SQUARE_FEET, '')
    : text;
}
