import {useMutation} from '@tanstack/react-query';
import {useSession} from '../session/hooks';

/** Returns the props of a pull-to-refresh control that runs one sync. */
export function useSyncRefresh(): {refreshing: boolean; onRefresh: () => void} {
  const {sync} = useSession();
  const {isPending, mutate} = useMutation({mutationFn: () => sync.runNow()});
  return {refreshing: isPending, onRefresh: mutate};
}
