import {Q} from '@nozbe/watermelondb';

/** Builds one equality clause for each column whose value is not undefined. */
export function buildEqualityClauses(
  values: Record<string, string | boolean | null | undefined>,
): Q.Where[] {
  return Object.entries(values).flatMap(([column, value]) =>
    value === undefined ? [] : [Q.where(column, value)],
  );
}
