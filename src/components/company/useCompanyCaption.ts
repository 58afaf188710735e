import {useMemberships} from '../../session/hooks';

/** Returns the name of `companyId` for a member of several companies, and undefined otherwise. */
export function useCompanyCaption(companyId: string): string | undefined {
  const memberships = useMemberships();
  return memberships.length > 1
    ? memberships.find(membership => membership.companyId === companyId)
        ?.companyName
    : undefined;
}
