import {milliseconds} from 'date-fns/milliseconds';
import type {Account} from '../types';

export const OFFLINE_GRACE_MS = milliseconds({days: 7});

export type EntitlementStatus = 'none' | 'active' | 'offlineGrace' | 'expired';

export type VisitAccess =
  'allowed' | 'offlineGrace' | 'subscriptionRequired' | 'noFieldRole';

const ACCESS_BY_STATUS: Record<EntitlementStatus, VisitAccess> = {
  none: 'subscriptionRequired',
  active: 'allowed',
  offlineGrace: 'offlineGrace',
  expired: 'subscriptionRequired',
};

/** The grace applies only while the phone has not heard from the server since the expiry. */
export function getEntitlementStatus(
  {entitlement, serverTime}: Account,
  now: number,
): EntitlementStatus {
  if (entitlement.activeUntil === null) {
    return 'none';
  }
  const activeUntil = Date.parse(entitlement.activeUntil);
  const isExpiryConfirmed = Date.parse(serverTime) >= activeUntil;
  if (isExpiryConfirmed || now >= activeUntil + OFFLINE_GRACE_MS) {
    return 'expired';
  }
  return now < activeUntil ? 'active' : 'offlineGrace';
}

/** Says whether a new visit may start. Both `allowed` and `offlineGrace` permit it. */
export function getVisitAccess(
  account: Account,
  companyId: string,
  now: number,
): VisitAccess {
  const canLogVisits = account.memberships.some(
    membership =>
      membership.companyId === companyId &&
      membership.status === 'active' &&
      membership.permissions.includes('logVisits'),
  );
  return canLogVisits
    ? ACCESS_BY_STATUS[getEntitlementStatus(account, now)]
    : 'noFieldRole';
}
