import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {RootNavigator} from './navigation/RootNavigator';
import {AppProviders} from './providers/AppProviders';
import type {Services} from './services';

interface Props {
  services: Services;
}

export function App({services}: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <StatusBar barStyle="dark-content" />
      <RootNavigator />
    </AppProviders>
  );
}
