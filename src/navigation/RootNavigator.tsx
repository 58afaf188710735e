import {Fragment, type ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {ScreenErrorBoundary} from '../components/ui';
import {AppLockOverlay} from '../screens/appLock/AppLockOverlay';
import {
  expiredSessionScreens,
  signedOutScreens,
} from '../screens/auth/navigator';
import {WelcomeScreen} from '../screens/companies/WelcomeScreen';
import {useCurrentMembership, useOptionalSession} from '../session/hooks';
import {MainTabs} from './MainTabs';
import {RootStack} from './rootStack';
import {SCREEN_GROUPS} from './screenGroups';

interface ScreenLayoutProps {
  navigation: {canGoBack: () => boolean; goBack: () => void};
  children: ReactElement;
}

function renderScreenLayout({
  navigation,
  children,
}: ScreenLayoutProps): ReactElement {
  return (
    <ScreenErrorBoundary
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ScreenErrorBoundary>
  );
}

export function RootNavigator(): ReactElement {
  const session = useOptionalSession();
  const membership = useCurrentMembership();
  const isMotionReduced = useReducedMotion();

  return (
    <>
      <RootStack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {session ? (
          // A new navigationKey closes every screen of the previous company.
          <RootStack.Group navigationKey={membership?.companyId ?? 'none'}>
            {membership ? (
              <RootStack.Screen name="Tabs" component={MainTabs} />
            ) : (
              <RootStack.Screen name="Welcome" component={WelcomeScreen} />
            )}
            {expiredSessionScreens}
            {Object.entries(SCREEN_GROUPS).map(([name, group]) => (
              <Fragment key={name}>{group}</Fragment>
            ))}
          </RootStack.Group>
        ) : (
          signedOutScreens
        )}
      </RootStack.Navigator>
      {session && <AppLockOverlay />}
    </>
  );
}
