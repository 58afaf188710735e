import {RootStack} from '../../navigation/rootStack';
import {ImportCustomersScreen} from './ImportCustomersScreen';

export const customerImportScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="ImportCustomers"
      component={ImportCustomersScreen}
    />
  </RootStack.Group>
);
