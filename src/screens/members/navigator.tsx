import {RootStack} from '../../navigation/rootStack';
import {InviteMemberScreen} from './InviteMemberScreen';
import {MemberDetailScreen} from './MemberDetailScreen';
import {MembersScreen} from './MembersScreen';

export const memberScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Members" component={MembersScreen} />
    <RootStack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <RootStack.Screen name="InviteMember" component={InviteMemberScreen} />
  </RootStack.Group>
);
