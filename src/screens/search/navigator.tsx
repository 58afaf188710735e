import {RootStack} from '../../navigation/rootStack';
import {SearchScreen} from './SearchScreen';

export const searchScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Search" component={SearchScreen} />
  </RootStack.Group>
);
