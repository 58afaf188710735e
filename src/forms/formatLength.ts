import type {LengthUnit} from '../types';
import {roundHalfUp} from './calculations';
import {formatNumber} from './formatNumber';
import {INCHES_PER_FOOT, isImperialUnit, NANOMETERS_PER_UNIT} from './units';

const DECIMAL_COUNT = 3;
const TAPE_DENOMINATORS = [1, 2, 4, 8, 16, 32, 64];
const FRACTION_CHARACTERS: Record<string, string> = {
  '1/2': '½',
  '1/4': '¼',
  '3/4': '¾',
};

/**
 * Formats a length; `ft` gives feet and inches. Inches show a fraction when
 * they fall on a tape mark, and decimals otherwise.
 */
export function formatLength(nanometers: number, unit: LengthUnit): string {
  if (!isImperialUnit(unit)) {
    const amount = nanometers / NANOMETERS_PER_UNIT[unit];
    return `${formatNumber(amount, DECIMAL_COUNT)} ${unit}`;
  }
  const exactInches = Math.abs(nanometers) / NANOMETERS_PER_UNIT.in;
  const totalInches = findTapeDenominator(exactInches)
    ? exactInches
    : roundHalfUp(exactInches, DECIMAL_COUNT);
  const sign = nanometers < 0 && totalInches > 0 ? '-' : '';
  if (unit === 'in' || totalInches < INCHES_PER_FOOT) {
    return sign + formatInches(totalInches);
  }
  const feet = formatNumber(Math.floor(totalInches / INCHES_PER_FOOT));
  const inches = totalInches % INCHES_PER_FOOT;
  return `${sign}${feet}′${inches > 0 ? ` ${formatInches(inches)}` : ''}`;
}

function findTapeDenominator(inches: number): number | undefined {
  return TAPE_DENOMINATORS.find(item => Number.isInteger(inches * item));
}

function formatInches(inches: number): string {
  const denominator = findTapeDenominator(inches) ?? 1;
  if (denominator === 1) {
    return `${formatNumber(inches, DECIMAL_COUNT)}″`;
  }
  const whole = inches >= 1 ? formatNumber(Math.floor(inches)) : '';
  const fraction = `${(inches % 1) * denominator}/${denominator}`;
  return `${whole}${FRACTION_CHARACTERS[fraction] ?? ` ${fraction}`}″`.trim();
}
