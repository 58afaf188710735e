import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {FooterHeightContext} from './Screen';

/** Returns the padding that keeps scrolling content in the gutter and clear of the tab bar or home indicator. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const hasFooter = useContext(FooterHeightContext) > 0;
  const coveredHeight = hasFooter ? 0 : (tabBarHeight ?? insets.bottom);
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: coveredHeight + spacing.xxl,
  };
}
