import {RootStack} from '../../navigation/rootStack';
import {ChangeNameScreen} from './ChangeNameScreen';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {SettingsScreen} from './SettingsScreen';

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="ChangeName" component={ChangeNameScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
