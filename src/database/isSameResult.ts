import {getStoredRow} from './table';

function isContainer(value: unknown): value is Record<string, unknown> {
  return (
    typeof value === 'object' &&
    value !== null &&
    (Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype)
  );
}

/** Compares two query results deeply, without parsing the JSON columns of their rows. */
export function isSameResult(left: unknown, right: unknown): boolean {
  if (left === right || !isContainer(left) || !isContainer(right)) {
    return left === right;
  }
  const leftValues = getStoredRow(left) ?? left;
  const rightValues = getStoredRow(right) ?? right;
  const keys = Object.keys(leftValues);
  return (
    keys.length === Object.keys(rightValues).length &&
    keys.every(key => isSameResult(leftValues[key], rightValues[key]))
  );
}
