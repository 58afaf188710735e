import type {ComponentType} from 'react';
import type {IconName} from '../components/ui';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {FollowUpsScreen} from '../screens/followUps/FollowUpsScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {VisitsScreen} from '../screens/visits/VisitsScreen';
import type {Permission} from '../types';
import type {TabRoutes} from './routes';

export interface TabDefinition {
  /** Its label is the translation `common.tabs.<name>`. */
  name: keyof TabRoutes;
  icon: IconName;
  component: ComponentType;
  /** Without one, every member has the tab. */
  permission?: Permission;
}

/** In the order shown. The app opens on the first that the member has. */
export const TABS: TabDefinition[] = [
  {name: 'Home', icon: 'house', component: HomeScreen, permission: 'logVisits'},
  {
    name: 'Dashboard',
    icon: 'chartColumn',
    component: DashboardScreen,
    permission: 'viewDashboard',
  },
  {name: 'Visits', icon: 'clipboardList', component: VisitsScreen},
  {
    name: 'FollowUps',
    icon: 'flag',
    component: FollowUpsScreen,
    permission: 'viewFollowUps',
  },
  {
    name: 'Customers',
    icon: 'users',
    component: CustomersScreen,
    permission: 'editCustomers',
  },
  {name: 'More', icon: 'layoutGrid', component: MoreScreen},
];
