import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useSession, useSyncStatus} from '../../session/hooks';

const POLL_INTERVAL_MS = 4000;

/** Notices approvals and invitations, which no event stream announces to a non-member. */
export function useAccountPolling(): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const {isOnline, isSessionExpired} = useSyncStatus();
  useQuery({
    queryKey: ['accountPolling'],
    queryFn: () => session.refreshAccount().then(() => null),
    enabled: isFocused && isOnline && !isSessionExpired,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
