import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from '../types';
import {i18n} from './instance';

/** A Date, epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = Date | number | string;

export interface Formatters {
  /** "Jan 8, 2027" */
  formatDate(instant: Instant): string;
  /** "Jan 8", with the year unless it is the current one. */
  formatShortDate(instant: Instant): string;
  /** "9:41 AM" */
  formatTime(instant: Instant): string;
  /** "Today, 9:41 AM" or "Jan 5, 9:41 AM" */
  formatDateTime(instant: Instant): string;
  /** "Just now" or "5 min ago" within the past hour, otherwise as `formatDateTime`. */
  formatRelativeTime(instant: Instant): string;
  /** Formats `YYYY-MM-DD`, which is the same day in every time zone. */
  formatCalendarDate(calendarDate: string): string;
  /** Formats `YYYY-MM-DD` as "Friday", capitalized in both languages. */
  formatWeekday(calendarDate: string): string;
  /** Formats `HH:mm`, which is the same time in every time zone. */
  formatTimeOfDay(timeOfDay: string): string;
  /** Returns the day of `instant` in the time zone, as `YYYY-MM-DD`. */
  toCalendarDate(instant: Instant): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  formatFileSize(byteCount: number): string;
}

export const LOCALES: Record<Language, string> = {en: 'en-US', es: 'es-US'};
// Months are words, since 1/8 is January or August depending on the reader.
const MONTH_STYLES = {en: 'short', es: 'long'} as const;
const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;
const KILOBYTES_PER_GIGABYTE = 1_000_000;

/** Defers constructing the Intl object, which is slow on Hermes, to its first use. */
function createInstantFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (instant: Instant) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return instant => {
    formatter ??= new Intl.DateTimeFormat(locale, options);
    return formatter.format(new Date(instant));
  };
}

/** An undefined `timeZone` means the phone's own. */
export function createFormatters(
  language: Language,
  timeZone: string | undefined,
): Formatters {
  const t = i18n.getFixedT(language);
  const locale = LOCALES[language];
  const monthDay = {month: MONTH_STYLES[language], day: 'numeric'} as const;
  const fullDate = {...monthDay, year: 'numeric'} as const;
  const time = {hour: 'numeric', minute: '2-digit'} as const;

  const formatDate = createInstantFormatter(locale, {...fullDate, timeZone});
  const formatMonthDay = createInstantFormatter(locale, {
    ...monthDay,
    timeZone,
  });
  const formatTime = createInstantFormatter(locale, {...time, timeZone});
  const formatUtcDate = createInstantFormatter(locale, {
    ...fullDate,
    timeZone: 'UTC',
  });
  const formatUtcWeekday = createInstantFormatter(locale, {
    weekday: 'long',
    timeZone: 'UTC',
  });
  const formatUtcTime = createInstantFormatter(locale, {
    ...time,
    timeZone: 'UTC',
  });
  const formatNumericDate = createInstantFormatter(LOCALES.en, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  const numberFormats: Record<number, Intl.NumberFormat> = {};

  function toCalendarDate(instant: Instant): string {
    const [month, day, year] = formatNumericDate(instant).split('/');
    return `${year}-${month}-${day}`;
  }

  function getCalendarDay(instant: Instant): Date {
    return parseISO(toCalendarDate(instant));
  }

  function formatShortDate(instant: Instant): string {
    const isCurrentYear =
      getCalendarDay(instant).getFullYear() ===
      getCalendarDay(Date.now()).getFullYear();
    return isCurrentYear ? formatMonthDay(instant) : formatDate(instant);
  }

  function formatDay(instant: Instant): string {
    switch (
      differenceInCalendarDays(
        getCalendarDay(Date.now()),
        getCalendarDay(instant),
      )
    ) {
      case 0:
        return t('common.today');
      case 1:
        return t('common.yesterday');
      default:
        return formatShortDate(instant);
    }
  }

  function formatWeekday(calendarDate: string): string {
    const weekday = formatUtcWeekday(`${calendarDate}T00:00:00Z`);
    return weekday.charAt(0).toUpperCase() + weekday.slice(1);
  }

  function formatDateTime(instant: Instant): string {
    return `${formatDay(instant)}, ${formatTime(instant)}`;
  }

  function formatRelativeTime(instant: Instant): string {
    const minuteCount = differenceInMinutes(Date.now(), instant);
    if (minuteCount < 0 || minuteCount >= 60) {
      return formatDateTime(instant);
    }
    return minuteCount === 0
      ? t('common.justNow')
      : t('common.minutesAgo', {minuteCount});
  }

  function formatNumber(value: number, maximumFractionDigits = 2): string {
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits,
    });
    return numberFormats[maximumFractionDigits].format(value);
  }

  function formatFileSize(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    if (kilobytes >= KILOBYTES_PER_GIGABYTE) {
      return `${formatNumber(kilobytes / KILOBYTES_PER_GIGABYTE, 1)} GB`;
    }
    if (kilobytes >= KILOBYTES_PER_MEGABYTE) {
      return `${formatNumber(kilobytes / KILOBYTES_PER_MEGABYTE, 1)} MB`;
    }
    return `${kilobytes} kB`;
  }

  return {
    formatDate,
    formatShortDate,
    formatTime,
    formatDateTime,
    formatRelativeTime,
    formatCalendarDate: calendarDate =>
      formatUtcDate(`${calendarDate}T00:00:00Z`),
    formatWeekday,
    formatTimeOfDay: timeOfDay => formatUtcTime(`2000-01-01T${timeOfDay}:00Z`),
    toCalendarDate,
    formatNumber,
    formatFileSize,
  };
}
