import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useSession} from '../../session/hooks';

/** Leaves a company, cancels a join request or declines an invitation. */
export function useEndMembership(
  membershipId: string,
): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({
    mutationFn: async () => {
      await session.api.client.endMembership(membershipId);
      await session.refreshAccount();
    },
  });
}
