import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {SessionExpiredPrompt} from '../components/account/SessionExpiredPrompt';
import {ScreenErrorBoundary} from '../components/ui';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';
import {TABS} from './tabs';
import {usePermittedItems} from './usePermittedItems';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderTabLayout({children}: {children: ReactElement}): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export function MainTabs(): ReactElement {
  const permittedTabs = usePermittedItems(TABS);
  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenLayout={renderTabLayout}
        screenOptions={{headerShown: false}}>
        {permittedTabs.map(({name, component}) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      <SessionExpiredPrompt />
    </>
  );
}
