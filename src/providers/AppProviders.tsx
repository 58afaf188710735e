import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ScreenErrorBoundary, ToastHost} from '../components/ui';
import {type Services, ServicesContext} from '../services';
import {SessionProvider} from '../session/SessionProvider';
import {colors} from '../theme';
import {LanguageProvider} from './LanguageProvider';
import {LocaleProvider} from './LocaleProvider';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    text: colors.text,
  },
};

interface Props {
  services: Services;
  children: ReactNode;
}

export function AppProviders({services, children}: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <LanguageProvider>
              <ScreenErrorBoundary onError={() => services.splash.hide()}>
                <SessionProvider>
                  <LocaleProvider>
                    <NavigationContainer
                      theme={NAVIGATION_THEME}
                      onReady={() => services.splash.hide()}>
                      {children}
                    </NavigationContainer>
                  </LocaleProvider>
                </SessionProvider>
              </ScreenErrorBoundary>
              <ToastHost />
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
