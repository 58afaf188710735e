import {milliseconds} from 'date-fns/milliseconds';
import {useMemo} from 'react';
import type {VisitFilter} from '../../database/visits/filter';
import {type Formatters, useFormatters} from '../../i18n';
import type {DateRange} from '../ui';

/** Every time zone's offset is a multiple of this. */
const OFFSET_STEP_MS = milliseconds({minutes: 15});
const MAX_OFFSET_MS = milliseconds({hours: 14});

type SubmittedRange = Pick<VisitFilter, 'submittedFrom' | 'submittedBefore'>;

/** Hermes reports no UTC offset for a time zone, so this probes for each day boundary. */
export function getSubmittedRange(
  {start, end}: DateRange,
  {toCalendarDate}: Formatters,
): SubmittedRange {
  let submittedFrom = Date.parse(start) - MAX_OFFSET_MS;
  while (toCalendarDate(submittedFrom) < start) {
    submittedFrom += OFFSET_STEP_MS;
  }
  let submittedBefore =
    Date.parse(end) + milliseconds({days: 1}) - MAX_OFFSET_MS;
  while (toCalendarDate(submittedBefore) <= end) {
    submittedBefore += OFFSET_STEP_MS;
  }
  return {submittedFrom, submittedBefore};
}

/** Converts days in the current company's time zone to the bounds of a `VisitFilter`. */
export function useSubmittedRange(range: DateRange | null): SubmittedRange {
  const formatters = useFormatters();
  const {start, end} = range ?? {};
  return useMemo(
    () => (start && end ? getSubmittedRange({start, end}, formatters) : {}),
    [start, end, formatters],
  );
}
