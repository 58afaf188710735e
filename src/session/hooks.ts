import {use} from 'react';
import {useRetainedValue} from '../hooks/useRetainedValue';
import {useSubjectValue} from '../hooks/useSubjectValue';
import {selectCurrentCompanyId} from '../redux/currentCompany/slice';
import {useAppSelector} from '../redux/hooks';
import {selectAccount, selectActiveMemberships} from '../redux/session/slice';
import {useServices} from '../services';
import type {SyncStatus} from '../sync/syncStatus';
import type {Account, MembershipSummary, Permission} from '../types';
import type {Session} from './Session';
import {SessionContext} from './SessionContext';
import {getSessionManager} from './SessionManager';
import type {SessionManager} from './SessionManager';

function requireValue<Value>(
  value: Value | null | undefined,
  name: string,
): Value {
  if (value === null || value === undefined) {
    throw new Error(
      `The component needs a ${name}, but is rendered without one`,
    );
  }
  return value;
}

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}

/** Returns null while nobody is signed in. */
export function useOptionalSession(): Session | null {
  return use(SessionContext);
}

export function useSession(): Session {
  return requireValue(useOptionalSession(), 'session');
}

export function useAccount(): Account {
  return requireValue(useAppSelector(selectAccount), 'session');
}

/** Returns the active memberships. The account also has requests and invitations. */
export function useMemberships(): MembershipSummary[] {
  return useAppSelector(selectActiveMemberships);
}

export function useMembership(
  companyId: string | null,
): MembershipSummary | null {
  return (
    useMemberships().find(membership => membership.companyId === companyId) ??
    null
  );
}

/** Returns null while the user has to choose a company. */
export function useCurrentMembership(): MembershipSummary | null {
  return useMembership(useAppSelector(selectCurrentCompanyId));
}

/** After a removal from the company, this keeps its id until the screen has closed. */
export function useCurrentCompanyId(): string {
  const companyId = useAppSelector(selectCurrentCompanyId);
  return requireValue(
    useRetainedValue(companyId ?? undefined),
    'current company',
  );
}

/** Checks the current company unless `companyId` names another. */
export function usePermission(
  permission: Permission,
  companyId?: string,
): boolean {
  const currentCompanyId = useAppSelector(selectCurrentCompanyId);
  const membership = useMembership(companyId ?? currentCompanyId);
  return membership?.permissions.includes(permission) ?? false;
}

export function useSyncStatus(): SyncStatus {
  return useSubjectValue(useSession().sync.status);
}
