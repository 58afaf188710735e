import {RootStack} from '../../navigation/rootStack';
import {ForgotPasswordScreen} from './ForgotPasswordScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SessionExpiredScreen} from './SessionExpiredScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';

const passwordResetScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </RootStack.Group>
);

export const signedOutScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    {passwordResetScreens}
  </RootStack.Group>
);

export const expiredSessionScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SessionExpired" component={SessionExpiredScreen} />
    {passwordResetScreens}
  </RootStack.Group>
);
