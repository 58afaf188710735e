import type {LengthUnit} from '../types';

export const INCHES_PER_FOOT = 12;

export const NANOMETERS_PER_UNIT: Record<LengthUnit, number> = {
  ft: 304_800_000,
  in: 25_400_000,
  m: 1_000_000_000,
  cm: 10_000_000,
  mm: 1_000_000,
};

export function isImperialUnit(unit: LengthUnit): boolean {
  return unit === 'ft' || unit === 'in';
}
