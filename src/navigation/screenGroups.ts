import type {ReactElement} from 'react';
import {companyScreens} from '../screens/companies/navigator';
import {settingsScreens} from '../screens/settings/navigator';
import {syncStatusScreens} from '../screens/syncStatus/navigator';

/** The screens that a signed-in user can open above the tabs, by module. */
export const SCREEN_GROUPS: Record<string, ReactElement> = {
  companyScreens,
  settingsScreens,
  syncStatusScreens,
};
