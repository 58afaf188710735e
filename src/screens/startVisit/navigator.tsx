import {RootStack} from '../../navigation/rootStack';
import {ChooseCompanyScreen} from './ChooseCompanyScreen';
import {ChooseFormScreen} from './ChooseFormScreen';
import {UpdateRequiredScreen} from './UpdateRequiredScreen';
import {VisitCustomerScreen} from './VisitCustomerScreen';
import {VisitSetupScreen} from './VisitSetupScreen';

export const startVisitScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ChooseCompany" component={ChooseCompanyScreen} />
    <RootStack.Screen name="ChooseForm" component={ChooseFormScreen} />
    <RootStack.Screen name="UpdateRequired" component={UpdateRequiredScreen} />
    <RootStack.Screen name="VisitSetup" component={VisitSetupScreen} />
    <RootStack.Screen name="VisitCustomer" component={VisitCustomerScreen} />
  </RootStack.Group>
);
