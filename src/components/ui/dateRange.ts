import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n';

/** Calendar dates, `YYYY-MM-DD`. Both ends are included. */
export interface DateRange {
  start: string;
  end: string;
}

interface DateRangePreset {
  label: string;
  range: DateRange | null;
}

export function isSameDateRange(
  first: DateRange | null,
  second: DateRange | null,
): boolean {
  return first?.start === second?.start && first?.end === second?.end;
}

export function addCalendarDays(
  calendarDate: string,
  dayCount: number,
): string {
  return formatISO(addDays(parseISO(calendarDate), dayCount), {
    representation: 'date',
  });
}

/** Returns the common ranges, counted from the company's current day. */
export function useDateRangePresets(): DateRangePreset[] {
  const {t} = useTranslation();
  const today = useFormatters().toCalendarDate(Date.now());
  const subtractDays = (dayCount: number): string =>
    addCalendarDays(today, -dayCount);
  return [
    {label: t('common.dateRange.anyDate'), range: null},
    {label: t('common.today'), range: {start: today, end: today}},
    {
      label: t('common.yesterday'),
      range: {start: subtractDays(1), end: subtractDays(1)},
    },
    ...[7, 30].map(dayCount => ({
      label: t('common.dateRange.lastDays', {dayCount}),
      range: {start: subtractDays(dayCount - 1), end: today},
    })),
  ];
}

/** Returns a function that names a range, such as "Today" or its two dates. */
export function useDateRangeLabel(): (range: DateRange | null) => string {
  const presets = useDateRangePresets();
  const {formatCalendarDate} = useFormatters();
  return range => {
    const preset = presets.find(candidate =>
      isSameDateRange(candidate.range, range),
    );
    const distinctDates = new Set(range ? [range.start, range.end] : []);
    return (
      preset?.label ?? Array.from(distinctDates, formatCalendarDate).join(' – ')
    );
  };
}
