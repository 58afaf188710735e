import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AuthRoutes} from '../screens/auth/routes';
import type {CameraRoutes} from '../screens/camera/routes';
import type {CompanyRoutes} from '../screens/companies/routes';
import type {FormBuilderRoutes} from '../screens/formBuilder/routes';
import type {PhotoRoutes} from '../screens/photos/routes';
import type {RunnerRoutes} from '../screens/runner/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {SyncStatusRoutes} from '../screens/syncStatus/routes';

export type TabRoutes = {
  More: undefined;
};

export type RootRoutes = AuthRoutes &
  CameraRoutes &
  CompanyRoutes &
  FormBuilderRoutes &
  PhotoRoutes &
  RunnerRoutes &
  SettingsRoutes &
  SyncStatusRoutes & {Tabs: NavigatorScreenParams<TabRoutes> | undefined};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
