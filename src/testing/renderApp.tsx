import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {RootNavigator} from '../navigation/RootNavigator';
import type {RootRoutes} from '../navigation/routes';
import {renderWithSession} from './renderWithSession';
import type {TestPhone} from './testSession';

/** Renders the whole app, and opens the screen `routeName` above its first one. */
export function renderApp<Name extends keyof RootRoutes>(
  phone: TestPhone,
  routeName?: Name,
  params?: RootRoutes[Name],
) {
  const pendingActions = routeName
    ? [CommonActions.navigate(routeName, params)]
    : [];

  function TestNavigator() {
    const navigation = useNavigation();
    useEffect(() => {
      pendingActions.splice(0).forEach(action => navigation.dispatch(action));
    }, [navigation]);
    return <RootNavigator />;
  }

  return renderWithSession(<TestNavigator />, phone);
}
