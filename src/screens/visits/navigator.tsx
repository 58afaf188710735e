import {RootStack} from '../../navigation/rootStack';
import {VisitDetailScreen} from './VisitDetailScreen';

export const visitScreens = (
  <RootStack.Group>
    <RootStack.Screen name="VisitDetail" component={VisitDetailScreen} />
  </RootStack.Group>
);
