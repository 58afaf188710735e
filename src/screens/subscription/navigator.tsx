import {RootStack} from '../../navigation/rootStack';
import {SubscriptionScreen} from './SubscriptionScreen';

export const subscriptionScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
  </RootStack.Group>
);
