import type {TFunction} from 'i18next';
import {
  countVisits,
  type SyncOverview,
} from '../../database/syncOverview/queries';

/** Sums up `overview` in a few words. Visits are counted in preference to other changes. */
export function getSyncHeadline(
  t: TFunction,
  {pendingEntries, failedEntries}: SyncOverview,
  isSending: boolean,
): string {
  const activity = isSending ? 'sending' : 'waiting';
  const visitCount = countVisits(pendingEntries);
  if (visitCount > 0) {
    return t(`syncStatus.summary.${activity}Visits`, {count: visitCount});
  }
  if (pendingEntries.length > 0) {
    return t(`syncStatus.summary.${activity}Changes`, {
      count: pendingEntries.length,
    });
  }
  return failedEntries.length > 0
    ? t('syncStatus.summary.failed', {count: failedEntries.length})
    : t('syncStatus.summary.allSent');
}
