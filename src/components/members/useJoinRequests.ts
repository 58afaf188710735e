import {observeMembersByStatus} from '../../database/members/queries';
import type {MemberRow} from '../../database/members/table';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useCurrentCompanyId, usePermission} from '../../session/hooks';

/** Returns the join requests that the user can approve in the current company. */
export function useJoinRequests(): MemberRow[] {
  const canManageMembers = usePermission('manageMembers');
  const requests = useLiveQuery(
    observeMembersByStatus,
    useCurrentCompanyId(),
    'requested',
  );
  return canManageMembers && requests ? requests : [];
}
