import {useContext} from 'react';
import type {ViewStyle} from 'react-native';
import {spacing} from '../../theme';
import {FooterHeightContext} from './Screen';
import {useBottomInset} from './useBottomInset';

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding(): ViewStyle {
  const bottomInset = useBottomInset();
  const hasFooter = useContext(FooterHeightContext) > 0;
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: (hasFooter ? 0 : bottomInset) + spacing.xxl,
  };
}
