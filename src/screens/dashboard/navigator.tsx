import {RootStack} from '../../navigation/rootStack';
import {DashboardVisitsScreen} from './DashboardVisitsScreen';

export const dashboardScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="DashboardVisits"
      component={DashboardVisitsScreen}
    />
  </RootStack.Group>
);
