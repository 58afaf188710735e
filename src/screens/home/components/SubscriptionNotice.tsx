import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/ui';
import {useAccount} from '../../../session/hooks';
import type {Subscription} from '../../subscription/useSubscription';

interface Props {
  subscription: Subscription;
}

export function SubscriptionNotice({subscription}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pendingOrderPlan} = useAccount().entitlement;
  const {state, needsAttention, title, message} = subscription;

  return (
    <RowGroup>
      <ListRow
        icon="creditCard"
        tone={needsAttention && state !== 'none' ? 'amber' : 'green'}
        title={title}
        subtitle={pendingOrderPlan ? t('subscription.order.title') : message}
        onPress={() => navigation.navigate('Subscription')}
      />
    </RowGroup>
  );
}
