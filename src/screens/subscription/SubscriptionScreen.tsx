import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  ErrorState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  Text,
} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useAccount, useSession, useSyncStatus} from '../../session/hooks';
import type {PaidPlan} from '../../types';
import type {VisitRequest} from '../startVisit/routes';
import {useStartVisit} from '../startVisit/useStartVisit';
import {BillingError} from './components/BillingError';
import {PendingOrderBanner} from './components/PendingOrderBanner';
import {PlanOptions} from './components/PlanOptions';
import {StatusCard} from './components/StatusCard';
import {useBillingActions} from './useBillingActions';
import {useSubscription} from './useSubscription';

/** Goes on to the visit that led here, once `canStartVisits` is true. */
function useResumedVisit(
  request: VisitRequest | undefined,
  canStartVisits: boolean,
): void {
  const isFocused = useIsFocused();
  const resumeVisit = useEffectEvent(useStartVisit('replace'));

  useEffect(() => {
    if (request && canStartVisits && isFocused) {
      resumeVisit(request);
    }
  }, [request, canStartVisits, isFocused]);
}

export function SubscriptionScreen({
  navigation,
  route,
}: RootScreenProps<'Subscription'>): ReactElement {
  const {t} = useTranslation();
  const {api} = useSession();
  const {isOnline} = useSyncStatus();
  const {plan, isTrialAvailable, pendingOrderPlan} = useAccount().entitlement;
  const subscription = useSubscription();
  const {sendRequest, pendingRequest, error} = useBillingActions();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>(
    pendingOrderPlan ?? (plan === 'yearly' ? 'yearly' : 'monthly'),
  );
  const prices = useQuery({
    queryKey: ['prices'],
    queryFn: async () => (await api.client.getPrices()).data,
    enabled: isOnline,
  });
  const visitRequest = route.params?.visitRequest;
  useResumedVisit(visitRequest, subscription.canStartVisits);

  /** Staying would put the order button where the trial button just was. */
  function leaveAfterTrial(): void {
    if (!visitRequest && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const isOrdered = selectedPlan === pendingOrderPlan;
  const orderButton = (
    <Button
      variant={isTrialAvailable ? 'secondary' : 'primary'}
      label={t(
        isOrdered
          ? 'subscription.order.placed'
          : `subscription.plans.${selectedPlan}.order`,
      )}
      isDisabled={isOrdered || !prices.data}
      isLoading={pendingRequest === selectedPlan}
      onPress={() => sendRequest(selectedPlan)}
    />
  );
  const trialButton = (
    <Button
      label={t('subscription.startTrial')}
      isLoading={pendingRequest === 'trial'}
      onPress={() => sendRequest('trial', leaveAfterTrial)}
    />
  );

  function renderPlans(): ReactElement {
    if (prices.data) {
      return (
        <PlanOptions
          prices={prices.data}
          selectedPlan={selectedPlan}
          onSelect={setSelectedPlan}
        />
      );
    }
    if (!isOnline) {
      return (
        <Banner
          tone="amber"
          icon="cloudOff"
          title={t('common.noSignal')}
          message={t('subscription.needsSignal')}
        />
      );
    }
    return prices.error ? (
      <ErrorState error={prices.error} onRetry={prices.refetch} />
    ) : (
      <Skeleton height={160} />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('subscription.title')} />}
      footer={
        <Column gap="sm" isFlexible>
          <BillingError error={error} />
          {isTrialAvailable ? trialButton : orderButton}
          {isTrialAvailable && prices.data && (
            <Text variant="label" align="center">
              {t('subscription.trialTerms', {dayCount: prices.data.trialDays})}
            </Text>
          )}
        </Column>
      }>
      <ScreenScrollView>
        {pendingOrderPlan && <PendingOrderBanner plan={pendingOrderPlan} />}
        <StatusCard subscription={subscription} />
        <SectionHeader
          title={t(
            subscription.state === 'active'
              ? 'subscription.plans.extend'
              : 'subscription.plans.title',
          )}
        />
        {renderPlans()}
        {isTrialAvailable && prices.data && orderButton}
        <Text variant="caption">{t('subscription.plans.terms')}</Text>
        <Button
          variant="text"
          icon="refreshCw"
          label={t('subscription.restore')}
          isLoading={pendingRequest === 'restore'}
          onPress={() => sendRequest('restore')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
