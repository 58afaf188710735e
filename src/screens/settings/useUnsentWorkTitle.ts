import {useTranslation} from 'react-i18next';
import {
  countVisits,
  observeSyncOverview,
} from '../../database/syncOverview/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';

/** Names the work that the server lacks. Returns null for none, and undefined while loading. */
export function useUnsentWorkTitle(): string | null | undefined {
  const {t} = useTranslation();
  const overview = useLiveQuery(observeSyncOverview);
  if (!overview) {
    return undefined;
  }
  const entries = [...overview.pendingEntries, ...overview.failedEntries];
  const visitCount = countVisits(entries);
  if (visitCount > 0) {
    return t('settings.signOut.unsentVisits', {count: visitCount});
  }
  return entries.length > 0 ? t('settings.signOut.unsentWork') : null;
}
