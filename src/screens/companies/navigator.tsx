import {RootStack} from '../../navigation/rootStack';
import {CompaniesScreen} from './CompaniesScreen';
import {CreateCompanyScreen} from './CreateCompanyScreen';
import {JoinCompanyScreen} from './JoinCompanyScreen';
import {VerifyEmailScreen} from './VerifyEmailScreen';

export const companyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Companies" component={CompaniesScreen} />
    <RootStack.Screen name="CreateCompany" component={CreateCompanyScreen} />
    <RootStack.Screen name="JoinCompany" component={JoinCompanyScreen} />
    <RootStack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
  </RootStack.Group>
);
