import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/ui';
import {useAccount} from '../../../session/hooks';
import type {PaidPlan} from '../../../types';
import {useAccountPolling} from '../../companies/useAccountPolling';

interface Props {
  plan: PaidPlan;
}

/** Disappears by itself once the operator confirms the payment. */
export function PendingOrderBanner({plan}: Props): ReactElement {
  const {t} = useTranslation();
  const {email} = useAccount().user;
  useAccountPolling();

  return (
    <Banner
      tone="amber"
      icon="clock"
      title={t('subscription.order.title')}
      message={t(`subscription.order.${plan}`, {email})}
    />
  );
}
