import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row, surfaces, useScaledWidth} from '../components/ui';
import {spacing} from '../theme';
import {TabButton} from './TabButton';
import {TABS} from './tabs';

/** Fits the longest label, in either language. */
const MIN_EQUAL_TAB_WIDTH = 72;

/** Lies over the screens, whose content scrolls behind its rounded corners. */
export function TabBar({state, navigation}: BottomTabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const hasEqualTabs =
    useScaledWidth() / state.routes.length >= MIN_EQUAL_TAB_WIDTH;

  function openTab({key, name}: {key: string; name: string}): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[surfaces.bar, styles.bar, hasEqualTabs && styles.padded]}>
      <Row
        role="tablist"
        gap="none"
        style={{paddingBottom: Math.max(insets.bottom, spacing.sm)}}>
        {state.routes.map((route, index) => {
          const tab = TABS.find(({name}) => name === route.name);
          return (
            tab && (
              <TabButton
                key={route.key}
                tab={tab}
                hasEqualWidth={hasEqualTabs}
                isSelected={index === state.index}
                onPress={() => openTab(route)}
              />
            )
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 10,
  },
  padded: {paddingHorizontal: spacing.xs},
});
