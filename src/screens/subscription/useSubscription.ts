import {millisecondsInDay} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../i18n';
import {useAccount} from '../../session/hooks';
import {
  type EntitlementStatus,
  getEntitlementStatus,
  OFFLINE_GRACE_MS,
} from '../../session/visitAccess';

/** An order takes days to be paid and confirmed, so the reminder comes this early. */
const REMINDER_DAY_COUNT = 5;

export interface Subscription {
  state: EntitlementStatus | 'trial';
  canStartVisits: boolean;
  /** The user cannot start visits, or soon will not be able to. */
  needsAttention: boolean;
  title: string;
  message: string;
}

/** Describes the user's entitlement as of the last sync. */
export function useSubscription(): Subscription {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const account = useAccount();
  // The server's time is the later one just after a sync, and on a phone whose clock is slow.
  const now = Math.max(useCurrentTime(), Date.parse(account.serverTime));
  const {plan, activeUntil} = account.entitlement;
  const status = getEntitlementStatus(account, now);
  const state = status === 'active' && plan === 'trial' ? 'trial' : status;
  const graceMs = status === 'offlineGrace' ? OFFLINE_GRACE_MS : 0;
  const endsAt = (activeUntil ? Date.parse(activeUntil) : now) + graceMs;
  const remainingDayCount = Math.ceil((endsAt - now) / millisecondsInDay);

  function getTitle(): string {
    switch (state) {
      case 'trial':
        return t('subscription.trial.title', {count: remainingDayCount});
      case 'active':
        return t(
          plan === 'yearly'
            ? 'subscription.active.yearly'
            : 'subscription.active.monthly',
        );
      case 'expired':
        return t(
          plan === 'trial'
            ? 'subscription.expired.trialTitle'
            : 'subscription.expired.title',
        );
      default:
        return t(`subscription.${state}.title`);
    }
  }

  return {
    state,
    canStartVisits: status === 'active' || status === 'offlineGrace',
    needsAttention:
      status !== 'active' || remainingDayCount <= REMINDER_DAY_COUNT,
    title: getTitle(),
    message: t(`subscription.${state}.message`, {date: formatDate(endsAt)}),
  };
}
