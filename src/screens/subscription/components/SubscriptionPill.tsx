import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../../components/ui';
import {useAccount} from '../../../session/hooks';
import {useSubscription} from '../useSubscription';

export function SubscriptionPill(): ReactElement {
  const {t} = useTranslation();
  const {pendingOrderPlan} = useAccount().entitlement;
  const {title, needsAttention} = useSubscription();

  return pendingOrderPlan ? (
    <Pill tone="amber" icon="clock" label={t('subscription.order.title')} />
  ) : (
    <Pill tone={needsAttention ? 'amber' : 'green'} label={title} />
  );
}
