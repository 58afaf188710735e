import type {ReactElement} from 'react';
import {cameraScreens} from '../screens/camera/navigator';
import {companyScreens} from '../screens/companies/navigator';
import {formBuilderScreens} from '../screens/formBuilder/navigator';
import {photoScreens} from '../screens/photos/navigator';
import {runnerScreens} from '../screens/runner/navigator';
import {settingsScreens} from '../screens/settings/navigator';
import {syncStatusScreens} from '../screens/syncStatus/navigator';

/** The screens that a signed-in user can open above the tabs, by module. */
export const SCREEN_GROUPS: Record<string, ReactElement> = {
  cameraScreens,
  companyScreens,
  formBuilderScreens,
  photoScreens,
  runnerScreens,
  settingsScreens,
  syncStatusScreens,
};
