import {RootStack} from '../../navigation/rootStack';
import {AcceptInvitationScreen} from './AcceptInvitationScreen';
import {CompaniesScreen} from './CompaniesScreen';
import {CreateCompanyScreen} from './CreateCompanyScreen';
import {JoinCompanyScreen} from './JoinCompanyScreen';

export const companyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Companies" component={CompaniesScreen} />
    <RootStack.Screen name="CreateCompany" component={CreateCompanyScreen} />
    <RootStack.Screen name="JoinCompany" component={JoinCompanyScreen} />
    <RootStack.Screen
      name="AcceptInvitation"
      component={AcceptInvitationScreen}
    />
  </RootStack.Group>
);
