import type {VisitRecord} from '../../types';

/** An imported visit may have only a day. Its stored time is then noon, which is never shown. */
export function isDateOnly({flags}: Pick<VisitRecord, 'flags'>): boolean {
  return flags.includes('dateOnly');
}
