import {daysInWeek} from 'date-fns/constants';
import {useMemo} from 'react';
import {addCalendarDays} from '../../components/ui';
import {getSubmittedRange} from '../../components/visits/useSubmittedRange';
import {observeVisitCounts} from '../../database/dashboard/queries';
import type {VisitFilter} from '../../database/visits/filter';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useFormatters} from '../../i18n';
import {useCurrentCompanyId} from '../../session/hooks';

export interface DayCount {
  /** A calendar date, `YYYY-MM-DD`. */
  date: string;
  filter: VisitFilter;
  visitCount: number;
  /** `visitCount` over that of the week's busiest day, from 0 to 1. */
  ratio: number;
}

/** Returns the seven days that end with `today`, oldest first, or undefined while loading. */
export function useWeekCounts(today: string): DayCount[] | undefined {
  const companyId = useCurrentCompanyId();
  const formatters = useFormatters();
  const days = useMemo(
    () =>
      Array.from({length: daysInWeek}, (_, index) => {
        const date = addCalendarDays(today, index + 1 - daysInWeek);
        const range = getSubmittedRange({start: date, end: date}, formatters);
        return {date, filter: {companyId, ...range}};
      }),
    [companyId, formatters, today],
  );
  const counts = useLiveQuery(
    observeVisitCounts,
    days.map(day => day.filter),
  );

  return (
    counts &&
    days.map((day, index) => {
      const visitCount = counts[index] ?? 0;
      return {...day, visitCount, ratio: visitCount / Math.max(1, ...counts)};
    })
  );
}
