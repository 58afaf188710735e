import {type ReactElement, type Ref, useContext} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {spacing} from '../../theme';
import {FooterHeightContext} from './Screen';

export interface KeyboardScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Keeps the focused input, with room for its error, above the keyboard and the bottom bar. */
export function KeyboardScrollView({
  ref,
  ...scrollProps
}: KeyboardScrollViewProps): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={footerHeight + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}
