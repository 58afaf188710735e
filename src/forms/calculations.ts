import type {CalculatedField} from '../types';

const NOISE_DECIMAL_COUNT = 9;

export interface Operand {
  /** A plain number, or a length, area or volume in powers of a nanometer. Null when blank. */
  magnitude: number | null;
  hasDimension: boolean;
  isConstant: boolean;
}

/** Rounds `value` to `decimalCount` decimals, a half away from zero. */
export function roundHalfUp(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const rounded = Math.floor(Math.abs(value) * scale + 0.5) / scale;
  return value < 0 && rounded ? -rounded : rounded;
}

export function removeFloatNoise(value: number): number {
  return roundHalfUp(value, NOISE_DECIMAL_COUNT);
}

/** True when `value` is within the range in which a double holds every integer. */
export function isDisplayable(value: number): boolean {
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER;
}

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** Applies the operator of `field`. A plain operand of a sum counts `unitSize` per unit. */
export function calculateMagnitude(
  field: CalculatedField,
  operands: Operand[],
  unitSize: number,
): number | null {
  if (operands.every(item => item.isConstant || item.magnitude === null)) {
    return null;
  }
  const factors = operands.flatMap(operand => operand.magnitude ?? []);
  const terms = operands.flatMap(({magnitude, hasDimension}) =>
    magnitude === null ? [] : magnitude * (hasDimension ? 1 : unitSize),
  );
  const [first = 0, ...rest] = terms;
  const hasFirst = operands[0]?.magnitude !== null;
  const hasAll = terms.length === operands.length;

  switch (field.calculation.operator) {
    case 'sum':
    case 'repeatSum':
      return sumNumbers(terms);
    case 'min':
      return Math.min(...terms);
    case 'addPercent':
      return hasFirst
        ? first + (first * sumNumbers(factors.slice(1))) / 100
        : null;
    case 'difference':
      // With a bad-result rule it compares readings, so a missing one is not zero.
      return (field.badWhen ? hasAll : hasFirst)
        ? first - sumNumbers(rest)
        : null;
    case 'product':
      return hasAll ? factors.reduce((product, item) => product * item) : null;
    case 'perimeter':
      return hasAll ? 2 * sumNumbers(terms) : null;
    case 'divideRoundUp':
      return hasAll ? divideRoundUp(terms, unitSize) : null;
    default:
      return null;
  }
}

function divideRoundUp(terms: number[], unitSize: number): number | null {
  const [amount = 0, size = 0] = terms;
  if (terms.length !== 2 || size <= 0 || !isDisplayable(amount / size)) {
    return null;
  }
  return Math.ceil(removeFloatNoise(amount / size)) * unitSize;
}
