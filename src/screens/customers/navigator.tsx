import {RootStack} from '../../navigation/rootStack';
import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomerFormScreen} from './CustomerFormScreen';
import {SiteFormScreen} from './SiteFormScreen';

export const customerScreens = (
  <RootStack.Group>
    <RootStack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <RootStack.Screen name="CustomerForm" component={CustomerFormScreen} />
    <RootStack.Screen name="SiteForm" component={SiteFormScreen} />
  </RootStack.Group>
);
