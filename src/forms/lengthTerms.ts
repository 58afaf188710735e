import type {LengthUnit} from '../types';

/** A number with the unit that follows it, if any. */
export interface LengthTerm {
  amountText: string;
  unit: LengthUnit | null;
}

const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['ft', /^('|ft|feet|foot|pies?)$/],
  ['in', /^("|in|inch(es)?|pulg|plg|pulgadas?)$/],
  ['m', /^(m|mts?|meters?|metres?|metros?)$/],
  ['cm', /^(cms?|centimeters?|centimetres?|cent[ií]metros?)$/],
  ['mm', /^(mm|millimeters?|millimetres?|mil[ií]metros?)$/],
];

/** Matches "and a half" before or after its unit: `12 and a half feet`, `12 pies y medio`. */
const SPOKEN_HALF = /(\d) ?([a-zí]+\.?|['"])? (?:and a half|y medi[oa])/;
/** Captures an amount and its unit, and consumes the separator before the next term. */
const TERM =
  /^([\d.,/ -]*[\d.,]) ?(?:(['"]|[a-zí]+)(?:\.(?!\d))?(?:(?: and | y |, |[ -])(?=.))?|$)/;

/** Splits normalized text such as `12 ft 6 1/2` into terms; null when any of it is no term. */
export function splitLengthTerms(text: string): LengthTerm[] | null {
  const terms: LengthTerm[] = [];
  let remainder = text.replace(SPOKEN_HALF, '$1 1/2$2');
  while (remainder) {
    const match = TERM.exec(remainder);
    if (!match) {
      return null;
    }
    const [matchedText, amountText = '', unitText] = match;
    const unit = unitText === undefined ? null : findUnit(unitText);
    if (unit === undefined) {
      return null;
    }
    terms.push({amountText, unit});
    remainder = remainder.slice(matchedText.length);
  }
  return terms;
}

function findUnit(text: string): LengthUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
