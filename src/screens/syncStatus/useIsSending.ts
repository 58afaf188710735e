import {useSyncStatus} from '../../session/hooks';

/** Returns whether pending work is moving, rather than waiting for signal, sign-in or a retry. */
export function useIsSending(): boolean {
  const {isOnline, isSessionExpired, isSyncing, errorCode} = useSyncStatus();
  return isOnline && !isSessionExpired && (isSyncing || !errorCode);
}
