import type {ReactElement} from 'react';

/** The screens that a signed-in user can open above the tabs, by module. */
export const SCREEN_GROUPS: Record<string, ReactElement> = {};
