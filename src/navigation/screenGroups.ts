import type {ReactElement} from 'react';
import {cameraScreens} from '../screens/camera/navigator';
import {companyScreens} from '../screens/companies/navigator';
import {companySettingsScreens} from '../screens/companySettings/navigator';
import {customerImportScreens} from '../screens/customerImport/navigator';
import {customerScreens} from '../screens/customers/navigator';
import {dashboardScreens} from '../screens/dashboard/navigator';
import {followUpScreens} from '../screens/followUps/navigator';
import {formBuilderScreens} from '../screens/formBuilder/navigator';
import {memberScreens} from '../screens/members/navigator';
import {photoScreens} from '../screens/photos/navigator';
import {reportScreens} from '../screens/reports/navigator';
import {runnerScreens} from '../screens/runner/navigator';
import {searchScreens} from '../screens/search/navigator';
import {settingsScreens} from '../screens/settings/navigator';
import {startVisitScreens} from '../screens/startVisit/navigator';
import {subscriptionScreens} from '../screens/subscription/navigator';
import {syncStatusScreens} from '../screens/syncStatus/navigator';
import {visitScreens} from '../screens/visits/navigator';

/** The screens that a signed-in user can open above the tabs, by module. */
export const SCREEN_GROUPS: Record<string, ReactElement> = {
  cameraScreens,
  companyScreens,
  companySettingsScreens,
  customerImportScreens,
  customerScreens,
  dashboardScreens,
  followUpScreens,
  formBuilderScreens,
  memberScreens,
  photoScreens,
  reportScreens,
  runnerScreens,
  searchScreens,
  settingsScreens,
  startVisitScreens,
  subscriptionScreens,
  syncStatusScreens,
  visitScreens,
};
