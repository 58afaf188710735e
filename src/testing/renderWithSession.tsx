import {act, render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {AppProviders} from '../providers/AppProviders';
import type {TestPhone} from './testSession';

/** Renders `ui` inside the app's providers, once they have opened the phone's session. */
export async function renderWithSession(
  ui: ReactElement,
  {services, manager}: TestPhone,
) {
  function Providers({children}: PropsWithChildren) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  const result = await render(ui, {wrapper: Providers});
  await act(manager.restoreSession);
  return result;
}
