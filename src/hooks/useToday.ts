import {useFormatters} from '../i18n';
import {useCurrentTime} from './useCurrentTime';

/** Returns the current company's day as `YYYY-MM-DD`, and follows it past midnight. */
export function useToday(): string {
  return useFormatters().toCalendarDate(useCurrentTime());
}
