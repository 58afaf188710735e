import type {
  CalculatedField,
  Calculation,
  FormDefinition,
  LengthUnit,
} from '../types';
import {listFields} from './fields';
import {isImperialUnit, NANOMETERS_PER_UNIT} from './units';

const MAX_DIMENSION = 3;

/** A length (`dimension` 1), area (2) or volume (3) that is displayed in powers of `unit`. */
export interface Quantity {
  dimension: number;
  unit: LengthUnit;
}

export type QuantitiesByFieldId = ReadonlyMap<string, Quantity>;

/** Returns one displayed unit of `quantity` in powers of a nanometer; 1 for a plain number. */
export function getUnitSize(quantity: Quantity | null): number {
  return quantity
    ? NANOMETERS_PER_UNIT[quantity.unit] ** quantity.dimension
    : 1;
}

/** Returns the quantity in which `calculation` is computed; null for plain numbers. */
export function combineOperandQuantities(
  calculation: Calculation,
  quantities: QuantitiesByFieldId,
): Quantity | null {
  const operands = calculation.operands.flatMap(
    operand => (typeof operand === 'string' && quantities.get(operand)) || [],
  );
  const [first] = operands;
  if (!first || calculation.operator !== 'product' || operands.length === 1) {
    return first ?? null;
  }
  const dimension = operands.reduce((sum, item) => sum + item.dimension, 0);
  return {
    dimension: Math.min(dimension, MAX_DIMENSION),
    unit: isImperialUnit(first.unit) ? 'ft' : 'm',
  };
}

/** Returns the quantity of each field that holds a length, area or volume. */
export function getFieldQuantities(
  definition: FormDefinition,
): QuantitiesByFieldId {
  const quantities = new Map<string, Quantity>();
  for (const field of listFields(definition)) {
    if (field.type === 'measure') {
      quantities.set(field.id, {dimension: 1, unit: field.unit});
    } else if (field.type === 'calculated' && !hasPlainResult(field)) {
      const quantity = combineOperandQuantities(field.calculation, quantities);
      if (quantity) {
        quantities.set(field.id, quantity);
      }
    }
  }
  return quantities;
}

function hasPlainResult(field: CalculatedField): boolean {
  const {operator} = field.calculation;
  const isCount = operator === 'divideRoundUp' || operator === 'repeatCount';
  return isCount || Boolean(field.unit || field.unitEs);
}
