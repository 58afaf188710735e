import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AuthRoutes} from '../screens/auth/routes';
import type {CameraRoutes} from '../screens/camera/routes';
import type {CompanyRoutes} from '../screens/companies/routes';
import type {CompanySettingsRoutes} from '../screens/companySettings/routes';
import type {CustomerImportRoutes} from '../screens/customerImport/routes';
import type {CustomerRoutes} from '../screens/customers/routes';
import type {DashboardRoutes} from '../screens/dashboard/routes';
import type {FollowUpRoutes} from '../screens/followUps/routes';
import type {FormBuilderRoutes} from '../screens/formBuilder/routes';
import type {MemberRoutes} from '../screens/members/routes';
import type {PhotoRoutes} from '../screens/photos/routes';
import type {ReportRoutes} from '../screens/reports/routes';
import type {RunnerRoutes} from '../screens/runner/routes';
import type {SearchRoutes} from '../screens/search/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {StartVisitRoutes} from '../screens/startVisit/routes';
import type {SubscriptionRoutes} from '../screens/subscription/routes';
import type {SyncStatusRoutes} from '../screens/syncStatus/routes';
import type {VisitRoutes} from '../screens/visits/routes';

export type TabRoutes = {
  Home: undefined;
  Dashboard: undefined;
  Visits: undefined;
  FollowUps: undefined;
  Customers: undefined;
  More: undefined;
};

export type RootRoutes = AuthRoutes &
  CameraRoutes &
  CompanyRoutes &
  CompanySettingsRoutes &
  CustomerImportRoutes &
  CustomerRoutes &
  DashboardRoutes &
  FollowUpRoutes &
  FormBuilderRoutes &
  MemberRoutes &
  PhotoRoutes &
  ReportRoutes &
  RunnerRoutes &
  SearchRoutes &
  SettingsRoutes &
  StartVisitRoutes &
  SubscriptionRoutes &
  SyncStatusRoutes &
  VisitRoutes & {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
