import {RootStack} from '../../navigation/rootStack';
import {FollowUpDetailScreen} from './FollowUpDetailScreen';
import {FollowUpListScreen} from './FollowUpListScreen';

export const followUpScreens = (
  <RootStack.Group>
    <RootStack.Screen name="FollowUpDetail" component={FollowUpDetailScreen} />
    <RootStack.Screen name="FollowUpList" component={FollowUpListScreen} />
  </RootStack.Group>
);
