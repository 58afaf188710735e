import {observePullProgress} from '../../database/pullStates/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSyncStatus} from '../../session/hooks';

/** `stalled`: records remain, and the pull waits for signal, sign-in or a retry. */
export type DownloadState = 'loading' | 'stalled' | 'complete';

/** Says whether an empty list of `records` means that the company has none. */
export function useDownloadState(
  companyId: string,
  records: 'forms' | 'customers' | 'visits',
): DownloadState {
  const progress = useLiveQuery(observePullProgress, companyId);
  const {isOnline, isSessionExpired, errorCode} = useSyncStatus();

  if (progress === undefined) {
    return 'loading';
  }
  if (
    progress &&
    (!progress.hasMore || (progress.isBackfilling && records !== 'visits'))
  ) {
    return 'complete';
  }
  return isOnline && !isSessionExpired && !errorCode ? 'loading' : 'stalled';
}
