import {RootStack} from '../../navigation/rootStack';
import {CompanySettingsScreen} from './CompanySettingsScreen';

export const companySettingsScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="CompanySettings"
      component={CompanySettingsScreen}
    />
  </RootStack.Group>
);
