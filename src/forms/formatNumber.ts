import {roundHalfUp} from './calculations';

const ENTERED_DECIMAL_COUNT = 6;
const MIN_GROUPED_NUMBER = 10_000;

/** Formats `value` as in the US. Digits are grouped from 10,000 up, so a year has no comma. */
export function formatNumber(
  value: number,
  maxDecimalCount = ENTERED_DECIMAL_COUNT,
): string {
  const rounded = roundHalfUp(value, maxDecimalCount);
  const [whole = '', decimals = ''] = rounded
    .toFixed(maxDecimalCount)
    .split('.');
  const groupedWhole =
    Math.abs(rounded) >= MIN_GROUPED_NUMBER
      ? whole.replace(/\B(?=(\d{3})+$)/g, ',')
      : whole;
  const significantDecimals = decimals.replace(/0+$/, '');
  return significantDecimals
    ? `${groupedWhole}.${significantDecimals}`
    : groupedWhole;
}
