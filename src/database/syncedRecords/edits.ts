import {formatTimestamp} from '../writeContext';
import type {Clock} from '../writeContext';
import {getBaseRevision} from './syncedRow';
import type {SyncedRow} from './syncedRow';

interface Edit<Changes> {
  baseRevision: number;
  editedAt: string;
  changes: Changes;
}

export function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/**
 * Returns the entries of `values` that differ from `record`, or null if none does.
 * Sending an unchanged value would overwrite someone else's edit of it.
 */
export function selectChangedValues<Values extends object>(
  record: Record<keyof Values, unknown>,
  values: Values,
): Values | null {
  const entries = Object.entries(values).filter(
    ([key, value]) =>
      value !== undefined && !isSameJson(value, record[key as keyof Values]),
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Values) : null;
}

/** Builds the fields that every edit payload has, or null when nothing changes. */
export function buildEdit<Values extends object>(
  row: SyncedRow<Record<keyof NoInfer<Values>, unknown> & {revision: number}>,
  values: Values,
  clock: Clock,
): Edit<Values> | null {
  const changes = selectChangedValues<Values>(row.record, values);
  return (
    changes && {
      baseRevision: getBaseRevision(row),
      editedAt: formatTimestamp(clock.now()),
      changes,
    }
  );
}
