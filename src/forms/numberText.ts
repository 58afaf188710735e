/** The spellings of a number that `parseNumber` and `parseLength` share. */

const MAX_TEXT_LENGTH = 60;
/** A double holds any decimal of up to 15 digits exactly. */
const MAX_DIGIT_COUNT = 15;

const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const FRACTION = /^(?:([\d,]+)[ -])?(\d+)\/(\d+)$/;

/** How to read one separator followed by exactly three digits. */
export interface SeparatorOptions {
  /** Whether `1,250` may be 1.25 as well as 1250. */
  mayUseDecimalComma: boolean;
  /** Whether `1.250` may be 1250 as well as 1.25. */
  mayGroupWithPoint: boolean;
}

/**
 * Returns `text` in lower case with ASCII marks, fractions and single spaces.
 * Text longer than any number becomes empty.
 */
export function normalizeNumberText(text: string): string {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return '';
  }
  return (
    text
      // Before NFKC, which would join `6½` into `61⁄2` and split the marks.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄/])/g, ' $&')
      .replace(/[⁰¹²³⁴-⁹]+(?![⁰¹²³⁴-⁹⁄/])/g, '^$&')
      .replace(/[‘’′´`ʼ]/g, "'")
      .replace(/[“”″]|''/g, '"')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/ ?[/⁄∕] ?/g, '/')
      .replace(/ ?[-‐-―−] ?/g, '-')
      .trim()
  );
}

/** Returns each value that the unsigned, normalized `text` can mean, likeliest first. */
export function readAmounts(text: string, options: SeparatorOptions): number[] {
  if (text.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return [];
  }
  const fraction = FRACTION.exec(text);
  if (!fraction) {
    return readDecimals(text, options);
  }
  const [, whole, numerator = '', denominatorText] = fraction;
  const denominator = Number(denominatorText);
  const value = Number(numerator) / denominator;
  if (denominator === 0) {
    return [];
  }
  if (whole !== undefined) {
    const isInteger = !whole.includes(',') || COMMA_GROUPED.test(whole);
    return isInteger && value < 1
      ? [Number(whole.replace(/,/g, '')) + value]
      : [];
  }
  return value < 1
    ? [value]
    : [...readUnspacedFractions(numerator, denominator), value];
}

function readDecimals(text: string, options: SeparatorOptions): number[] {
  const decimals = PLAIN_DECIMAL.test(text)
    ? [Number(text.replace(',', '.'))]
    : [];
  if (COMMA_GROUPED.test(text)) {
    const grouped = Number(text.replace(/,/g, ''));
    return options.mayUseDecimalComma ? [...decimals, grouped] : [grouped];
  }
  const mayBeGrouped = options.mayGroupWithPoint || decimals.length === 0;
  if (mayBeGrouped && POINT_GROUPED.test(text)) {
    return [...decimals, Number(text.replace(/\./g, '').replace(',', '.'))];
  }
  return decimals;
}

/** Reads `351/4` as 35 1/4: a mixed number whose space is missing. */
function readUnspacedFractions(digits: string, denominator: number): number[] {
  const values: number[] = [];
  for (let index = 1; index < digits.length; index++) {
    const numerator = digits.slice(index);
    if (!numerator.startsWith('0') && Number(numerator) < denominator) {
      values.push(
        Number(digits.slice(0, index)) + Number(numerator) / denominator,
      );
    }
  }
  return values;
}
