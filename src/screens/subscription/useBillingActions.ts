import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/ui';
import type {Billing} from '../../services';
import {useSession} from '../../session/hooks';
import {getEntitlementStatus} from '../../session/visitAccess';
import type {EntitlementRecord, PaidPlan} from '../../types';

export type BillingRequest = PaidPlan | 'trial' | 'restore';

interface BillingActions {
  sendRequest: (request: BillingRequest, onSuccess?: () => void) => void;
  pendingRequest: BillingRequest | null;
  /** Why the last request failed. */
  error: unknown;
}

function callBilling(
  billing: Billing,
  request: BillingRequest,
): Promise<EntitlementRecord> {
  switch (request) {
    case 'trial':
      return billing.startTrial();
    case 'restore':
      return billing.restore();
    default:
      return billing.purchase(request);
  }
}

/** Runs one billing request at a time, and refreshes the account after it. */
export function useBillingActions(): BillingActions {
  const {t} = useTranslation();
  const session = useSession();
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: async (request: BillingRequest) => {
      await callBilling(session.billing, request);
      return session.refreshAccount();
    },
    onSuccess: (account, request) => {
      const isActive =
        getEntitlementStatus(account, session.clock.now()) === 'active';
      if (request === 'trial') {
        showToast({message: t('subscription.toasts.trialStarted')});
      } else if (account.entitlement.pendingOrderPlan) {
        showToast({
          tone: 'info',
          message: t('subscription.toasts.orderPending'),
        });
      } else if (isActive) {
        showToast({message: t('subscription.toasts.active')});
      } else {
        showToast({tone: 'info', message: t('subscription.toasts.notFound')});
      }
    },
  });

  return {
    sendRequest: (request, onSuccess) => {
      if (!isPending) {
        mutate(request, {onSuccess});
      }
    },
    pendingRequest: isPending ? variables : null,
    error,
  };
}
