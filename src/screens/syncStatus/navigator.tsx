import {RootStack} from '../../navigation/rootStack';
import {SyncStatusScreen} from './SyncStatusScreen';

export const syncStatusScreens = (
  <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
);
