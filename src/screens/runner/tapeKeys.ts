import type {LengthUnit} from '../../types';

export type TapeKey =
  | {kind: 'digit' | 'fraction'; text: string}
  | {kind: 'unit'; unit: LengthUnit}
  | {kind: 'backspace'};

const UNIT_MARKS: Record<LengthUnit, string> = {
  ft: '′',
  in: '″',
  m: ' m',
  cm: ' cm',
  mm: ' mm',
};
const TRAILING_UNIT = /\s*([′″'"]|[a-z]+)\s*$/i;
const TRAILING_FRACTION = /\s*([½¼¾]|\d+\/\d+)$/;
const TRAILING_INCH_MARK = /[″"]$/;

/**
 * Returns `text` after one press on the tape keypad. When `isFormatted`, the
 * text is a finished value, and a digit starts a new one.
 */
export function applyTapeKey(
  text: string,
  key: TapeKey,
  isFormatted: boolean,
): string {
  switch (key.kind) {
    case 'digit':
      if (isFormatted) {
        return key.text;
      }
      return TRAILING_UNIT.test(text)
        ? `${text.trimEnd()} ${key.text}`
        : text + key.text;
    case 'fraction':
      return appendFraction(text, key.text);
    case 'unit':
      return text && text.replace(TRAILING_UNIT, '') + UNIT_MARKS[key.unit];
    case 'backspace':
      return removeLastToken(text);
  }
}

export function hasUnitMark(text: string): boolean {
  return /[′″'"a-z]/i.test(text);
}

/** A fraction completes the inches, and replaces one that is already there. */
function appendFraction(text: string, fraction: string): string {
  const whole = text
    .replace(TRAILING_INCH_MARK, '')
    .replace(TRAILING_FRACTION, '');
  const isAttached = /\d$/.test(whole) && !fraction.includes('/');
  return `${whole}${isAttached ? '' : ' '}${fraction}${UNIT_MARKS.in}`.trim();
}

function removeLastToken(text: string): string {
  const token = [TRAILING_UNIT, TRAILING_FRACTION].find(item =>
    item.test(text),
  );
  return (token ? text.replace(token, '') : text.slice(0, -1)).trimEnd();
}
